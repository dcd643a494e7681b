// Turns what the scheduler recorded into the history of each alert.
import { DAY } from '../days';
import { wallTimeAt } from '../wallTime';
import { alertIdParts } from './alertId';
import { newRow } from './ledger';
import { isOpen } from './mirror';
import { HISTORY_DAYS } from './timings';

const ALARM_OUTCOMES = ['ringing', 'snoozed', 'unanswered', 'dismissed'];

export const isSounding = (outcome) => outcome === 'ringing' || outcome === 'snoozed';

/** Sync has called it missed, and the scheduler has not delivered it yet. */
const isOwed = (row) => row.state === 'missed' && row.outcome === null;

/** It was missed, and the owner hears of it only through a later notice of its reminder. */
export const isSuperseded = (row) => row.state === 'missed' && row.outcome === 'superseded';

/** It fell due, but the scheduler must still hold it. */
export const isUnfinished = (row) =>
  isOwed(row) || (isOpen(row.outcome) && row.state !== 'acknowledged');

export const belongsOnMissedCard = (row) =>
  row.state === 'missed' && !isSuperseded(row) && !isSounding(row.outcome);

export const historyStart = (now) => wallTimeAt(now - HISTORY_DAYS * DAY);

function stateAfter(row, { status, missed }) {
  if (status === 'dismissed') return 'acknowledged';
  if (!missed) return 'fired';
  return row.state === 'acknowledged' ? 'acknowledged' : 'missed';
}

export function recordOutcomes(ledger, outcomes) {
  for (const outcome of outcomes) {
    const { id, eventId, status, missed, deliveredAt, ringAt } = outcome;
    const { reminderId, ...firing } = alertIdParts(id);
    // The row is gone if an edit dropped the alert just as it fired.
    const mode = ALARM_OUTCOMES.includes(status) ? 'alarm' : 'notification';
    const row = ledger.get(id) ?? newRow({ eventId, reminderId, mode }, firing);
    const state = stateAfter(row, outcome);
    ledger.update(row, { state, outcome: status, missed, deliveredAt, ringAt });
  }
}

export function pruneHistory(ledger, now) {
  const start = historyStart(now);
  const rows = ledger.rows();
  const awaitingNotice = new Set(
    rows.filter((row) => row.missed && isUnfinished(row)).map((row) => row.reminderId),
  );

  function isStillNeeded(row) {
    if (row.missed && awaitingNotice.has(row.reminderId)) return true;
    // Kept any longer, it could outlast the row that stood for it, and be owed again.
    if (isSuperseded(row)) return false;
    const recentlyDelivered = row.deliveredAt > now - HISTORY_DAYS * DAY;
    return recentlyDelivered || isUnfinished(row) || belongsOnMissedCard(row);
  }

  for (const row of rows) {
    const isOld = row.state !== 'scheduled' && row.fireAt < start;
    if (isOld && !isStillNeeded(row)) ledger.remove(row.id);
  }
}
