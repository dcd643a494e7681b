// What iOS must hold so that every alert still comes if the app is closed this instant.
import { SNOOZE_FOR } from '../../domain/alerts/timings';
import { instantOf } from '../../domain/wallTime';

/** Returns `{ alert, at, followsZone, missed }` for each, soonest first. */
export function requestsFor(mirror, journal) {
  const records = new Map(journal.records.map((record) => [record.id, record]));
  return mirror.alerts
    .map((alert) => requestFor(alert, records.get(alert.id), journal.ringingUntil))
    .filter((request) => request !== null)
    .sort((a, b) => a.at - b.at);
}

function requestFor(alert, record, ringingUntil) {
  if (!record) return { alert, at: instantOf(alert.fireAt), followsZone: true, missed: false };
  const againAt = (at) => ({ alert, at, followsZone: false, missed: record.missed });
  if (record.status === 'snoozed') return againAt(record.ringAt);
  // A closed app cannot time an alarm out, so the ring after the time-out is armed in advance.
  if (record.status === 'ringing') return againAt(ringingUntil + SNOOZE_FOR);
  return null;
}

export const toneFileOf = (presentation) => `${presentation.tone}.wav`;
