// The ringing rules: what is due, what is missed, the alarm queue, snooze and time-out.
// They serve iOS and the simulated phone. Android runs the same rules in Kotlin.
import { HOUR } from '../days';
import { hasComeBy, instantOf, wallTimeAt } from '../wallTime';
import { JournalDraft } from './JournalDraft';
import { bySoonest, isOpen, outcomesOf } from './mirror';
import { latestByReminder } from './missed';
import {
  LATE_AFTER,
  MAX_SELF_SNOOZES,
  QUIET_AFTER_BOOT,
  RING_FOR,
  SNOOZE_FOR,
  WRONG_CLOCK_GAP,
} from './timings';

// A skipped 02:30 fires after 03:00, so wall order and real order can differ by this much.
const LONGEST_CLOCK_SHIFT = 2 * HOUR;

export const byQueueOrder = (a, b) => a.ringAt - b.ringAt || bySoonest(a, b);

export const wasNeverShown = ({ status, deliveredAt }) =>
  status === 'superseded' || (status === 'blocked' && deliveredAt === null);

/**
 * One wake-up of a scheduler. Running it again with the journal it returns changes nothing.
 *
 * phone: { now, bootedAt, zone, appOpen, canNotify, canShowAlarms, canRing }
 * action: null, { type: 'open' }, { type: 'dismiss', id } or { type: 'snooze', id }
 * Returns the new journal, the notices to post, the alarm queue and when to wake next.
 */
export function wake(mirror, journal, phone, action = null) {
  const wakeUp = new WakeUp(mirror, journal, phone, action);
  wakeUp.resumeSnoozes();
  if (action?.id) wakeUp.answer(action);
  wakeUp.requeueAfterRestart();
  wakeUp.timeOut();
  if (action?.type === 'open') wakeUp.recallUnanswered();
  wakeUp.endSnoozes();
  wakeUp.deliverDue();
  return wakeUp.result();
}

class WakeUp extends JournalDraft {
  constructor(mirror, journal, phone, action) {
    super([], Math.max(journal.lastSeq, mirror.readThrough));
    this.horizon = wallTimeAt(phone.now + WRONG_CLOCK_GAP);
    this.clockTrustedFrom = mirror.committedAt - WRONG_CLOCK_GAP;
    // An opened app plans by the clock as it is, and would take a kept record for a delivery.
    this.clockIsFarBack = phone.now < this.clockTrustedFrom && action?.type !== 'open';
    this.hasCome = hasComeBy(phone.now);
    for (const record of outcomesOf(mirror, journal)) {
      if (this.stands(record)) this.records.set(record.id, record);
    }
    this.near = new Map();
    for (const alert of mirror.alerts) {
      if (alert.fireAt > this.horizon) break;
      this.near.set(alert.id, alert);
    }
    this.mirror = mirror;
    this.phone = phone;
    this.ringingUntil = journal.ringingUntil;
    this.travelled = journal.zone !== null && journal.zone !== phone.zone;
    this.quietUntil = phone.appOpen ? phone.now : phone.bootedAt + QUIET_AFTER_BOOT;
    this.notices = [];
  }

  stands(record) {
    // A record so far ahead was made under a wrong clock, unless the clock is wrong now.
    if (record.fireAt > this.horizon) return this.clockIsFarBack;
    // An alert that nobody saw is no longer missed once its time is ahead again.
    return !wasNeverShown(record) || this.hasCome(record.fireAt);
  }

  held(status) {
    return [...this.records.values()].filter((it) => it.status === status && this.near.has(it.id));
  }

  ringsAloud(alert) {
    return alert.mode === 'alarm' && this.phone.canRing;
  }

  canShow(alert) {
    const { appOpen, canNotify, canShowAlarms } = this.phone;
    return this.ringsAloud(alert) ? canShowAlarms || appOpen : canNotify;
  }

  earliestStart(alert, dueAt) {
    return this.ringsAloud(alert) ? Math.max(dueAt, this.quietUntil) : dueAt;
  }

  resumeSnoozes() {
    for (const alert of this.near.values()) {
      if (alert.resume && !this.records.has(alert.id)) {
        this.record(alert, { status: 'snoozed', ...alert.resume });
      }
    }
  }

  answer({ type, id }) {
    const record = this.records.get(id);
    if (!record || !isOpen(record.status)) return;
    const snooze = { status: 'snoozed', ringAt: this.phone.now + SNOOZE_FOR, selfSnoozes: 0 };
    this.record(record, type === 'snooze' ? snooze : { status: 'dismissed', ringAt: null });
    this.ringingUntil = null;
  }

