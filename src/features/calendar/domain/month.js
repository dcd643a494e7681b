// What the calendar shows for one month.
import { addDays, dayParts, daysInMonth, toDay, weekdayOf } from '../../../domain/days';
import { nextOccurrences } from '../../../domain/occurrences';

/** Lines of seven days, with null before the first and after the last. */
export function weeksOf({ year, month }, firstWeekday) {
  const lead = (weekdayOf(toDay(year, month, 1)) - firstWeekday + 7) % 7;
  const length = daysInMonth(year, month);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, column) => {
      const day = week * 7 + column - lead + 1;
      return day >= 1 && day <= length ? toDay(year, month, day) : null;
    }),
  );
}

/** The month's events by day. Days with none are left out. */
export function eventsByDay(events, { year, month }) {
  const lastDay = toDay(year, month, daysInMonth(year, month));
  const byDay = new Map();
  for (const event of events) {
    let [day] = nextOccurrences(event, toDay(year, month, 1), 1);
    while (day !== undefined && day <= lastDay) {
      if (!byDay.has(day)) byDay.set(day, []);
      byDay.get(day).push(event);
      [day] = nextOccurrences(event, addDays(day, 1), 1);
    }
  }
  return byDay;
}

/** The day that a month opens on: today if it holds it, or else its first. */
export function openingDay({ year, month }, today) {
  const now = dayParts(today);
  return now.year === year && now.month === month ? today : toDay(year, month, 1);
}
