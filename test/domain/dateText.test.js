import {
  dateOrderOf,
  hasShortYear,
  isAmbiguousDate,
  readDate,
  readTime,
  writeDate,
} from '../../src/domain/dateText';
import { LANGUAGES } from '../../src/domain/settingsSchema';

test.each([
  '1960-05-14',
  ' 1960/5/14 ',
  '19600514',
  '19600514T000000Z',
  '14.05.1960',
  '14. 5. 1960',
  '14-05-1960',
  '5/14/1960',
  'May 14, 1960',
  '14-MAY-1960',
  'Saturday, the 14th of May 1960',
  '14.05.1960 r.',
  '1960年5月14日',
  '１９６０年５月１４日',
  '१४ मई १९६०',
  '1960-05-14T23:00:00.000Z',
  '1960-05-14 00:00:00 +0200',
  '5/14/1960 12:00:00 AM',
])('"%s" is 14 May 1960', (text) => {
  expect(readDate(text)).toEqual({ year: 1960, month: 5, day: 14 });
});

test.each(['--12-24', '--1224', '1604-12-24', '0000-12-24', '24.12.', 'Dec 24', '12月24日'])(
  '"%s" is 24 December with no year',
  (text) => {
    expect(readDate(text)).toEqual({ year: null, month: 12, day: 24 });
  },
);

test.each(LANGUAGES)('every month is read as Intl writes it in "%s"', (language) => {
  for (const dateStyle of ['full', 'long', 'medium']) {
    const format = new Intl.DateTimeFormat(language, { dateStyle });
    for (let month = 1; month <= 12; month += 1) {
      const text = format.format(new Date(1985, month - 1, 21));
      expect([text, readDate(text)]).toEqual([text, { year: 1985, month, day: 21 }]);
    }
  }
});

test('29 February with no year stays 29 February', () => {
  expect(readDate('--02-29')).toEqual({ year: null, month: 2, day: 29 });
});

test.each([
  '',
  'soon',
  '1960',
  '1960-05',
  'May 1960',
  '22050',
  '1900-02-29',
  '1960-13-01',
  '31.04.1960',
  '14.05.960',
  '9999-12-31',
  '14 jui 1960',
  '14 May or June',
  '昭和35年5月14日',
])('"%s" is no date', (text) => {
  expect(readDate(text, 'dayFirst')).toBeNull();
});

test.each(['14.05.60', '14-May-60', '60年5月14日'])(
  'the century of "%s" is not guessed',
  (text) => {
    expect(readDate(text, 'dayFirst')).toBeNull();
    expect(hasShortYear(text)).toBe(true);
  },
);

test('a date that reads two ways needs an order', () => {
  expect(isAmbiguousDate('03/04/1990')).toBe(true);
  expect(readDate('03/04/1990')).toBeNull();
  expect(readDate('03/04/1990', 'dayFirst')).toEqual({ year: 1990, month: 4, day: 3 });
  expect(readDate('03/04/1990', 'monthFirst')).toEqual({ year: 1990, month: 3, day: 4 });
});

test('a date that is the same both ways needs no order', () => {
  expect(readDate('04/04/1990')).toEqual({ year: 1990, month: 4, day: 4 });
});

test('a date that reads one way ignores the order', () => {
  expect(readDate('14/05/1960', 'monthFirst')).toEqual({ year: 1960, month: 5, day: 14 });
});

test.each([
  ['14/05/1960', 'dayFirst'],
  ['05/14/1960', 'monthFirst'],
  ['04/04/1960', null],
  ['1960-05-14', null],
  ['14 May 1960', null],
])('the order that "%s" proves is %s', (text, order) => {
  expect(dateOrderOf(text)).toBe(order);
});

test.each([
  ['9:30', '09:30'],
  ['12:05 AM', '00:05'],
  ['5/14/2027 2:30:00 p.m.', '14:30'],
  ['2027-05-14T18:00:00+02:00', '18:00'],
  ['24:00', null],
  ['2027-05-14', null],
])('the time in "%s" is %s', (text, time) => {
  expect(readTime(text)).toBe(time);
});

test('a date is written as ISO 8601, with dashes for an unknown year', () => {
  expect(writeDate({ year: 1962, month: 3, day: 4 })).toBe('1962-03-04');
  expect(writeDate({ year: null, month: 3, day: 4 })).toBe('--03-04');
});
