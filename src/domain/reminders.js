// When a reminder fires.
import { addDays } from './days';
import { nextOccurrences } from './occurrences';
import { dayOf, timeOf, toWallTime } from './wallTime';

export const USUAL_OFFSETS = [
  { offsetValue: 0, offsetUnit: 'days' },
  { offsetValue: 1, offsetUnit: 'days' },
  { offsetValue: 3, offsetUnit: 'days' },
  { offsetValue: 1, offsetUnit: 'weeks' },
  { offsetValue: 2, offsetUnit: 'weeks' },
];

export const daysBefore = ({ offsetValue, offsetUnit }) =>
  offsetUnit === 'weeks' ? offsetValue * 7 : offsetValue;

/** Equal for reminders that fire together, such as 7 days and 1 week before. */
export const momentOf = (reminder) => `${daysBefore(reminder)} ${reminder.time}`;

export const firesTogether = (a, b) => momentOf(a) === momentOf(b);

export const onTheDay = (time) => ({
  offsetValue: 0,
  offsetUnit: 'days',
  time,
  mode: 'notification',
});

/** The reminder's first `{ occursOn, fireAt }` after a wall time, or null when none is left. */
export function nextFiring(event, reminder, after) {
  const lead = daysBefore(reminder);
  const daysToWait = reminder.time > timeOf(after) ? 0 : 1;
  const [occursOn] = nextOccurrences(event, addDays(dayOf(after), daysToWait + lead), 1);
  if (occursOn === undefined) return null;
  return { occursOn, fireAt: toWallTime(addDays(occursOn, -lead), reminder.time) };
}

export const hasAlarm = (event) => event.reminders.some((reminder) => reminder.mode === 'alarm');
