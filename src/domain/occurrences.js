// The one place that knows how events repeat.
import { addDays, addMonths, dayParts, daysBetween, daysInMonth, toDay } from './days';

const clampedDay = ({ year, month }, day) =>
  toDay(year, month, Math.min(day, daysInMonth(year, month)));

function everyFewDays(step, start, from, count) {
  const wait = (step - (daysBetween(start, from) % step)) % step;
  const days = [];
  while (days.length < count) days.push(addDays(from, wait + days.length * step));
  return days;
}

function everyFewMonths(step, firstMonth, dayOfMonth, from, count) {
  const days = [];
  for (let month = firstMonth; days.length < count; month = addMonths(month, step)) {
    const day = clampedDay(month, dayOfMonth);
    if (day >= from) days.push(day);
  }
  return days;
}

/** The event's first day, or null when its year is unknown. */
export const startDay = ({ year, month, day }) => (year === null ? null : toDay(year, month, day));

/** Up to `count` days on which the event occurs, on or after `fromDay`. */
export function nextOccurrences(event, fromDay, count) {
  const start = startDay(event);
  const from = start !== null && start > fromDay ? start : fromDay;
  switch (event.recurrence) {
    case 'none':
      return start >= fromDay && count > 0 ? [start] : [];
    case 'daily':
      return everyFewDays(1, start, from, count);
    case 'weekly':
      return everyFewDays(7, start, from, count);
    case 'monthly':
      return everyFewMonths(1, dayParts(from), event.day, from, count);
    case 'yearly': {
      const firstMonth = { year: dayParts(from).year, month: event.month };
      return everyFewMonths(12, firstMonth, event.day, from, count);
    }
    default:
      throw new Error(`Unknown recurrence: ${event.recurrence}`);
  }
}

/** The age or number of years reached on an occurrence, or null where none is shown. */
export function yearsOn(event, day) {
  if (event.recurrence !== 'yearly' || event.year === null) return null;
  const years = dayParts(day).year - event.year;
  return years >= 1 ? years : null;
}
