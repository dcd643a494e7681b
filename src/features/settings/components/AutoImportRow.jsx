import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useSetting } from '../../../preferences/useSetting';
import { radius } from '../../../theme/tokens';
import { useContactsAccess } from '../../contact-link';

// Paper's Switch is the system's own, which on Android still has the Material 2 shape.
function SwitchMark({ on }) {
  const { colors } = useTheme();
  const track = on
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };
  return (
    <View style={[styles.track, track]}>
      <View
        style={[
          styles.thumb,
          on && styles.thumbOn,
          { backgroundColor: on ? colors.onPrimary : colors.outline },
        ]}
      />
    </View>
  );
}

export function AutoImportRow() {
  const { t } = useTranslation();
  const [on, setOn] = useSetting('autoImport');
  const contacts = useContactsAccess();

  async function toggle() {
    await setOn(!on);
    if (!on) await contacts.ask();
  }

  return (
    <>
      <Row
        icon="account-sync-outline"
        title={t('settings.autoImport')}
        description={t('settings.autoImportHint')}
        end={<SwitchMark on={on} />}
        accessibilityRole="switch"
        aria-checked={on}
        onPress={toggle}
      />
      {on && contacts.isMissing && (
        <Notice
          icon="account-off-outline"
          title={t('contact.deniedTitle')}
          body={t('contact.deniedBody')}
          actions={[{ label: t('contact.allow'), onPress: contacts.ask }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  thumb: { width: 16, height: 16, marginLeft: 6, borderRadius: radius.pill },
  thumbOn: { width: 24, height: 24, marginLeft: 22 },
});
