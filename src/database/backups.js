// Everything the owner chose, read or replaced as a whole, and when it was last backed up.
import { readEvents, replaceEvents } from './events';
import { readExclusions, replaceExclusions } from './exclusions';
import { readSettings, updateSettings } from './settings';
import { singleRow } from './table';

const statusRow = singleRow('backupStatus', { lastBackupAt: null, promptAt: null });

export async function readBackupStatus(sql) {
  const replaced = await sql.getFirstAsync('SELECT id FROM replacedData');
  return { ...(await statusRow.read(sql)), canUndoRestore: replaced !== null };
}

export const updateBackupStatus = statusRow.update;

export const readOwnerData = async (sql) => ({
  events: await readEvents(sql),
  settings: await readSettings(sql),
  exclusions: await readExclusions(sql),
});

/** Keeps what it replaces, so that the replacement can be undone. */
export async function replaceOwnerData(sql, { events, settings, exclusions }, now) {
  const replaced = { ...(await readOwnerData(sql)), exportedAt: new Date(now).toISOString() };
  await sql.runAsync('REPLACE INTO replacedData VALUES (1, ?)', [JSON.stringify(replaced)]);
  await replaceEvents(sql, events, now);
  await updateSettings(sql, settings);
  await replaceExclusions(sql, exclusions);
}

export async function readReplacedData(sql) {
  const { json } = await sql.getFirstAsync('SELECT json FROM replacedData');
  return JSON.parse(json);
}

/** The photos of today's events, and of those that an undo would bring back. */
export async function readPhotoNames(sql) {
  const rows = await sql.getAllAsync(
    `SELECT contactPhotoUri AS name FROM events UNION
     SELECT value ->> '$.contactPhotoUri' FROM replacedData, json_each(replacedData.json, '$.events')`,
  );
  return rows.map(({ name }) => name).filter((name) => name !== null);
}
