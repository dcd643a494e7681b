import { MAX_EVENTS } from '../../../src/domain/limits';
import { fixture, read, refusalOf } from './support';

const OTHER_APP = fixture('files/other-app.ics');

const block = (name, lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
const entry = (...lines) => block('VEVENT', lines);
const readEntries = (...entries) => read(block('VCALENDAR', entries));
const readOne = (...lines) => readEntries(entry('SUMMARY:Rent', ...lines));
const causes = ({ skipped }) => skipped.map(({ cause }) => cause);

test("another app's birthday is yearly, with no age and no reminders of its own", () => {
  expect(read(OTHER_APP).events[0]).toMatchObject({
    type: 'birthday',
    recurrence: 'yearly',
    year: null,
    month: 8,
    day: 23,
    time: '09:00',
    hasOwnReminders: false,
  });
});

test("a timed entry and its alarm move to the phone's zone", () => {
  setTimeZone('Europe/Berlin');
  expect(read(OTHER_APP).events[1]).toMatchObject({
    recurrence: 'none',
    year: 2027,
    time: '10:30',
    notes: 'Passport, photos\nRoom 4',
    reminders: [{ offsetValue: 1, offsetUnit: 'days', time: '10:00', mode: 'notification' }],
  });
});

test("a time in UTC can fall on the next day on the phone's clock", () => {
  setTimeZone('Asia/Tokyo');
  expect(readOne('DTSTART:20270310T230000Z').events).toMatchObject([{ day: 11, time: '08:00' }]);
});

test('a skipped entry is given with its line, title and cause', () => {
  expect(read(OTHER_APP).skipped).toEqual([{ line: 28, label: 'Choir', cause: 'repeatRule' }]);
});

test.each(['\r\n', '\r', '\r\r\n', '  \n'])('the line end %j gives the same result', (lineEnd) => {
  expect(read(OTHER_APP.replaceAll('\n', lineEnd))).toEqual(read(OTHER_APP));
});

test.each([
  ['FREQ=DAILY;COUNT=1', 'none'],
  ['FREQ=DAILY;INTERVAL=1', 'daily'],
  ['FREQ=WEEKLY;WKST=SU;BYDAY=TU', 'weekly'],
  ['FREQ=MONTHLY;BYMONTHDAY=5', 'monthly'],
  ['FREQ=YEARLY;BYMONTHDAY=5;BYMONTH=1', 'yearly'],
  ['FREQ=YEARLY;', 'yearly'],
])('the rule %s is read as %s', (rule, recurrence) => {
  expect(readOne('DTSTART:20270105', `RRULE:${rule}`).events).toMatchObject([{ recurrence }]);
});

test.each([
  'RRULE:FREQ=HOURLY',
  'RRULE:FREQ=DAILY;COUNT=3',
  'RRULE:FREQ=YEARLY;UNTIL=20300101',
  'RRULE:FREQ=WEEKLY;BYDAY=SU,TH',
  'RRULE:FREQ=MONTHLY;BYDAY=-1SU',
  'RRULE:FREQ=MONTHLY',
  'RRULE:FREQ=DAILY\nEXDATE;VALUE=DATE:20270202',
  'RDATE;VALUE=DATE:20270202',
])('%j from 31 January is skipped, not approximated', (rule) => {
  expect(causes(readOne('DTSTART;VALUE=DATE:20270131', rule))).toEqual(['repeatRule']);
});

test.each([
  ['no start', entry('SUMMARY:A'), 'noDate'],
  ['no title', entry('DTSTART:20270105'), 'noTitle'],
  ['30 February', entry('SUMMARY:A', 'DTSTART:20270230'), 'badDate'],
  ['a line that is no property', entry('SUMMARY:A', 'stray words'), 'brokenEntry'],
  ['no end', 'BEGIN:VEVENT\nSUMMARY:A', 'brokenEntry'],
  ['lost letters', entry('SUMMARY:In\uFFFDs', 'DTSTART:20270105'), 'brokenEntry'],
  ['a cancellation', entry('DTSTART:20270105', 'STATUS:CANCELLED'), 'notAnEvent'],
  ['a task', block('VTODO', ['SUMMARY:A']), 'notAnEvent'],
  ['a moved occurrence', entry('DTSTART:20270105', 'RECURRENCE-ID:20270104'), 'partOfSeries'],
])('an entry with %s is skipped and stops no other', (_, bad, cause) => {
  const result = readEntries(bad, entry('SUMMARY:Rent', 'DTSTART:20270105'));
  expect(result).toMatchObject({ events: [{ title: 'Rent' }], skipped: [{ cause }] });
});

test('a birthday listed year by year comes in once', () => {
  const years = ['20260823', '20270823'].map((day) =>
    entry('UID:a', 'SUMMARY:Geburtstag von Inês', `DTSTART:${day}`, `RECURRENCE-ID:${day}`),
  );
  expect(readEntries(...years)).toMatchObject({
    events: [{ type: 'birthday', recurrence: 'yearly', year: null }],
    skipped: [{ cause: 'partOfSeries' }],
  });
});

test('a birthday party on one day is not a birthday', () => {
  const { events } = readEntries(entry('SUMMARY:Birthday party', 'DTSTART:20270105T190000'));
  expect(events).toMatchObject([{ type: 'other', recurrence: 'none' }]);
});

test('repeated alarms count once, and one after the day is left out', () => {
  const alarms = ['-PT1H', '-PT60M', 'P1D'].map((it) => block('VALARM', [`TRIGGER:${it}`]));
  const [event] = readOne('DTSTART:20270105T003000', ...alarms).events;
  expect(event.reminders).toMatchObject([{ offsetValue: 1, time: '23:30' }]);
});

test('a file cut off between two entries says so', () => {
  const text = OTHER_APP.slice(0, OTHER_APP.lastIndexOf('BEGIN:VEVENT'));
  expect(causes(read(text))).toEqual(['brokenEntry']);
});

test('a calendar past the event limit is refused', () => {
  const text = block('VCALENDAR', Array(MAX_EVENTS + 1).fill(entry()));
  expect(refusalOf(() => read(text))).toEqual({ code: 'tooManyEvents', limit: MAX_EVENTS });
});