  requeueAfterRestart() {
    for (const record of this.held('ringing')) {
      if (record.ringAt < this.phone.bootedAt) this.record(record, { status: 'snoozed' });
    }
  }

  timeOut() {
    const { now, canNotify } = this.phone;
    if (this.ringingUntil === null || this.ringingUntil > now) return;
    for (const record of this.held('ringing')) {
      if (record.selfSnoozes < MAX_SELF_SNOOZES) {
        const selfSnoozes = record.selfSnoozes + 1;
        this.record(record, { status: 'snoozed', ringAt: now + SNOOZE_FOR, selfSnoozes });
      } else {
        this.record(record, { status: 'unanswered', missed: true, ringAt: null });
        if (canNotify) this.notices.push({ alert: this.near.get(record.id), missed: true });
      }
    }
  }

  recallUnanswered() {
    for (const record of this.held('unanswered')) {
      this.record(record, { status: 'snoozed', ringAt: this.phone.now, selfSnoozes: 0 });
    }
  }

  endSnoozes() {
    const { now } = this.phone;
    for (const record of this.held('snoozed').sort(byQueueOrder)) {
      const alert = this.near.get(record.id);
      if (this.earliestStart(alert, record.ringAt) <= now) {
        this.deliver(alert, record.missed);
      } else if (record.ringAt > now + SNOOZE_FOR) {
        // The clock was set back.
        this.record(record, { ringAt: now + SNOOZE_FOR });
      }
    }
  }

  deliverDue() {
    const { now } = this.phone;
    const due = [...this.near.values()].filter(
      (alert) =>
        (this.records.has(alert.id) ? this.isBlocked(alert) : this.hasCome(alert.fireAt)) &&
        this.earliestStart(alert, now) <= now,
    );
    const missed = new Set(due.filter((alert) => this.isMissed(alert)));
    const latestMissed = latestByReminder(missed);
    for (const alert of due) {
      if (missed.has(alert) && latestMissed.get(alert.reminderId) !== alert) {
        this.record(alert, { status: 'superseded', missed: true, deliveredAt: now });
      } else {
        this.deliver(alert, missed.has(alert));
      }
    }
  }

  isBlocked(alert) {
    return this.records.get(alert.id)?.status === 'blocked';
  }

  isMissed(alert) {
    if (this.isBlocked(alert) || !this.canShow(alert)) return true;
    const { now, bootedAt } = this.phone;
    const dueAt = instantOf(alert.fireAt);
    const jumpedOver = this.travelled && dueAt < now;
    return jumpedOver || dueAt < bootedAt || now - dueAt > LATE_AFTER;
  }

  deliver(alert, missed) {
    const { now } = this.phone;
    if (!this.canShow(alert)) {
      if (!this.isBlocked(alert)) {
        this.record(alert, { status: 'blocked', missed: true, ringAt: null });
      }
      return;
    }
    const deliveredAt = this.records.get(alert.id)?.deliveredAt ?? now;
    if (this.ringsAloud(alert)) {
      this.record(alert, { status: 'ringing', missed, deliveredAt, ringAt: now });
      this.ringingUntil = null;
    } else {
      this.record(alert, { status: 'shown', missed, deliveredAt, ringAt: null });
      this.notices.push({ alert, missed });
    }
  }

  nextDueAt() {
    // A clock that runs all the way up to the last commit was right, so the kept records must go.
    let soonest = this.clockIsFarBack ? this.clockTrustedFrom : Infinity;
    for (const { id, ringAt } of this.held('snoozed')) {
      soonest = Math.min(soonest, this.earliestStart(this.near.get(id), ringAt));
    }
    for (const alert of this.mirror.alerts) {
      if (this.records.has(alert.id)) continue;
      const dueAt = instantOf(alert.fireAt);
      if (dueAt > soonest + LONGEST_CLOCK_SHIFT) break;
      soonest = Math.min(soonest, this.earliestStart(alert, dueAt));
    }
    return soonest;
  }

  result() {
    const { now, zone } = this.phone;
    const queue = this.held('ringing').sort(byQueueOrder);
    const ringingUntil =
      queue.length > 0 ? Math.min(this.ringingUntil ?? Infinity, now + RING_FOR) : null;
    return {
      journal: { records: [...this.records.values()], lastSeq: this.lastSeq, zone, ringingUntil },
      notices: this.notices,
      ringing: queue.map(({ id, missed }) => ({ alert: this.near.get(id), missed })),
      nextWakeAt: Math.min(this.nextDueAt(), ringingUntil ?? Infinity),
    };
  }
}
