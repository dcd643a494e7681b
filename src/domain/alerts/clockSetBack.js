// What sync takes back once the clock has gone back, by travel or because it was wrong.
import { hasComeBy, wallTimeAt } from '../wallTime';
import { latestByReminder } from './missed';
import { isSounding, isSuperseded, isUnfinished } from './outcomes';
import { wasNeverShown } from './ringing';
import { WRONG_CLOCK_GAP } from './timings';

/** Forgets what was settled too early, so that it is planned again. */
export function reopenFuture(ledger, { heldIds, outcomes, now }) {
  const hasCome = hasComeBy(now);
  const farAhead = wallTimeAt(now + WRONG_CLOCK_GAP);
  const recordedIds = new Set(outcomes.map(({ id }) => id));
  // The scheduler has its record, or is about to be handed its snooze.
  const carriesOn = ({ id, outcome }) =>
    recordedIds.has(id) || (isSounding(outcome) && !heldIds.has(id));

  for (const row of ledger.rows()) {
    if (row.state === 'scheduled') continue;
    const isUnseen = row.state === 'missed' && wasNeverShown({ ...row, status: row.outcome });
    const startsOver = isUnseen || (isUnfinished(row) && !carriesOn(row));
    if (row.fireAt > farAhead || (startsOver && !hasCome(row.fireAt))) ledger.remove(row.id);
  }
}

/** Where the notice that stood for a reminder's misses is forgotten, the latest miss takes over. */
export function oweLatestMisses(ledger) {
  const misses = ledger.rows().filter(({ missed }) => missed);
  for (const row of latestByReminder(misses).values()) {
    if (isSuperseded(row)) ledger.update(row, { outcome: null });
  }
}
