import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { RRule } from 'rrule';
import { NO_CONTACT } from '../../../src/domain/eventSchema';
import { writeCalendar } from '../../../src/domain/files/writeCalendar';
import { nextOccurrences } from '../../../src/domain/occurrences';
import { anEvent, anyEvents, asImported, NOW, read, SEEDED } from './support';

const entryFor = (event) =>
  ICAL.Component.fromString(writeCalendar([event], NOW)).getFirstSubcomponent('vevent');

describe.each([
  ['yearly', 1996, 2, 29],
  ['yearly', null, 2, 29],
  ['yearly', null, 12, 31],
  ['monthly', 2027, 1, 28],
  ['monthly', 2028, 2, 29],
  ['monthly', 2027, 1, 29],
  ['monthly', 2027, 4, 30],
  ['monthly', 2027, 1, 31],
  ['weekly', 2027, 2, 27],
  ['daily', 2028, 2, 27],
])('a %s event from %s-%s-%s', (recurrence, year, month, day) => {
  const event = anEvent({ recurrence, year, month, day });
  const start = entryFor(event).getFirstPropertyValue('dtstart');
  const rule = entryFor(event).getFirstPropertyValue('rrule');
  const ourDays = nextOccurrences(event, start.toString(), 40);

  test('falls on our days when ical.js expands it', () => {
    const iterator = rule.iterator(start);
    expect(ourDays.map(() => iterator.next().toString())).toEqual(ourDays);
  });

  test('falls on our days when rrule expands it', () => {
    const limits = { dtstart: new Date(start.toString()), count: ourDays.length };
    const dates = new RRule({ ...RRule.parseString(rule.toString()), ...limits }).all();
    expect(dates.map((date) => date.toISOString().slice(0, 10))).toEqual(ourDays);
  });
});

test.each([
  ['birthday', '-P1DT5H30M'],
  ['obligation', '-P1DT14H30M'],
])('the alarm of a 09:00 %s counts from the start of its entry', (type, trigger) => {
  const reminders = [{ offsetValue: 2, offsetUnit: 'days', time: '18:30', mode: 'alarm' }];
  const alarm = entryFor(anEvent({ type, reminders })).getFirstSubcomponent('valarm');
  expect(alarm.getFirstPropertyValue('trigger').toString()).toBe(trigger);
});

test('importing the export gives everything back but the contact', () => {
  const withLineFeeds = (text) => text.replace(/\r\n?/g, '\n');
  const roundTrip = fc.property(anyEvents, (generated) => {
    const events = generated.map((event) => ({ ...event, notes: event.notes.trimEnd() }));
    const expected = events.map((event) => ({
      ...asImported(event),
      ...NO_CONTACT,
      title: withLineFeeds(event.title),
      notes: withLineFeeds(event.notes),
    }));
    expect(read(writeCalendar(events, NOW))).toEqual({ events: expected, skipped: [] });
  });
  fc.assert(roundTrip, SEEDED);
});
