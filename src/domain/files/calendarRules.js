// Our repeats as iCalendar rules, and back. Rules are in jCal form: `{ freq: 'YEARLY', bymonth: 2 }`.
import { daysBetween, toDay, weekdayOf } from '../days';
import { isCelebration } from '../eventSchema';
import { nextOccurrences } from '../occurrences';

const SHORTEST_MONTH = 28;
const LAST_DAY = -1;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const isLeapDay = ({ month, day }) => month === 2 && day === 29;

// The usual rule for "the 30th, or the last day" uses BYSETPOS, which ical.js ignores beside
// BYMONTHDAY. Days of the year say the same, if those after January count back from its end.
function daysOfTheYear(day) {
  const monthly = { year: 2001, month: 1, day, recurrence: 'monthly' };
  const fromFebruary = nextOccurrences(monthly, '2001-02-01', 11);
  return [day, ...fromFebruary.map((it) => daysBetween('2002-01-01', it))];
}

/** Calendars skip a date that a month lacks, where we move it to the month's last day. */
export function writeRule(event) {
  const { recurrence, day } = event;
  if (recurrence === 'yearly' && isLeapDay(event)) {
    return { freq: 'YEARLY', bymonth: 2, bymonthday: LAST_DAY };
  }
  if (recurrence === 'monthly' && day === 31) return { freq: 'MONTHLY', bymonthday: LAST_DAY };
  if (recurrence === 'monthly' && day > SHORTEST_MONTH) {
    return { freq: 'YEARLY', byyearday: daysOfTheYear(day) };
  }
  return { freq: recurrence.toUpperCase() };
}

/** The ways other apps write a repeat that gives the same days as ours from this start. */
function otherSpellings({ recurrence, type, year, month, day }) {
  if (recurrence === 'daily') return [{ freq: 'WEEKLY', byday: WEEKDAYS }];
  if (recurrence === 'weekly') {
    const byday = WEEKDAYS[weekdayOf(toDay(year, month, day))];
    return [
      { freq: 'WEEKLY', byday },
      { freq: 'DAILY', interval: 7 },
    ];
  }
  if (recurrence === 'monthly') {
    return day > SHORTEST_MONTH ? [] : [{ freq: 'MONTHLY', bymonthday: day }];
  }
  // Strictly this comes in leap years only, which nobody means by a birthday.
  if (isLeapDay({ month, day }) && !isCelebration(type)) return [];
  return [
    { freq: 'YEARLY' },
    { freq: 'YEARLY', bymonth: month },
    { freq: 'YEARLY', bymonth: month, bymonthday: day },
    { freq: 'MONTHLY', interval: 12 },
  ];
}

/** The same text for equal rules. The week's first day changes none of the repeats that we hold. */
const ruleKey = ({ wkst, ...parts }) =>
  Object.entries({ interval: 1, ...parts })
    .filter(([name]) => name !== '') // left by a trailing semicolon
    .map(([name, value]) => `${name}=${[value].flat().sort()}`)
    .sort()
    .join(';');

/** Our recurrence for a rule that starts at `{ type, year, month, day }`, or null if we have none. */
export function readRule(rule, start) {
  if (rule.count === 1) return 'none';
  const key = ruleKey(rule);
  for (const recurrence of ['yearly', 'monthly', 'weekly', 'daily']) {
    const event = { ...start, recurrence };
    const spellings = [writeRule(event), ...otherSpellings(event)];
    if (spellings.some((spelling) => ruleKey(spelling) === key)) return recurrence;
  }
  return null;
}
