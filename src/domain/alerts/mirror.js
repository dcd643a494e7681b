// What a scheduler stores. The mirror holds the alerts it was given, soonest first.
// The journal holds one record for each alert that has fallen due, until the app has read it.
import { compareText } from '../text';

export const EMPTY_MIRROR = { alerts: [], presentation: null, readThrough: 0, committedAt: 0 };
export const EMPTY_JOURNAL = { records: [], lastSeq: 0, zone: null, ringingUntil: null };

const OPEN_STATUSES = new Set(['ringing', 'snoozed', 'unanswered', 'blocked']);

/** The scheduler still has work to do for an alert with an open status. */
export const isOpen = (status) => OPEN_STATUSES.has(status);

export const bySoonest = (a, b) => compareText(a.fireAt, b.fireAt) || compareText(a.id, b.id);

/** Records that the app has not read yet, and those of held alerts that are still open. */
export function outcomesOf(mirror, journal) {
  const isUnread = (record) => record.seq > mirror.readThrough;
  const candidates = journal.records.filter((record) => isUnread(record) || isOpen(record.status));
  if (candidates.every(isUnread)) return candidates;
  const held = new Set(mirror.alerts.map((alert) => alert.id));
  return candidates.filter((record) => isUnread(record) || held.has(record.id));
}

const finishedRecords = (mirror, journal) =>
  outcomesOf(mirror, journal).filter((record) => !isOpen(record.status));

export function pendingIdsOf(mirror, journal) {
  const finished = new Set(finishedRecords(mirror, journal).map((record) => record.id));
  return mirror.alerts.map((alert) => alert.id).filter((id) => !finished.has(id));
}

/** A finished alert leaves the mirror in the same write that lets its record be pruned. */
export function applyChanges(mirror, journal, changes, now) {
  const readThrough = Math.max(mirror.readThrough, changes.readThrough);
  const read = finishedRecords(mirror, journal).filter((record) => record.seq <= readThrough);
  const leaving = new Set([
    ...changes.cancel,
    ...[...read, ...changes.schedule].map(({ id }) => id),
  ]);
  const staying = changes.cancelAll ? [] : mirror.alerts.filter(({ id }) => !leaving.has(id));
  return {
    alerts: [...staying, ...changes.schedule].sort(bySoonest),
    presentation: changes.presentation,
    readThrough,
    committedAt: now,
  };
}
