// Settles the alerts that no scheduler is going to: refused, lost, or beyond its capacity.
import { nextFiring } from '../reminders';
import { hasComeBy, wallTimeReached } from '../wallTime';
import { rowFor } from './ledger';
import { latestByReminder } from './missed';
import { LATE_AFTER } from './timings';

/** A reminder's alerts that have fallen due since it was last settled, oldest first. */
function dueRows({ event, reminder }, isDue) {
  const rows = [];
  let firing = nextFiring(event, reminder, reminder.settledThrough);
  while (firing !== null && isDue(firing.fireAt)) {
    rows.push(rowFor(event, reminder, firing));
    firing = nextFiring(event, reminder, firing.fireAt);
  }
  return rows;
}

/** Rows for what fell due since these `{ event, reminder }` were last settled, for a later sync. */
export function unsettledRows(sources, now) {
  const isDue = hasComeBy(now);
  return sources.flatMap((source) => dueRows(source, isDue));
}

function markMissed(ledger, rows, now) {
  const latest = latestByReminder(rows);
  for (const row of rows) {
    const outcome = latest.get(row.reminderId) === row ? null : 'superseded';
    ledger.update(row, { state: 'missed', missed: true, outcome, deliveredAt: now });
  }
}

/** Returns the new `settledThrough` of each reminder whose mark has moved, by reminder id. */
export function settleOverdue(ledger, { events, heldIds, now }) {
  const isOverdue = hasComeBy(now - LATE_AFTER - 1);
  const reached = wallTimeReached(now);
  const marks = new Map();
  for (const event of events) {
    for (const reminder of event.reminders) {
      // The clock went back: what lies between is ahead again.
      if (reminder.settledThrough > reached) marks.set(reminder.id, reached);
      for (const row of dueRows({ event, reminder }, isOverdue)) {
        ledger.update(row);
        marks.set(reminder.id, row.fireAt);
      }
    }
  }

  const eventIds = new Set(events.map((event) => event.id));
  const isLost = ({ id, eventId, state, fireAt }) =>
    state === 'scheduled' && isOverdue(fireAt) && !heldIds.has(id) && eventIds.has(eventId);
  markMissed(ledger, ledger.rows().filter(isLost), now);
  return marks;
}
