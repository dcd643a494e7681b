import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { readAlerts } from '../../src/database/alerts';
import { readOwnerData, replaceOwnerData } from '../../src/database/backups';
import { createDatabase } from '../../src/database/createDatabase';
import { readEvents, writeEvents } from '../../src/database/events';
import { readBackup, writeBackup } from '../../src/domain/files/backup';
import { aBirthday, aReminder } from '../support/builders';
import { openSqlite } from '../support/sqlite';

const NOW = Date.parse('2027-01-07T08:00Z');
const openDatabase = (bytes) => createDatabase(() => openSqlite(bytes));
const fixture = (name) => new Uint8Array(readFileSync(`test/fixtures/${name}`));

const aStoredEvent = (id, changes) =>
  aBirthday({
    id,
    source: 'manual',
    importedDate: null,
    createdAt: '2027-01-07T08:00:00.000Z',
    updatedAt: '2027-01-07T08:00:00.000Z',
    reminders: [aReminder({ id: `${id}-z`, offsetValue: 3 }), aReminder({ id: `${id}-a` })],
    ...changes,
  });

test('any text comes back unchanged through a save, a backup and a restore', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom("'); DROP TABLE events; --", '007', 'null', '{"a":1}', 'a\0b'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(text, { maxLength: 5 }), async (texts) => {
      const events = texts.map((notes, index) => aStoredEvent(`e${index}`, { notes }));
      const [oldPhone, newPhone] = [openDatabase(), openDatabase()];
      await oldPhone.transaction((sql) => writeEvents(sql, events, NOW));

      const file = new TextEncoder().encode(
        writeBackup(await oldPhone.transaction(readOwnerData), NOW),
      );
      await newPhone.transaction((sql) => replaceOwnerData(sql, readBackup(file), NOW));

      expect(await newPhone.transaction(readEvents)).toEqual(events);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a save that fails halfway leaves nothing, and does not undo the one beside it', async () => {
  const database = openDatabase();
  const broken = aStoredEvent('broken', { reminders: [aReminder({ id: 'r', time: null })] });

  const results = await Promise.allSettled(
    [aStoredEvent('first'), broken, aStoredEvent('last')].map((event) =>
      database.transaction((sql) => writeEvents(sql, [event], NOW)),
    ),
  );

  expect(results[1].status).toBe('rejected');
  expect(await database.transaction(readEvents)).toMatchObject([{ id: 'first' }, { id: 'last' }]);
});

test('a database from a newer release is refused, not changed', async () => {
  const sqlite = await openSqlite();
  sqlite.query('PRAGMA user_version = 99');

  await expect(createDatabase(async () => sqlite).transaction(readEvents)).rejects.toThrow(
    'version 99',
  );

  expect(sqlite.query('SELECT name FROM sqlite_master')).toEqual([]);
});

describe('the version 1 database', () => {
  test('opens with everything that the version 1 backup holds', async () => {
    const { exportedAt, ...expected } = readBackup(fixture('backup-v1.json'));

    expect(await openDatabase(fixture('database-v1.sqlite')).transaction(readOwnerData)).toEqual(
      expected,
    );
  });

  test('still knows its snoozed alarm', async () => {
    const alerts = await openDatabase(fixture('database-v1.sqlite')).transaction(readAlerts);

    expect(alerts).toMatchObject([
      { state: 'fired', outcome: 'snoozed', ringAt: Date.parse('2027-01-07T08:10Z') },
    ]);
  });
});
