// The state of reminders at a glance.
import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Card } from '../../../components/Section';
import { useToday } from '../../../hooks/useClock';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { selectNextWithEvents } from '../eventsOfAlerts';
import { selectRelevantProblems } from '../healthSlice';

export function HealthCard({ onPress }) {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const today = useToday();
  const [problem] = useSelector(selectRelevantProblems);
  const [next] = useSelector(selectNextWithEvents);

  function summary() {
    if (problem) return t(`check.${problem}.effect`);
    if (!next) return t('health.nothingScheduled');
    return t('health.next', { title: next.event.title, when: format.moment(next.fireAt, today) });
  }

  return (
    <Card style={styles.card}>
      <Row
        avatar={
          problem ? (
            <Avatar icon="shield-alert-outline" tone="error" />
          ) : (
            <Avatar icon="shield-check-outline" />
          )
        }
        title={problem ? t(`check.${problem}.problem`) : t('health.ready')}
        description={summary()}
        end={onPress && <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
});
