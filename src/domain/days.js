// Calendar days as 'YYYY-MM-DD'. They compare as strings and belong to no time zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const A_LEAP_YEAR = 2000;

export const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

export const toDay = (year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;

export const dayParts = (day) => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  day: Number(day.slice(8, 10)),
});

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export const daysInMonth = (year, month) =>
  month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];

/** With no year, 29 February exists. */
export const dateExists = ({ year, month, day }) =>
  day >= 1 && day <= daysInMonth(year ?? A_LEAP_YEAR, month);

/** UTC has no daylight saving, so every day there is 24 hours long. */
export function utcMidnight(day) {
  const parts = dayParts(day);
  return Date.UTC(parts.year, parts.month - 1, parts.day);
}

export function addDays(day, count) {
  if (count === 0) return day;
  const date = new Date(utcMidnight(day) + count * DAY);
  return toDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(utcMidnight(day)).getUTCDay();

export const startOfWeek = (day, firstWeekday) =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export function addMonths({ year, month }, count) {
  const months = year * 12 + month - 1 + count;
  return { year: Math.floor(months / 12), month: (months % 12) + 1 };
}
