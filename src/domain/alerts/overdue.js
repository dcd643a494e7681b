// Settles the alerts that no scheduler is going to: refused, lost, or beyond its capacity.
import { nextFiring } from '../reminders';
import { hasComeBy, wallTimeReached } from '../wallTime';
import { rowFor } from './ledger';
import { bySoonest } from './mirror';
import { historyStart } from './outcomes';
import { LATE_AFTER } from './timings';

function firingsAfter(after, event, reminder, isOverdue) {
  const firings = [];
  let firing = nextFiring(event, reminder, after);
  while (firing !== null && isOverdue(firing.fireAt)) {
    firings.push(firing);
    firing = nextFiring(event, reminder, firing.fireAt);
  }
  return firings;
}

/** Those that the history would list or, if all are older, the latest one. */
function overdueFirings(event, reminder, since, isOverdue) {
  const { settledThrough } = reminder;
  if (settledThrough >= since) return firingsAfter(settledThrough, event, reminder, isOverdue);
  const recent = firingsAfter(since, event, reminder, isOverdue);
  if (recent.length > 0) return recent;
  return firingsAfter(settledThrough, event, reminder, isOverdue).slice(-1);
}

function markMissed(ledger, rows, now) {
  const latest = new Map(rows.sort(bySoonest).map((row) => [row.reminderId, row]));
  for (const row of rows) {
    const outcome = latest.get(row.reminderId) === row ? null : 'superseded';
    ledger.update(row, { state: 'missed', missed: true, outcome, deliveredAt: now });
  }
}

/** Returns the new `settledThrough` of each reminder whose mark has moved, by reminder id. */
export function settleOverdue(ledger, { events, heldIds, now }) {
  const isOverdue = hasComeBy(now - LATE_AFTER - 1);
  const reached = wallTimeReached(now);
  const since = historyStart(now);
  const marks = new Map();
  for (const event of events) {
    for (const reminder of event.reminders) {
      // The clock went back: what lies between is ahead again.
      if (reminder.settledThrough > reached) marks.set(reminder.id, reached);
      for (const firing of overdueFirings(event, reminder, since, isOverdue)) {
        ledger.update(rowFor(event, reminder, firing));
        marks.set(reminder.id, firing.fireAt);
      }
    }
  }

  const eventIds = new Set(events.map((event) => event.id));
  const isLost = ({ id, eventId, state, fireAt }) =>
    state === 'scheduled' && isOverdue(fireAt) && !heldIds.has(id) && eventIds.has(eventId);
  markMissed(ledger, ledger.rows().filter(isLost), now);
  return marks;
}
