// The decisions of one sync: store what happened, settle what is overdue, and only then plan.
import { dayOf, hasComeBy, wallTimeAt } from '../wallTime';
import { oweLatestMisses, reopenFuture } from './clockSetBack';
import { isUnfinished, pruneHistory, recordOutcomes } from './outcomes';
import { settleOverdue } from './overdue';
import { planAlerts } from './plan';

/**
 * Brings the ledger up to `now`. Returns the plan, the ids of every alert that the scheduler
 * should hold, and the reminders whose `settledThrough` has moved.
 */
export function reconcile(ledger, { storedEvents, heldIds, outcomes, capacity, now }) {
  const events = storedEvents.filter((event) => !event.deleted);
  const storedIds = new Set(storedEvents.map((event) => event.id));
  const liveIds = new Set(events.map((event) => event.id));

  recordOutcomes(
    ledger,
    outcomes.filter((outcome) => storedIds.has(outcome.eventId)),
  );
  reopenFuture(ledger, { heldIds, outcomes, now });
  const marks = settleOverdue(ledger, { events, heldIds, now });
  oweLatestMisses(ledger);
  pruneHistory(ledger, now);

  const sources = events.flatMap((event) =>
    event.reminders.map((reminder) => ({
      event,
      reminder,
      after: marks.get(reminder.id) ?? reminder.settledThrough,
    })),
  );
  const today = dayOf(wallTimeAt(now));
  const plan = planAlerts({ sources, today, capacity, isSettled: ledger.isSettled });
  for (const row of plan.rows) ledger.update(row, { mode: row.mode });

  const hasCome = hasComeBy(now);
  const wantedIds = new Set(plan.rows.map((row) => row.id));
  for (const row of ledger.rows()) {
    // A deleted event's rows wait untouched for an undo.
    if (wantedIds.has(row.id) || !liveIds.has(row.eventId)) continue;
    const isDue = row.state === 'scheduled' && hasCome(row.fireAt);
    if (isDue || isUnfinished(row)) wantedIds.add(row.id);
    else if (row.state === 'scheduled') ledger.remove(row.id);
  }

  const movedReminders = sources
    .filter(({ reminder }) => marks.has(reminder.id))
    .map(({ reminder, after }) => ({ ...reminder, settledThrough: after }));
  return { plan, wantedIds, movedReminders };
}
