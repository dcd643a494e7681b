import * as fc from 'fast-check';
import { nextOccurrences, yearsOn } from '../../src/domain/occurrences';

const event = (recurrence, year, month, day) => ({ recurrence, year, month, day });

test('monthly from 31 January falls on 28 February, 31 March and 30 April', () => {
  expect(nextOccurrences(event('monthly', 2027, 1, 31), '2027-02-01', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('born 29 February 2000: 28 February 2027, then 29 February 2028', () => {
  expect(nextOccurrences(event('yearly', 2000, 2, 29), '2027-01-01', 2)).toEqual([
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('2100 is no leap year', () => {
  expect(nextOccurrences(event('yearly', null, 2, 29), '2100-01-01', 1)).toEqual(['2100-02-28']);
});

test('today counts as the next occurrence', () => {
  expect(nextOccurrences(event('yearly', null, 1, 7), '2027-01-07', 1)).toEqual(['2027-01-07']);
});

test('a one-off event has none after its day', () => {
  expect(nextOccurrences(event('none', 2027, 1, 6), '2027-01-07', 3)).toEqual([]);
});

test.each(['daily', 'weekly', 'monthly', 'yearly'])(
  'nothing %s occurs before its start',
  (recurrence) => {
    expect(nextOccurrences(event(recurrence, 2030, 6, 15), '2027-01-07', 1)).toEqual([
      '2030-06-15',
    ]);
  },
);

test('occurrences agree with a walk through the calendar, day by day', () => {
  const dateAt = (days) => new Date(Date.UTC(2023, 0, 1 + days));
  const iso = (date) => date.toISOString().slice(0, 10);

  function falls(recurrence, start, days) {
    const date = dateAt(days);
    const endsShortMonth =
      dateAt(days + 1).getUTCDate() === 1 && date.getUTCDate() < start.getUTCDate();
    const monthly = date.getUTCDate() === start.getUTCDate() || endsShortMonth;
    const weekly = date.getUTCDay() === start.getUTCDay();
    const yearly = monthly && date.getUTCMonth() === start.getUTCMonth();
    return date >= start && { daily: true, weekly, monthly, yearly }[recurrence];
  }

  const recurrences = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');
  fc.assert(
    fc.property(recurrences, fc.nat(1500), fc.nat(1500), (recurrence, startDays, from) => {
      const start = dateAt(startDays);
      const walked = [];
      for (let days = from; walked.length < 3; days += 1) {
        if (falls(recurrence, start, days)) walked.push(iso(dateAt(days)));
      }
      const repeating = event(recurrence, ...iso(start).split('-').map(Number));
      expect(nextOccurrences(repeating, iso(dateAt(from)), 3)).toEqual(walked);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('years', () => {
  test('born 5 March 1948 turns 79 in 2027', () => {
    expect(yearsOn(event('yearly', 1948, 3, 5), '2027-03-05')).toBe(79);
  });

  test.each([
    ['with no year', event('yearly', null, 3, 5)],
    ['in the first year', event('yearly', 2027, 3, 5)],
    ['for a monthly event', event('monthly', 2020, 3, 5)],
  ])('none are shown %s', (_, shown) => {
    expect(yearsOn(shown, '2027-03-05')).toBeNull();
  });
});
