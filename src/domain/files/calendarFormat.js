// What the writer and the reader of calendars agree on.
import { MAX_OFFSET } from '../limits';
import { daysBefore } from '../reminders';
import { timeParts, toTime } from '../wallTime';

/** Properties for what iCalendar cannot say. Other apps ignore them. */
export const OWN = {
  type: 'x-chimeday-type',
  year: 'x-chimeday-year',
  time: 'x-chimeday-time',
  offsetUnit: 'x-chimeday-unit',
  mode: 'x-chimeday-mode',
};

/** An all-day entry's alarms count from the start of its day. */
export const MIDNIGHT = '00:00';

const MINUTES_A_DAY = 24 * 60;

function minutesOf(time) {
  const { hours, minutes } = timeParts(time);
  return hours * 60 + minutes;
}

/** The seconds from an entry's start to the reminder, negative when the reminder comes first. */
export const triggerOf = (reminder, startTime) =>
  60 * (minutesOf(reminder.time) - minutesOf(startTime) - daysBefore(reminder) * MINUTES_A_DAY);

/** The reverse of `triggerOf`, as `{ days, time }`. Null for a day that no reminder can fall on. */
export function readTrigger(seconds, startTime) {
  const sinceMidnight = minutesOf(startTime) + Math.floor(seconds / 60);
  if (sinceMidnight >= MINUTES_A_DAY) return null;
  const days = Math.abs(Math.floor(sinceMidnight / MINUTES_A_DAY));
  if (days > MAX_OFFSET.days) return null;
  const minutes = sinceMidnight + days * MINUTES_A_DAY;
  return { days, time: toTime(Math.floor(minutes / 60), minutes % 60) };
}
