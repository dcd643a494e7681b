import { useTranslation } from 'react-i18next';
import appConfig from '../../../../app.json';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Card } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('settings.about')} onBack={navigation.goBack} />
      <Message
        icon="bell-ring-outline"
        title={t('appName')}
        body={t('about.version', { version: appConfig.expo.version })}
      >
        <Card>
          <Row
            icon="shield-lock-outline"
            title={t('about.privacyTitle')}
            description={t('about.privacyBody')}
          />
          <Row
            accent
            icon="text-box-outline"
            title={t('about.licences')}
            onPress={() => navigation.navigate('Licences')}
          />
        </Card>
      </Message>
    </Screen>
  );
}
