// Every planned alert, and what became of those that fell due.
import { IN_LIST, table } from './table';

const alertRows = table('alerts', [
  'id',
  'reminderId',
  'eventId',
  'fireAt',
  'mode',
  'state',
  'osNotificationId',
  'edition',
  'outcome',
  'missed',
  'deliveredAt',
  'ringAt',
]);

export async function readAlerts(sql, where, params) {
  const rows = await alertRows.read(sql, where, params);
  for (const row of rows) row.missed = Boolean(row.missed);
  return rows;
}

export const readAlertHistory = (sql, since) =>
  readAlerts(sql, "state != 'scheduled' AND fireAt >= ?", [since]);

export const writeAlerts = alertRows.write;

/** Leaves a row that is already stored as it is. */
export async function addAlerts(sql, rows) {
  if (rows.length === 0) return;
  const stored = await readAlerts(sql, `id ${IN_LIST}`, [JSON.stringify(rows.map(({ id }) => id))]);
  const storedIds = new Set(stored.map(({ id }) => id));
  await writeAlerts(
    sql,
    rows.filter(({ id }) => !storedIds.has(id)),
  );
}

export const removeAlerts = (sql, ids) => alertRows.remove(sql, 'id', ids);

export const acknowledgeAlerts = (sql, ids) =>
  sql.runAsync(
    `UPDATE alerts SET state = 'acknowledged' WHERE state = 'missed' AND id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
