// Events, bytes and generated data for the file tests.
import fs from 'fs';
import path from 'path';
import * as fc from 'fast-check';
import { dateExists } from '../../../src/domain/days';
import {
  EVENT_TYPES,
  NO_CONTACT,
  RECURRENCES,
  REMINDER_MODES,
} from '../../../src/domain/eventSchema';
import { FILE_ERROR_CODES, FileError } from '../../../src/domain/files/FileError';
import { readEventsFile } from '../../../src/domain/files/readEventsFile';
import { SKIP_CAUSES } from '../../../src/domain/files/skipCauses';
import { MAX_OFFSET, MAX_REMINDERS, MAX_YEAR, MIN_YEAR } from '../../../src/domain/limits';
import { firesTogether } from '../../../src/domain/reminders';
import { toTime } from '../../../src/domain/wallTime';

export const NOW = Date.UTC(2027, 0, 3, 10);
export const SEEDED = { seed: 20270103, numRuns: 300 };

export const bytesOf = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

export const fixture = (name) =>
  fs.readFileSync(path.join(__dirname, '../../fixtures', name), 'utf8');

export function read(text, options) {
  const result = readEventsFile(bytesOf(text), 'dates', options);
  for (const { cause } of result.skipped) expect(SKIP_CAUSES).toContain(cause);
  return result;
}

/** The code and details of the FileError that the action throws, or null. */
export function refusalOf(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    expect(FILE_ERROR_CODES).toContain(error.code);
    return { code: error.code, ...error.details };
  }
}

export const anEvent = (fields) => ({
  id: 'event-1',
  title: 'Inês',
  type: 'birthday',
  year: 1971,
  month: 8,
  day: 23,
  time: '09:00',
  recurrence: 'yearly',
  ...NO_CONTACT,
  notes: '',
  reminders: [],
  source: 'manual',
  importedDate: null,
  createdAt: '2026-11-02T08:15:00.000Z',
  updatedAt: '2026-12-20T17:40:00.000Z',
  ...fields,
});

/** An event as it comes back from one of our own exports, which carry no ids or history. */
export const asImported = ({ id, source, importedDate, createdAt, updatedAt, ...event }) => ({
  ...event,
  contactId: null,
  reminders: event.reminders.map(({ id, ...reminder }) => reminder),
  hasOwnReminders: true,
});

const awkward = fc.constantFrom(...'\'"=+-@,;|:\\ \t\r\n07\uFFFD');
const text = fc.string({
  unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
  minLength: 1,
});
const time = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => toTime(...parts));

const reminder = fc.constantFrom('days', 'weeks').chain((unit) =>
  fc.record({
    offsetValue: fc.nat(MAX_OFFSET[unit]),
    offsetUnit: fc.constant(unit),
    time,
    mode: fc.constantFrom(...REMINDER_MODES),
  }),
);

const eventFields = fc
  .record({
    title: text.map((title) => title.trim()).filter(Boolean),
    type: fc.constantFrom(...EVENT_TYPES),
    year: fc.oneof(fc.constantFrom(null, 1604), fc.integer({ min: MIN_YEAR, max: MAX_YEAR })),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 31 }),
    time,
    recurrence: fc.constantFrom(...RECURRENCES),
    contactId: fc.option(text),
    contactName: fc.option(text),
    contactPhone: fc.option(text),
    notes: fc.option(text, { nil: '' }),
    source: fc.constantFrom('manual', 'import'),
    importedDate: fc.constantFrom(null, '--02-29', '1971-08-23'),
    reminders: fc.uniqueArray(reminder, { maxLength: MAX_REMINDERS, comparator: firesTogether }),
  })
  .filter((event) => dateExists(event) && (event.year !== null || event.recurrence === 'yearly'));

export const anyEvents = fc.array(eventFields, { minLength: 1 }).map((list) =>
  list.map((fields, index) =>
    anEvent({
      ...fields,
      id: `event-${index}`,
      reminders: fields.reminders.map((it, place) => ({ ...it, id: `reminder-${index}-${place}` })),
    }),
  ),
);
