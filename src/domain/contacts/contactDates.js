// The birthdays and anniversaries on a contact, read from the text that the phone keeps.
import { readDate } from '../dateText';
import { dayParts } from '../days';

export const CONTACT_DATE_TYPES = ['birthday', 'anniversary'];

// Syncing services write 0000, 1604 or 1900 for "no year".
const LAST_PLACEHOLDER_YEAR = 1900;

// 1900 had no 29 February, so this one must lose its year before it is read.
const PLACEHOLDER_LEAP_DAY = '1900-02-29';

export const dayKey = ({ month, day }) => `${month}-${day}`;

export const isSameDay = (a, b) => a.month === b.month && a.day === b.day;

export const yearsDiffer = (a, b) => a.year !== null && b.year !== null && a.year !== b.year;

/** Each account on a phone may hold its own copy of a date. The one with a year is kept. */
export function withoutRepeats(dates) {
  const kept = new Map();
  for (const date of dates) {
    const key = `${date.type}|${dayKey(date)}`;
    if (!kept.get(key)?.year) kept.set(key, date);
  }
  return [...kept.values()];
}

export function datesOf(contact, today) {
  const thisYear = dayParts(today).year;
  const dates = [];
  const unreadable = [];
  for (const { type, text } of contact.dates) {
    const date = readDate(text.replace(PLACEHOLDER_LEAP_DAY, '--02-29'));
    if (date === null) {
      unreadable.push(text);
    } else {
      const isRealYear = date.year > LAST_PLACEHOLDER_YEAR && date.year <= thisYear;
      dates.push({ type, year: isRealYear ? date.year : null, month: date.month, day: date.day });
    }
  }
  return { dates: withoutRepeats(dates), unreadable };
}
