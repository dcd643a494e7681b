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

export const removeAlerts = (sql, ids) => alertRows.remove(sql, 'id', ids);

export const acknowledgeAlerts = (sql, ids) =>
  sql.runAsync(
    `UPDATE alerts SET state = 'acknowledged' WHERE state = 'missed' AND id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
