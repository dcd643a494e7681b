// What sync takes back once the clock has gone back, by travel or because it was wrong.
import { addDays } from '../days';
import { nextFiring } from '../reminders';
import { dayOf, hasComeBy, timeOf, toWallTime, wallTimeAt, wallTimeReached } from '../wallTime';
import { alertId } from './alertId';
import { bySoonest } from './mirror';
import { isSounding, isSuperseded, isUnfinished } from './outcomes';
import { WRONG_CLOCK_GAP } from './timings';

const latestOfEachReminder = (rows) => [
  ...new Map(rows.sort(bySoonest).map((row) => [row.reminderId, row])).values(),
];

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
    const startsOver = isSuperseded(row) || (isUnfinished(row) && !carriesOn(row));
    if (row.fireAt > farAhead || (startsOver && !hasCome(row.fireAt))) ledger.remove(row.id);
  }
}

/** Where the notice that stood for a reminder's misses is forgotten, the latest miss takes over. */
export function oweLatestMisses(ledger) {
  for (const row of latestOfEachReminder(ledger.rows().filter(({ missed }) => missed))) {
    if (isSuperseded(row)) ledger.update(row, { outcome: null });
  }
}

function hasTimingOf(row, { event, reminder }) {
  const dayBefore = toWallTime(addDays(dayOf(row.fireAt), -1), timeOf(row.fireAt));
  const firing = nextFiring(event, reminder, dayBefore);
  return firing !== null && alertId(reminder.id, firing) === row.id;
}

/**
 * A new `settledThrough`, by reminder id, for each reminder whose mark lies ahead of the clock.
 * That is now, unless its rows end in a superseded miss: the misses after that one have no rows.
 */
export function rewindMarks(ledger, events, now) {
  const reached = wallTimeReached(now);
  const ahead = new Map();
  for (const event of events) {
    for (const reminder of event.reminders) {
      if (reminder.settledThrough > reached) ahead.set(reminder.id, { event, reminder });
    }
  }

  const marks = new Map([...ahead.keys()].map((id) => [id, reached]));
  const pastRows = ledger
    .rows()
    .filter((row) => ahead.has(row.reminderId) && row.fireAt <= reached)
    .filter((row) => hasTimingOf(row, ahead.get(row.reminderId)));
  for (const row of latestOfEachReminder(pastRows).filter(isSuperseded)) {
    marks.set(row.reminderId, row.fireAt);
  }
  return marks;
}
