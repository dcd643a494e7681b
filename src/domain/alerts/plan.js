// Which alerts the scheduler should hold: each reminder's next two, and all within 400 days,
// soonest first for as long as there is room.
import TinyQueue from 'tinyqueue';
import { addDays } from '../days';
import { nextFiring } from '../reminders';
import { dayOf, timeOf, toWallTime } from '../wallTime';
import { rowFor } from './ledger';
import { bySoonest } from './mirror';

const ALWAYS_PLANNED = 2;
const HORIZON_DAYS = 400;

const earlier = (a, b) => (a === null || (b !== null && b < a) ? b : a);

function nextUnsettled({ event, reminder }, after, isSettled) {
  let firing = nextFiring(event, reminder, after);
  while (firing !== null) {
    const row = rowFor(event, reminder, firing);
    if (!isSettled(row.id)) return row;
    firing = nextFiring(event, reminder, firing.fireAt);
  }
  return null;
}

// Only each reminder's next alert waits in the queue, so the cost follows the room, not the horizon.
function fill(room, sources, { horizon, isSettled }) {
  const queue = new TinyQueue([], (a, b) => bySoonest(a.row, b.row));
  const rows = [];
  let firstLeftOut = null;

  function offer(source, after, rank) {
    const row = nextUnsettled(source, after, isSettled);
    if (row === null) return;
    if (rank <= ALWAYS_PLANNED || dayOf(row.fireAt) <= horizon) queue.push({ source, row, rank });
    else firstLeftOut = earlier(firstLeftOut, row.fireAt);
  }

  for (const source of sources) offer(source, source.after, 1);
  while (queue.length > 0 && rows.length < room) {
    const { source, row, rank } = queue.pop();
    rows.push(row);
    offer(source, row.fireAt, rank + 1);
  }
  return { rows, firstLeftOut: earlier(firstLeftOut, queue.peek()?.row.fireAt ?? null) };
}

/** A day before cover runs out, but after the last alert that it still covers. */
function noticeTime(rows, coveredUntil) {
  const dayBefore = toWallTime(addDays(dayOf(coveredUntil), -1), timeOf(coveredUntil));
  const lastCovered = rows.findLast((row) => row.fireAt <= coveredUntil);
  return lastCovered && lastCovered.fireAt > dayBefore ? lastCovered.fireAt : dayBefore;
}

/**
 * A source is `{ event, reminder, after }`: a reminder, planned from a wall time on.
 * `coveredUntil` is the time of the first alert left out, or null when none is.
 */
export function planAlerts({ sources, today, capacity, isSettled }) {
  const rules = { horizon: addDays(today, HORIZON_DAYS), isSettled };
  const countsApart = ({ reminder }) => capacity.separateAlarms > 0 && reminder.mode === 'alarm';
  const shared = fill(
    capacity.alerts,
    sources.filter((source) => !countsApart(source)),
    rules,
  );
  const alarms = fill(capacity.separateAlarms, sources.filter(countsApart), rules);

  const rows = [...shared.rows, ...alarms.rows].sort(bySoonest);
  const coveredUntil = earlier(shared.firstLeftOut, alarms.firstLeftOut);
  return { rows, coveredUntil, noticeAt: coveredUntil && noticeTime(rows, coveredUntil) };
}
