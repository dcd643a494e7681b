// iOS delivers while the app is not running. This works out afterwards what became of each armed
// request and writes it into the journal, so that the ringing rules can carry on from there.
import { JournalDraft } from '../../domain/alerts/JournalDraft';
import { isOpen } from '../../domain/alerts/mirror';
import { LATE_AFTER, RING_FOR, SNOOZE_FOR } from '../../domain/alerts/timings';
import { instantOf } from '../../domain/wallTime';

// How long iOS gets to start a delivery, or to report an answer, before the app steps in.
const GRACE = 10_000;

/**
 * Returns the journal, the entries that are still armed, and `underWay`: the due alerts that iOS
 * is delivering at this moment, as a map from id to the time to look again.
 */
export function review({ mirror, journal, armed }, phone) {
  const findings = new Findings(journal, armed, phone);
  for (const alert of mirror.alerts) {
    findings.endAbandonedRinging(alert, journal.ringingUntil);
    for (const answer of phone.answers) {
      if (answer.alertId === alert.id) findings.takeAnswer(alert, answer);
    }
    const entry = findings.armed[alert.id];
    if (!entry || findings.isFinished(alert)) continue;
    if (entry.via === 'alarmKit') findings.checkSystemAlarm(alert, entry);
    else if (alert.mode === 'alarm') findings.checkAlarmNotification(alert, entry);
    else findings.checkNotification(alert, entry);
  }
  const { records, lastSeq, underWay } = findings;
  return {
    journal: { ...journal, records: [...records.values()], lastSeq },
    armed: findings.armed,
    underWay,
  };
}

const dueAtOf = (alert, entry) => (entry.followsZone ? instantOf(alert.fireAt) : entry.at);

class Findings extends JournalDraft {
  constructor(journal, armed, phone) {
    super(journal.records, journal.lastSeq);
    this.armed = { ...armed };
    this.underWay = new Map();
    this.phone = phone;
  }

  isFinished({ id }) {
    return this.records.has(id) && !isOpen(this.records.get(id).status);
  }

  /** Leaves the alert to the ringing rules, which deliver it if it is due. */
  disarm({ id }) {
    delete this.armed[id];
  }

  settle(alert, changes) {
    this.record(alert, changes);
    this.disarm(alert);
  }

  /** The app was closed over the time-out, so the ring that was armed in advance is its snooze. */
  endAbandonedRinging(alert, ringingUntil) {
    const isRinging = this.records.get(alert.id)?.status === 'ringing';
    if (isRinging && ringingUntil + GRACE <= this.phone.now) {
      this.record(alert, { status: 'snoozed', ringAt: ringingUntil + SNOOZE_FOR });
    }
  }

  takeAnswer(alert, { type, at, alarmId, nextAlarmId }) {
    const entry = this.armed[alert.id];
    if (this.isFinished(alert) || entry?.snoozedFrom === alarmId) return;
    const delivery = this.deliveryBefore(at, alert, entry);
    if (type === 'dismiss') {
      this.settle(alert, { ...delivery, status: 'dismissed', ringAt: null });
      return;
    }
    const ringAt = at + SNOOZE_FOR;
    this.settle(alert, { ...delivery, status: 'snoozed', ringAt, selfSnoozes: 0 });
    // The Snooze button has already scheduled the next alarm.
    this.armed[alert.id] = {
      via: 'alarmKit',
      at: ringAt,
      details: entry?.details,
      alarmId: nextAlarmId,
      snoozedFrom: alarmId,
    };
  }

  /** AlarmKit does not say when it rang: on time, unless the phone was off. */
  deliveryBefore(answeredAt, alert, entry) {
    const record = this.records.get(alert.id);
    if (record?.deliveredAt) return { missed: record.missed, deliveredAt: record.deliveredAt };
    const { bootedAt } = this.phone;
    const armedFor = entry?.at ?? instantOf(alert.fireAt);
    const wasOff = armedFor < bootedAt && bootedAt <= answeredAt;
    if (wasOff) return { missed: true, deliveredAt: answeredAt };
    return { missed: false, deliveredAt: armedFor };
  }

  checkSystemAlarm(alert, entry) {
    const { now, bootedAt, appOpen, alarms } = this.phone;
    if (entry.at > now) return;
    const isAlerting = alarms.some(({ id, alerting }) => id === entry.alarmId && alerting);
    const quietSince = isAlerting ? null : (entry.quietSince ?? now);
    const timeOutAt = entry.at + RING_FOR;

    let waitUntil;
    if (isAlerting) waitUntil = appOpen ? timeOutAt : Infinity;
    else if (entry.at < bootedAt) waitUntil = now;
    else waitUntil = appOpen ? Math.min(timeOutAt, quietSince + GRACE) : timeOutAt;

    if (waitUntil > now) {
      this.armed[alert.id] = { ...entry, quietSince };
      this.underWay.set(alert.id, waitUntil);
    } else {
      this.missSystemAlarm(alert, entry);
    }
  }

  missSystemAlarm(alert, entry) {
    if (this.records.has(alert.id)) {
      this.settle(alert, { status: 'snoozed', missed: true, ringAt: entry.at });
    } else if (instantOf(alert.fireAt) <= this.phone.now) {
      // The rules deliver a blocked alert as missed, and let a reminder's latest stand for the rest.
      this.settle(alert, { status: 'blocked', missed: true });
    } else {
      // After travel west its time is still to come.
      this.disarm(alert);
    }
  }

  /** Such a notification only calls the owner to the app, where the alarm is answered. */
  checkAlarmNotification(alert, entry) {
    const { now, appOpen } = this.phone;
    const dueAt = dueAtOf(alert, entry);
    if (dueAt > now) return;
    if (!appOpen && dueAt + RING_FOR > now) this.underWay.set(alert.id, dueAt + RING_FOR);
    else this.disarm(alert);
  }

  checkNotification(alert, entry) {
    const { now, bootedAt, launchedAt, canNotify, pending, traces } = this.phone;
    const dueAt = dueAtOf(alert, entry);
    if (pending.has(alert.id)) {
      if (dueAt + GRACE <= now) this.disarm(alert);
      else if (dueAt <= now) this.underWay.set(alert.id, dueAt + GRACE);
      return;
    }

    const trace = traces.find(({ id, armedFor }) => id === alert.id && armedFor === entry.at);
    // It may have come before a journey west put its time ahead again.
    const firstDueAt = Math.min(dueAt, entry.at);
    const travelledEast = dueAt < entry.at;
    // iOS leaves the banner to an app on screen, which cannot show it until its code has loaded.
    const cameDuringLaunch = firstDueAt <= launchedAt && launchedAt < firstDueAt + GRACE;
    if (trace) {
      const missed = trace.at - Math.max(dueAt, entry.at) > LATE_AFTER;
      this.settle(alert, { status: 'shown', missed, deliveredAt: trace.at, ringAt: null });
    } else if (firstDueAt > now || cameDuringLaunch) {
      // It was dropped unseen, so it is armed again or posted now.
      this.disarm(alert);
    } else if (firstDueAt < bootedAt || travelledEast || !canNotify || entry.lostAuthorisation) {
      this.settle(alert, { status: 'unconfirmed', missed: true, ringAt: null });
    } else {
      this.settle(alert, { status: 'shown', deliveredAt: firstDueAt, ringAt: null });
    }
  }
}
