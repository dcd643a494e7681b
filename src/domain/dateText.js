// Dates as people and other apps write them, for the contact and file imports.
import { isFiller, monthNamed } from './dateWords';
import { dateExists, toDay, twoDigits } from './days';
import { MAX_YEAR, MIN_YEAR } from './limits';
import { fold } from './text';
import { toTime } from './wallTime';

// What address books store when the year is unknown. 1604 is Apple's.
const PLACEHOLDER_YEARS = ['0000', '0001', '0004', '1604'];
const LONGEST_DATE = 80;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

const CLOCK = /(\d{1,2}):(\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.? ?m\.?)?/;
const ZONE = /(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?/;
const TRAILING_TIME = new RegExp(`(?:^|t|\\s+(?:at )?)${CLOCK.source}\\s*${ZONE.source}$`);

const YEAR_MONTH_DAY_FORMS = [
  /^()--(\d\d)-?(\d\d)$/,
  /^(\d{4})(\d\d)(\d\d)(?:t\d{6}z?)?$/,
  /^(?:(\d+)\s*年)?\s*(\d{1,2})\s*月\s*(\d{1,2})\D*$/,
];

const isNumber = (part) => /^\d/.test(part);

function plainText(text) {
  if (text.trim().length > LONGEST_DATE) return '';
  return fold(text).replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

function readingsOfNumbers(numbers) {
  if (numbers.length < 2 || numbers.length > 3) return [];
  const [first, second, third] = numbers;
  if (first.length === 4) return [{ year: first, month: second, day: third }];
  return [
    { year: third, month: second, day: first, order: 'dayFirst' },
    { year: third, month: first, day: second, order: 'monthFirst' },
  ];
}

function readingsWithMonth(month, numbers) {
  if (month === null || numbers.length < 1 || numbers.length > 2) return [];
  const [first, second] = numbers;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return [{ year, month, day }];
}

/** Each way to take the text's parts as year, month and day, whether or not that date exists. */
function readingsOf(text) {
  const written = plainText(text).replace(TRAILING_TIME, '');
  for (const form of YEAR_MONTH_DAY_FORMS) {
    const match = written.match(form);
    if (match) return [{ year: match[1], month: match[2], day: match[3] }];
  }
  const parts = written.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  const numbers = parts.filter(isNumber);
  const words = parts.filter((part) => !isNumber(part) && !isFiller(part));
  if (words.length === 0) return readingsOfNumbers(numbers);
  return words.length === 1 ? readingsWithMonth(monthNamed(words[0]), numbers) : [];
}

const toDate = ({ year, month, day }) => ({
  year: !year || PLACEHOLDER_YEARS.includes(year) ? null : Number(year),
  month: Number(month),
  day: Number(day),
});

const isPossible = (date) =>
  dateExists(date) && (date.year === null || (date.year >= MIN_YEAR && date.year <= MAX_YEAR));

const possibleReadings = (text) => readingsOf(text).filter((it) => isPossible(toDate(it)));

/**
 * `{ year, month, day }`, where the year may be null, or null for an unreadable or impossible date.
 * `order` ('dayFirst' or 'monthFirst') settles a date like 03/04/1990, which is null without it.
 * A two-digit year is unreadable, since a guessed century could give a wrong age.
 */
export function readDate(text, order = null) {
  const readings = possibleReadings(text);
  if (readings.length === 0) return null;
  const date = toDate(readings[0]);
  if (readings.length === 1 || date.day === date.month) return date;
  const chosen = readings.find((reading) => reading.order === order);
  return chosen ? toDate(chosen) : null;
}

export const writeDate = ({ year, month, day }) =>
  year === null ? `--${twoDigits(month)}-${twoDigits(day)}` : toDay(year, month, day);

/** The order that a date proves, as 14/05/1960 proves 'dayFirst', or null. */
export function dateOrderOf(text) {
  const readings = possibleReadings(text);
  return readings.length === 1 ? (readings[0].order ?? null) : null;
}

export const isAmbiguousDate = (text) =>
  readDate(text) === null && readDate(text, 'dayFirst') !== null;

export const hasShortYear = (text) => readingsOf(text).some(({ year }) => year?.length === 2);

/** The time that ends the text, as 'HH:mm', or null. A zone after it is ignored. */
export function readTime(text) {
  const match = plainText(text).match(TRAILING_TIME);
  if (!match) return null;
  const [hours, minutes, halfOfDay] = [Number(match[1]), Number(match[2]), match[3]];
  if (hours > (halfOfDay ? 12 : 23) || minutes > 59) return null;
  if (!halfOfDay) return toTime(hours, minutes);
  return toTime((hours % 12) + (halfOfDay === 'p' ? 12 : 0), minutes);
}
