// Runs the shared ringing rules within an iPhone's two limits: what iOS is delivering must be left
// to it, and the app can ring only while it is on screen.
import { wake } from '../../domain/alerts/ringing';
import { review } from './review';

/** Returns `{ journal, armed, underWay, notices, nextWakeAt }`. `action` is as for `wake`. */
export function advance(state, phone, action) {
  const { mirror } = state;
  const { journal, armed, underWay } = review(state, phone);

  let result = wakeExcept(underWay, mirror, journal, phone, action);
  if (phone.appOpen && result.ringing.length > 0) {
    // One sound at a time: while the app rings, the system's alarms join its queue.
    for (const { id, mode } of mirror.alerts) {
      if (mode === 'alarm') underWay.delete(id);
    }
    result = wakeExcept(underWay, mirror, journal, phone, action);
  }
  if (!phone.appOpen) result = keepForNextOpening(result, journal.lastSeq, phone);

  return {
    journal: result.journal,
    armed,
    underWay,
    notices: result.notices,
    nextWakeAt: Math.min(result.nextWakeAt, ...underWay.values()),
  };
}

function wakeExcept(underWay, mirror, journal, phone, action) {
  const isOurs = ({ id }) => !underWay.has(id);
  const result = wake(
    { ...mirror, alerts: mirror.alerts.filter(isOurs) },
    { ...journal, records: journal.records.filter(isOurs) },
    { ...phone, canRing: true, canShowAlarms: true },
    action,
  );
  const setAside = journal.records.filter((record) => !isOurs(record));
  const records = [...result.journal.records, ...setAside];
  return { ...result, journal: { ...result.journal, records } };
}

/** An alarm that would start in the background leaves a missed notice instead. */
function keepForNextOpening(result, seqBefore, { canNotify }) {
  const started = new Set();
  const records = result.journal.records.map((record) => {
    if (record.status !== 'ringing' || record.seq <= seqBefore) return record;
    started.add(record.id);
    return { ...record, status: 'unanswered', missed: true, ringAt: null };
  });
  const notices = result.ringing
    .filter(({ alert }) => canNotify && started.has(alert.id))
    .map(({ alert }) => ({ alert, missed: true }));
  return {
    ...result,
    journal: { ...result.journal, records },
    notices: [...result.notices, ...notices],
  };
}
