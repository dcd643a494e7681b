// Phrases about events. Each is translated whole; a line only lists phrases side by side.
import { daysBetween, toDay } from '../domain/days';
import { isCelebration } from '../domain/eventSchema';
import { startDay, yearsOn } from '../domain/occurrences';

export const listFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Tomorrow", "in 3 days", "2 days ago" */
export function relativeDay({ t }, day, today) {
  const count = daysBetween(today, day);
  if (count === 0) return t('relative.today');
  if (count === 1) return t('relative.tomorrow');
  if (count === -1) return t('relative.yesterday');
  return count > 0 ? t('relative.inDays', { count }) : t('relative.daysAgo', { count: -count });
}

const ageOn = (event, day) => (event.type === 'birthday' ? yearsOn(event, day) : null);

/** "turns 67", "12 years", or null */
export function yearsPhrase({ t }, event, day, today = day) {
  const count = yearsOn(event, day);
  if (count === null) return null;
  if (event.type !== 'birthday') return t('years.elapsed', { count });
  return t(day < today ? 'years.turned' : 'years.turns', { count });
}

/** "17:00", or null for a celebration */
export const timePhrase = ({ format }, event) =>
  isCelebration(event.type) ? null : format.time(event.time);

/** "Turns 67 in 7 days", "Due tomorrow" */
export function countdown({ t }, event, day, today) {
  const years = ageOn(event, day);
  const age = years && t('years.age', { count: years });
  const count = daysBetween(today, day);
  const when = ['today', 'tomorrow'][count] ?? 'inDays';
  return t(`countdown.${age === null ? event.type : 'age'}.${when}`, { age, count });
}

/** "Turns 67 in 7 days · Fri 14 May", "Due today · Fri 8 Jan · 17:00" */
export const announcement = (wording, event, day, today) =>
  listFacts(
    countdown(wording, event, day, today),
    wording.format.shortDay(day),
    ageOn(event, day) === null && yearsPhrase(wording, event, day),
    timePhrase(wording, event),
  );

/** "Birthday on Fri 14 May 2027 · turns 67": nothing relative, so it is true whenever it is read. */
export const timelessAnnouncement = (wording, event, day) =>
  listFacts(
    wording.t(`dated.${event.type}`, { date: wording.format.fullDay(day) }),
    yearsPhrase(wording, event, day),
    timePhrase(wording, event),
  );

/** "14 May 1960", or "14 May" with no year */
export const enteredDate = ({ format }, event) =>
  event.year === null
    ? format.dayAndMonth(toDay(2000, event.month, event.day))
    : format.date(startDay(event));

/** "1 week before, 09:00" */
export function reminderPhrase({ t, format }, { offsetValue, offsetUnit, time }) {
  const key = offsetValue === 0 ? 'reminder.onTheDayAt' : `reminder.${offsetUnit}At`;
  return t(key, { count: offsetValue, time: format.time(time) });
}
