// The alert rows during one sync. It notes what changed, so that only that is written back.
import { alertId } from './alertId';

export const newRow = ({ eventId, reminderId, mode }, firing) => ({
  id: alertId(reminderId, firing),
  reminderId,
  eventId,
  fireAt: firing.fireAt,
  mode,
  state: 'scheduled',
  osNotificationId: null,
  // Which wording the scheduler has; null until a handover succeeds.
  edition: null,
  outcome: null,
  missed: false,
  deliveredAt: null,
  ringAt: null,
});

export const rowFor = (event, reminder, firing) =>
  newRow({ eventId: event.id, reminderId: reminder.id, mode: reminder.mode }, firing);

export function createLedger(rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const touched = new Set();
  return {
    get: (id) => byId.get(id),
    rows: () => [...byId.values()],
    isSettled: (id) => byId.has(id) && byId.get(id).state !== 'scheduled',

    /** Applies `changes` to the stored row with this id, adding `row` if there is none. */
    update(row, changes = {}) {
      const stored = byId.get(row.id);
      if (stored && Object.keys(changes).every((key) => stored[key] === changes[key])) return;
      byId.set(row.id, { ...(stored ?? row), ...changes });
      touched.add(row.id);
    },
    remove(id) {
      byId.delete(id);
      touched.add(id);
    },

    changedRows: () => [...touched].filter((id) => byId.has(id)).map((id) => byId.get(id)),
    removedIds: () => [...touched].filter((id) => !byId.has(id)),
  };
}
