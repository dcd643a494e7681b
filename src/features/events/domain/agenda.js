// Events in the order that Upcoming lists them.
import { addDays, startOfWeek } from '../../../domain/days';
import { nextOccurrences, startDay } from '../../../domain/occurrences';
import { compareText } from '../../../domain/text';

export const byTimeOfDay = (a, b) => compareText(a.time, b.time) || compareText(a.title, b.title);

const bySoonestDay = (a, b) => compareText(a.day, b.day) || byTimeOfDay(a.event, b.event);

/** One `{ event, day }` an event: the soonest first, then past ones from the most recent. */
export function agendaOf(events, today) {
  const entries = events
    .map((event) => ({ event, day: nextOccurrences(event, today, 1)[0] ?? startDay(event) }))
    .sort(bySoonestDay);
  const past = entries.filter(({ day }) => day < today);
  return [...entries.slice(past.length), ...past.reverse()];
}

/** The entries, with the name of each group standing before it. */
export function withGroupNames(entries, today, firstWeekday) {
  const lastOfWeek = addDays(startOfWeek(today, firstWeekday), 6);
  const thisMonth = today.slice(0, 'YYYY-MM'.length);

  function groupOf({ day }) {
    if (day < today) return 'past';
    if (day === today) return 'today';
    if (day <= lastOfWeek) return 'thisWeek';
    return day.startsWith(thisMonth) ? 'thisMonth' : 'later';
  }

  return entries.flatMap((entry, index) => {
    const startsGroup = index === 0 || groupOf(entry) !== groupOf(entries[index - 1]);
    return startsGroup ? [groupOf(entry), entry] : entry;
  });
}
