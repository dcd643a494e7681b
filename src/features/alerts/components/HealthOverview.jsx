// The top of Reminder health: the phone's settings, the test alerts and what comes next.
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { Hint, Section, SectionTitle } from '../../../components/Section';
import { REMINDER_MODES } from '../../../domain/eventSchema';
import { adviceFor, CHECKS } from '../../../domain/health';
import { dayOf } from '../../../domain/wallTime';
import { useAttempt } from '../../../hooks/useAttempt';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { selectCoveredUntil, selectSyncFailed, sendTestAlert } from '../alertsSlice';
import { selectNextWithEvents } from '../eventsOfAlerts';
import { selectChecks, selectHealth } from '../healthSlice';
import { MODE_ICONS } from '../modeIcons';
import { CheckRow } from './CheckRow';
import { HealthCard } from './HealthCard';

function PhoneChecks() {
  const { t } = useWording();
  const { phoneSettings } = useServices();
  const attempt = useAttempt();
  const checks = useSelector(selectChecks);
  const { maker, hasSystemAlarms } = useSelector(selectHealth);
  const advice = adviceFor(maker);

  return (
    <>
      <Section title={t('health.onThisPhone')}>
        {CHECKS.filter((check) => check in checks).map((check) => (
          <CheckRow key={check} check={check} fine={checks[check]} />
        ))}
      </Section>
      {!hasSystemAlarms && <Hint>{t('health.noSystemAlarms')}</Hint>}
      {advice && (
        <Notice
          icon="cellphone-cog"
          title={t('makerAdvice.title')}
          body={t(`makerAdvice.${advice}`)}
          actions={[
            {
              label: t('common.openSettings'),
              onPress: () => attempt(phoneSettings.openAppSettings()),
            },
          ]}
        />
      )}
    </>
  );
}

function TestButtons() {
  const { t } = useWording();
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const showToast = useToast();

  async function send(mode) {
    await dispatch(sendTestAlert(mode));
    showToast({ text: t('health.testScheduled') });
  }

  return (
    <>
      <SectionTitle>{t('health.tryIt')}</SectionTitle>
      <View style={styles.tests}>
        {REMINDER_MODES.map((mode) => (
          <PillButton
            key={mode}
            mode="tonal"
            icon={MODE_ICONS[mode]}
            label={t(`alert.testTitle.${mode}`)}
            onPress={() => attempt(send(mode))}
            style={styles.test}
          />
        ))}
      </View>
    </>
  );
}

function NextAlerts() {
  const { t, format } = useWording();
  const today = useToday();
  const next = useSelector(selectNextWithEvents);
  const coveredUntil = useSelector(selectCoveredUntil);
  const syncFailed = useSelector(selectSyncFailed);
  if (next.length === 0) return null;

  const cover = coveredUntil
    ? t('health.coveredUntil', { date: format.date(dayOf(coveredUntil)) })
    : t('health.fullyCovered');
  return (
    <>
      <Section title={t('health.nextAlerts')}>
        {next.map(({ id, mode, event, fireAt }) => (
          <Row
            key={id}
            icon={MODE_ICONS[mode]}
            title={event.title}
            description={format.moment(fireAt, today)}
          />
        ))}
      </Section>
      {!syncFailed && <Hint>{cover}</Hint>}
    </>
  );
}

export function HealthOverview() {
  const { t } = useWording();
  return (
    <>
      <HealthCard />
      <PhoneChecks />
      <TestButtons />
      <NextAlerts />
      <SectionTitle>{t('health.history')}</SectionTitle>
    </>
  );
}

const styles = StyleSheet.create({
  tests: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.lg },
  test: { flexGrow: 1 },
});
