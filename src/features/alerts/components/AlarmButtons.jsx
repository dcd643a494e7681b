// The answers to an alarm. Greeting the person dismisses it too.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { space } from '../../../theme/tokens';
import { useGreetingActions } from '../../contact-link';

export function AlarmButtons({ event, onAnswer }) {
  const { t } = useTranslation();
  const [whatsApp, call, sms] = useGreetingActions(event).map((action) => ({
    ...action,
    onPress: () => onAnswer('dismiss').then(action.onPress),
  }));

  return (
    <View style={styles.buttons}>
      {call && (
        <View style={styles.messages}>
          <PillButton mode="text" {...whatsApp} />
          <PillButton mode="text" {...sms} />
        </View>
      )}
      <PillButton
        mode="tonal"
        icon="alarm-snooze"
        label={t('scheduler.snooze')}
        onPress={() => onAnswer('snooze')}
        style={styles.secondary}
      />
      {call && (
        <PillButton
          mode="tonal"
          {...call}
          label={call.accessibilityLabel}
          style={styles.secondary}
        />
      )}
      <PillButton
        large
        label={t('scheduler.dismiss')}
        onPress={() => onAnswer('dismiss')}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.xl,
    paddingTop: space.sm,
  },
  messages: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
  },
  secondary: { flexGrow: 1, minHeight: 56 },
  dismiss: { width: '100%', marginTop: space.xs },
});
