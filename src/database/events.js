// Events with their reminders. A deleted event stays, hidden, while it can be undone.
import { nanoid } from 'nanoid';
import { unsettledRows } from '../domain/alerts/overdue';
import { momentOf } from '../domain/reminders';
import { wallTimeReached } from '../domain/wallTime';
import { addAlerts } from './alerts';
import { IN_LIST, table } from './table';

const eventRows = table('events', [
  'id',
  'title',
  'type',
  'month',
  'day',
  'year',
  'time',
  'recurrence',
  'contactId',
  'contactName',
  'contactPhone',
  'contactPhotoUri',
  'notes',
  'source',
  'importedDate',
  'createdAt',
  'updatedAt',
  'revision',
  'deleted',
]);

const reminderRows = table('reminders', [
  'id',
  'eventId',
  'position',
  'offsetValue',
  'offsetUnit',
  'time',
  'mode',
  'settledThrough',
]);

/** Events as stored: the deleted ones too, and with the fields that only sync needs. */
export async function readStoredEvents(sql, where = 'true', params = []) {
  const events = await eventRows.read(sql, where, params);
  const byId = new Map(events.map((event) => [event.id, { ...event, reminders: [] }]));
  const ofTheseEvents = `eventId IN (SELECT id FROM events WHERE ${where})`;
  for (const reminder of await reminderRows.read(sql, ofTheseEvents, params)) {
    byId.get(reminder.eventId).reminders[reminder.position] = reminder;
  }
  return [...byId.values()];
}

export async function readEvents(sql) {
  const stored = await readStoredEvents(sql, 'NOT deleted');
  return stored.map(({ revision, deleted, reminders, ...event }) => ({
    ...event,
    reminders: reminders.map(({ eventId, position, settledThrough, ...reminder }) => reminder),
  }));
}

export async function countEvents(sql) {
  const { count } = await sql.getFirstAsync(
    'SELECT count(*) AS count FROM events WHERE NOT deleted',
  );
  return count;
}

const timingOf = ({ year, month, day, recurrence }, reminder) =>
  [reminder.id, year, month, day, recurrence, momentOf(reminder)].join();

/** A sync cannot work out what a removed or retimed reminder missed, so that is stored first. */
function keepUnsettledAlerts(sql, previous, events, now) {
  const timings = new Set(
    events.flatMap((event) => event.reminders.map((it) => timingOf(event, it))),
  );
  const retired = previous
    .flatMap((event) => event.reminders.map((reminder) => ({ event, reminder })))
    .filter(({ event, reminder }) => !timings.has(timingOf(event, reminder)));
  return addAlerts(sql, unsettledRows(retired, now));
}

/** A new or retimed reminder is settled through now, so that nothing earlier counts as missed. */
export async function writeEvents(sql, events, now) {
  const ids = events.map((event) => event.id);
  const previous = await readStoredEvents(sql, `id ${IN_LIST}`, [JSON.stringify(ids)]);
  await keepUnsettledAlerts(sql, previous, events, now);
  const settledBefore = new Map(
    previous.flatMap((event) =>
      event.reminders.map((it) => [timingOf(event, it), it.settledThrough]),
    ),
  );
  const settledNow = wallTimeReached(now);
  const reminders = events.flatMap((event) =>
    event.reminders.map((reminder, position) => ({
      ...reminder,
      eventId: event.id,
      position,
      settledThrough: settledBefore.get(timingOf(event, reminder)) ?? settledNow,
    })),
  );
  const revision = nanoid(8);
  await eventRows.write(
    sql,
    events.map((event) => ({ ...event, revision, deleted: false })),
  );
  await reminderRows.remove(sql, 'eventId', ids);
  await reminderRows.write(sql, reminders);
}

export const writeStoredReminders = reminderRows.write;

/** Returns whether the event was still there to mark. */
export async function markDeleted(sql, id, deleted) {
  const update = 'UPDATE events SET deleted = ? WHERE id = ?';
  const { changes } = await sql.runAsync(update, [Number(deleted), id]);
  return changes > 0;
}

/** Removes one deleted event for good, or with no id, all of them. */
export async function purgeDeleted(sql, id = null) {
  const purged = 'SELECT id FROM events WHERE deleted AND id = ifnull(?, id)';
  await sql.runAsync(`DELETE FROM alerts WHERE eventId IN (${purged})`, [id]);
  await sql.runAsync(`DELETE FROM reminders WHERE eventId IN (${purged})`, [id]);
  await sql.runAsync(`DELETE FROM events WHERE id IN (${purged})`, [id]);
}

/** Events that come back keep their history, so that nothing delivered is delivered again. */
export async function replaceEvents(sql, events, now) {
  await sql.execAsync('DELETE FROM reminders; DELETE FROM events;');
  await writeEvents(sql, events, now);
  await sql.runAsync(
    "DELETE FROM alerts WHERE state = 'scheduled' OR eventId NOT IN (SELECT id FROM events)",
  );
}
