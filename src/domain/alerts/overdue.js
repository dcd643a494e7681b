// Settles the alerts that no scheduler is going to: refused, lost, or beyond its capacity.
import { nextFiring } from '../reminders';
import { hasComeBy } from '../wallTime';
import { rewindMarks } from './clockSetBack';
import { rowFor } from './ledger';
import { bySoonest } from './mirror';
import { historyStart } from './outcomes';
import { LATE_AFTER } from './timings';

/**
 * A reminder's alerts that have fallen due since `after`, oldest first. Of those too old for the
 * history, only two get a new row: the latest, whose notice stands for the others, and the first,
 * which shows where to start again if the clock turns out to be wrong.
 */
function dueRows(after, { event, reminder, isDue, since, hasRow }) {
  const rows = [];
  let firing = nextFiring(event, reminder, after);
  while (firing !== null && isDue(firing.fireAt)) {
    rows.push(rowFor(event, reminder, firing));
    firing = nextFiring(event, reminder, firing.fireAt);
  }
  const tooOld = rows.filter((row) => row.fireAt < since && !hasRow(row.id));
  const leftOut = new Set(tooOld.slice(1, -1));
  return rows.filter((row) => !leftOut.has(row));
}

/** Rows for what fell due since these `{ event, reminder }` were last settled, for a later sync. */
export function unsettledRows(sources, now) {
  const search = { isDue: hasComeBy(now), since: historyStart(now), hasRow: () => false };
  return sources.flatMap((source) =>
    dueRows(source.reminder.settledThrough, { ...source, ...search }),
  );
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
  const since = historyStart(now);
  const marks = rewindMarks(ledger, events, now);
  for (const event of events) {
    for (const reminder of event.reminders) {
      const after = marks.get(reminder.id) ?? reminder.settledThrough;
      const rows = dueRows(after, { event, reminder, isDue: isOverdue, since, hasRow: ledger.has });
      for (const row of rows) {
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
