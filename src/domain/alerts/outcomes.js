// Turns what the scheduler recorded into the history of each alert.
import { DAY } from '../days';
import { hasComeBy, wallTimeAt } from '../wallTime';
import { alertIdParts } from './alertId';
import { newRow } from './ledger';
import { isOpen } from './mirror';
import { HISTORY_DAYS, WRONG_CLOCK_GAP } from './timings';

const ALARM_OUTCOMES = ['ringing', 'snoozed', 'unanswered', 'dismissed'];

export const isSounding = (outcome) => outcome === 'ringing' || outcome === 'snoozed';

/** Sync has called it missed, and the scheduler has not delivered it yet. */
const isOwed = (row) => row.state === 'missed' && row.outcome === null;

/** It fell due, but the scheduler must still hold it. */
export const isUnfinished = (row) =>
  isOwed(row) || (isOpen(row.outcome) && row.state !== 'acknowledged');

export const belongsOnMissedCard = (row) =>
  row.state === 'missed' && row.outcome !== 'superseded' && !isSounding(row.outcome);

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

/** Forgets what was settled under a clock that has since gone back, so that it is planned again. */
export function reopenFuture(ledger, now) {
  const hasCome = hasComeBy(now);
  const farAhead = wallTimeAt(now + WRONG_CLOCK_GAP);
  for (const row of ledger.rows()) {
    const settledTooEarly = row.state !== 'scheduled' && row.fireAt > farAhead;
    if (settledTooEarly || (isOwed(row) && !hasCome(row.fireAt))) ledger.remove(row.id);
  }
}

export function pruneHistory(ledger, now) {
  const start = historyStart(now);
  for (const row of ledger.rows()) {
    if (row.state === 'scheduled' || row.fireAt >= start) continue;
    const recentlyDelivered = row.deliveredAt > now - HISTORY_DAYS * DAY;
    if (!recentlyDelivered && !isUnfinished(row) && !belongsOnMissedCard(row))
      ledger.remove(row.id);
  }
}
