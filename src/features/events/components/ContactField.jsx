// The editor's linked contact, or the way to link one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../../components/IconAction';
import { Row } from '../../../components/Row';
import { Card } from '../../../components/Section';
import { space } from '../../../theme/tokens';
import { ContactRow } from '../../contact-link';

export function ContactField({ event, onUnlink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = event.contactName ?? event.contactPhone;
  const pick = () => navigation.navigate('ContactPicker');

  return (
    <Card style={styles.card}>
      {name === null ? (
        <Row accent icon="account-plus-outline" title={t('contact.link')} onPress={pick} />
      ) : (
        <ContactRow
          event={event}
          onPress={pick}
          action={
            <IconAction icon="close" label={t('contact.unlink', { name })} onPress={onUnlink} />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.lg },
});
