import { datesOf } from '../../../src/domain/contacts/contactDates';
import { birthday, today } from './samples';

const read = (...texts) => datesOf({ dates: texts.map(birthday) }, today);

test.each([
  ['--12-24', null, 12, 24],
  ['1604-12-24', null, 12, 24],
  ['0000-12-24', null, 12, 24],
  ['1900-12-24', null, 12, 24],
  ['1901-12-24', 1901, 12, 24],
  ['2027-01-02', 2027, 1, 2],
  ['2028-12-24', null, 12, 24],
  ['--02-29', null, 2, 29],
  ['1900-02-29', null, 2, 29],
  ['19620304', 1962, 3, 4],
  ['Mar 12, 1985', 1985, 3, 12],
])('%s has year %s, month %s and day %s', (text, year, month, day) => {
  expect(read(text).dates).toEqual([{ type: 'birthday', year, month, day }]);
});

test('an impossible or ambiguous date is listed and stops no other', () => {
  expect(read('1990-02-30', '03/04/1990', '--05-14')).toMatchObject({
    dates: [{ month: 5, day: 14 }],
    unreadable: ['1990-02-30', '03/04/1990'],
  });
});

test('a date held by several accounts is read once, with its year', () => {
  expect(read('--05-14', '1990-05-14', '1604-05-14').dates).toMatchObject([{ year: 1990 }]);
});
