import * as fc from 'fast-check';
import { readBackup, writeBackup } from '../../../src/domain/files/backup';
import { checkFileSize, MAX_FILE_BYTES } from '../../../src/domain/files/FileError';
import { MAX_EVENTS, MAX_NOTES_LENGTH } from '../../../src/domain/limits';
import { DEFAULT_SETTINGS } from '../../../src/domain/settingsSchema';
import { anEvent, anyEvents, bytesOf, fixture, NOW, refusalOf, SEEDED } from './support';

const VERSION_1 = fixture('backup-v1.json');

const restore = (text) => readBackup(bytesOf(text));
const backUp = (events) => writeBackup({ events, settings: DEFAULT_SETTINGS, exclusions: [] }, NOW);
const manyEvents = (length, fields) =>
  Array.from({ length }, (_, index) => anEvent({ ...fields, id: `event-${index}` }));

function changed(change) {
  const file = JSON.parse(VERSION_1);
  change(file);
  return JSON.stringify(file);
}

test('a version 1 backup opens with its events, reminders, settings and exclusions', () => {
  const backup = restore(VERSION_1);
  expect(backup.exportedAt).toBe('2027-01-03T10:00:00.000Z');
  expect(backup.events.map((event) => event.reminders.length)).toEqual([2, 1, 0, 1, 0]);
  expect(backup.events[0]).toMatchObject({ title: 'Inês Araújo', importedDate: '1971-08-23' });
  expect(backup.settings).toMatchObject({ theme: 'dark', language: 'pt', alarmSound: 'marimba' });
  expect(backup.exclusions).toMatchObject([{ name: 'Old Landlord', month: 6, day: 2 }]);
});

test('backing up and restoring changes nothing', () => {
  const { settings, exclusions, exportedAt } = restore(VERSION_1);
  const roundTrip = fc.property(anyEvents, (events) => {
    const data = { events, settings, exclusions };
    expect(restore(writeBackup(data, NOW))).toEqual({ ...data, exportedAt });
  });
  fc.assert(roundTrip, SEEDED);
});

test('exclusions, imported dates and import reminders may be left out', () => {
  const text = changed((file) => {
    delete file.exclusions;
    delete file.settings.importReminders;
    delete file.events[0].importedDate;
  });
  const { events, settings, exclusions } = restore(text);
  expect([exclusions, settings.importReminders, events[0].importedDate]).toEqual([[], null, null]);
});

test('a byte-order mark and other line ends do no harm', () => {
  expect(restore(`\uFEFF${VERSION_1.replaceAll('\n', '\r\n')}`)).toEqual(restore(VERSION_1));
});

test('a photo address in the file is dropped', () => {
  const text = changed((file) => (file.events[0].contactPhotoUri = '../photo.jpg'));
  expect(restore(text).events[0].contactPhotoUri).toBeNull();
});

test('an unknown alarm sound becomes the default one', () => {
  const text = changed((file) => (file.settings.alarmSound = 'foghorn'));
  expect(restore(text).settings.alarmSound).toBe(DEFAULT_SETTINGS.alarmSound);
});

test.each([
  ['an empty file', '', 'emptyFile'],
  ['random JSON', '{"colour":"red"}', 'notBackup'],
  ['JSON that is no object', 'null', 'notBackup'],
  ['a spreadsheet', 'Name,Birthday', 'notBackup'],
  ['a cut-off file', VERSION_1.slice(0, 900), 'backupDamaged'],
  ['a file with lost letters', VERSION_1.replace('ê', '\uFFFD'), 'backupDamaged'],
])('%s is refused', (_, text, code) => {
  expect(refusalOf(() => restore(text))).toEqual({ code });
});

test.each([
  ['a newer format', (file) => (file.formatVersion = 2), { code: 'backupTooNew' }],
  [
    '30 February',
    (file) => (file.events[1].day = 30),
    { code: 'backupBadDate', title: '結婚記念日' },
  ],
  ['a 13th month', (file) => (file.events[3].month = 13), { code: 'backupBadDate', title: 'Rent' }],
  [
    'an event id used twice',
    (file) => (file.events[4].id = 'event-rent'),
    { code: 'backupRepeatedId', id: 'event-rent' },
  ],
  [
    'a reminder id used twice',
    (file) => (file.reminders[3].id = 'reminder-1'),
    { code: 'backupRepeatedId', id: 'reminder-1' },
  ],
  ['a reminder without its event', (file) => file.events.shift(), { code: 'backupOrphanReminder' }],
  [
    'a path for an id',
    (file) => (file.events[2].id = '../events'),
    { code: 'backupBadValue', field: 'events.2.id' },
  ],
  [
    'null for an event',
    (file) => file.events.push(null),
    { code: 'backupBadValue', field: 'events.5' },
  ],
  [
    'no list of reminders',
    (file) => delete file.reminders,
    { code: 'backupBadValue', field: 'reminders' },
  ],
])('a backup with %s is refused', (_, change, refusal) => {
  expect(refusalOf(() => restore(changed(change)))).toEqual(refusal);
});

test('a file one byte past the size limit is refused', () => {
  expect(refusalOf(() => checkFileSize(MAX_FILE_BYTES))).toBeNull();
  expect(refusalOf(() => readBackup(new Uint8Array(MAX_FILE_BYTES + 1)))).toEqual({
    code: 'fileTooLarge',
    limit: 50,
  });
});

test('as many events as the app holds are backed up and restored', () => {
  expect(restore(backUp(manyEvents(MAX_EVENTS))).events).toHaveLength(MAX_EVENTS);
});

test('a backup with too many events to restore is not written', () => {
  expect(refusalOf(() => backUp(manyEvents(MAX_EVENTS + 1)))).toEqual({
    code: 'tooManyEvents',
    limit: MAX_EVENTS,
  });
});

test('a backup with too many bytes to restore is not written', () => {
  const events = manyEvents(MAX_EVENTS, { notes: '誕'.repeat(MAX_NOTES_LENGTH) });
  expect(refusalOf(() => backUp(events))).toEqual({ code: 'backupTooLarge', limit: 50 });
});
