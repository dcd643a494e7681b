// A past alert: when it was due, when it was delivered, and what became of it.
import { useTheme } from 'react-native-paper';
import { Row } from '../../../components/Row';
import { wallTimeAt } from '../../../domain/wallTime';
import { useWording } from '../../../i18n/WordingProvider';

const DELIVERED = ['shown', 'ringing', 'snoozed', 'dismissed', 'unanswered'];

function fateOf({ outcome, missed }) {
  if (outcome === 'shown') return missed ? 'missedThenShown' : 'onTime';
  if (outcome === 'dismissed' && missed) return 'missedThenDismissed';
  return outcome ?? 'missed';
}

export function HistoryRow({ row, today }) {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const lines = [
    t(`outcome.${fateOf(row)}`),
    t('health.dueAt', { when: format.moment(row.fireAt, today) }),
  ];
  if (DELIVERED.includes(row.outcome) && row.deliveredAt !== null) {
    lines.push(
      t('health.deliveredAt', { when: format.moment(wallTimeAt(row.deliveredAt), today) }),
    );
  }
  return (
    <Row
      icon={row.missed ? 'bell-alert-outline' : 'bell-check-outline'}
      iconColor={row.missed ? colors.error : colors.primary}
      title={row.event.title}
      description={lines.join('\n')}
    />
  );
}
