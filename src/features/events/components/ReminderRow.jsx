// A reminder, with the day on which it next fires for its event.
import { Row } from '../../../components/Row';
import { nextFiring } from '../../../domain/reminders';
import { dayOf } from '../../../domain/wallTime';
import { useTimeReached } from '../../../hooks/useClock';
import { listFacts, reminderPhrase } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { MODE_ICONS } from '../../alerts';

/** `event` is null while there is no one date to count from. */
export function ReminderRow({ reminder, event, ...props }) {
  const wording = useWording();
  const { t, format } = wording;
  const now = useTimeReached();

  function whenNext() {
    const firing = nextFiring(event, reminder, now);
    if (firing === null) return t('reminder.passed');
    return t(`reminder.next.${reminder.mode}`, {
      date: format.nearDay(dayOf(firing.fireAt), dayOf(now)),
    });
  }

  return (
    <Row
      icon={MODE_ICONS[reminder.mode]}
      title={reminderPhrase(wording, reminder)}
      description={listFacts(t(`reminder.mode.${reminder.mode}`), event && whenNext())}
      {...props}
    />
  );
}
