// Reads the log of a simulated phone and holds it to the promise. It shares no code with the app.
// docs/alerts.md lists what it lets pass.
import { Accounts, mayBeCalledMissed } from './accounts';
import { calendarOf } from './calendar';
import { DAY, instantIn, MINUTE, wallTimeIn } from './zones';

const PROMPTLY = MINUTE / 2;
const SNOOZE = 10 * MINUTE;
const RINGS_BEFORE_GIVING_UP = 3;
const BEYOND_ANY_ZONE = 2 * DAY;

/** Returns how the alerts that were due ended, and a list of faults for each property. */
export function judge(log, capacity) {
  const hearing = new Hearing(log[0], capacity);
  for (const entry of log) {
    if (entry.type !== 'clockMoved') hearing.passTime(entry);
    hearing[entry.type](entry);
  }
  const { accounts, faults } = hearing;
  return { counts: { ...accounts.count(), doubled: faults.doubled.length }, faults };
}

class Hearing {
  accounts = new Accounts();
  faults = {
    lost: [],
    late: [],
    doubled: [],
    calledMissed: [],
    fromDeleted: [],
    neverDue: [],
    overCapacity: [],
  };

  saved = calendarOf([]);
  // The saved events, and one whose deletion can still be undone.
  kept = this.saved;
  // Every version of the events since the last handover. The scheduler may hold any of them.
  versions = [this.saved];

  conditions = { isOn: true, canNotify: true, isCovered: false };
  readySince = Infinity;
  // The end of the hours that the clock shows for a second time, until the app has seen them.
  replayedUntil = '';
  awaitingNextRing = new Set();

  constructor({ at, zone }, capacity) {
    this.clock = { at, zone };
    this.capacity = capacity;
  }

  fault(property, subject) {
    const { at, zone } = this.clock;
    this.faults[property].push(`${subject} at ${wallTimeIn(zone, at)} in ${zone}`);
  }

  /** A phone is ready while nothing excuses it from delivering at once. */
  setConditions(changes) {
    Object.assign(this.conditions, changes);
    const isReady = Object.values(this.conditions).every(Boolean);
    this.readySince = isReady ? Math.min(this.readySince, this.clock.at) : Infinity;
  }

  moveClock({ at, zone }) {
    const from = this.clock;
    this.clock = { at, zone };
    for (const calendar of new Set([this.kept, ...this.versions])) {
      for (const firing of calendar.between(from, this.clock)) {
        this.accounts.fellDue(firing, calendar === this.kept && firing.fireAt > this.replayedUntil);
      }
    }
  }

  passTime(to) {
    if (!this.conditions.canNotify) {
      for (const account of this.awaitingNextRing) account.mayTurnMissed = true;
      this.awaitingNextRing.clear();
    }
    if (to.at === this.clock.at) return;
    this.moveClock(to);
    if (to.at <= this.readySince + PROMPTLY) return;
    for (const account of this.accounts.owed) {
      if (to.at > account.owedFrom + PROMPTLY) this.findLate(account);
    }
  }

  findLate(account) {
    if (!account.mayBeLate) this.fault('late', account.id);
    account.mayBeLate = true;
  }

  reopenIfAhead(account, comesAgain) {
    const { at, zone } = this.clock;
    if (instantIn(zone, account.fireAt) > at) this.accounts.reopen(account, comesAgain);
  }

  // From here on, one method for each type of log entry.

  clockRead() {}

  clockMoved({ at, zone, corrected }) {
    const before = wallTimeIn(this.clock.zone, this.clock.at);
    this.moveClock({ at, zone });
    if (this.readySince !== Infinity) this.readySince = at;
    if (wallTimeIn(zone, at) > before) return;

    if (!corrected && before > this.replayedUntil) this.replayedUntil = before;
    const nearPast = wallTimeIn(zone, at - BEYOND_ANY_ZONE);
    const farAhead = wallTimeIn(zone, at + BEYOND_ANY_ZONE);
    for (const account of this.accounts.byId.values()) {
      const { fireAt, fate, required, comesAgain } = account;
      if (corrected && fireAt > farAhead) this.accounts.reopen(account, 'must');
      else if (fireAt < nearPast || comesAgain !== 'never') continue;
      else if (fate === null) this.reopenIfAhead(account, required ? 'must' : 'may');
      else if (fireAt > farAhead || before > farAhead) this.accounts.reopen(account, 'may');
    }
    // What is still owed may be waiting for a notice whose own time is ahead again.
    for (const account of this.accounts.owed) {
      this.accounts.owe(account, at + BEYOND_ANY_ZONE);
      account.mayBeLate = true;
    }
  }

  power({ isOn }) {
    this.setConditions({ isOn });
  }

  permission({ canNotify }) {
    this.setConditions({ canNotify });
  }

  askedToOpen() {
    this.setConditions({ isCovered: false });
  }

  schedulerEmptied() {
    this.setConditions({ isCovered: false });
  }

  changed({ events, undoable, restored }) {
    this.saved = calendarOf(events);
    this.kept = undoable ? calendarOf([...events, undoable]) : this.saved;
    this.versions.push(this.saved);
    this.setConditions({ isCovered: false });
    if (!restored) return;
    for (const account of this.accounts.owed) {
      if (account.shownAs === null) this.accounts.settle(account, 'withdrawn');
    }
    this.deletedForGood();
  }

  deletedForGood() {
    this.kept = this.saved;
    for (const account of this.accounts.byId.values()) {
      if (account.comesAgain !== 'never' || this.kept.has(account.eventId)) continue;
      this.accounts.settle(account, 'withdrawn');
      // The event's history goes with it, so a restored copy cannot know what was shown.
      this.accounts.reopen(account, 'may');
    }
  }

  handedOver() {
    this.versions = [this.saved];
    this.replayedUntil = '';
    this.setConditions({ isCovered: true });
    if (!this.conditions.canNotify) return;
    for (const account of this.accounts.owed) {
      if (account.owedFrom > this.clock.at || !this.saved.has(account.eventId)) continue;
      this.accounts.settle(account, 'lost');
      this.fault('lost', account.id);
    }
  }

  /** Checks that the owner may be told of this alert in this way, and returns its account. */
  told({ id, eventId, missed }) {
    const account = this.accounts.byId.get(id);
    if (!this.versions.some((events) => events.has(eventId))) this.fault('fromDeleted', id);
    if (!account) {
      this.fault('neverDue', id);
      return null;
    }
    if (missed && !mayBeCalledMissed(account)) this.fault('calledMissed', id);
    const couldBeOnTime = this.accounts.owed.has(account) && this.readySince < account.dueAt;
    if (missed && account.fate === null && couldBeOnTime) this.findLate(account);

    this.accounts.settle(account, missed ? 'missed' : 'onTime');
    if (missed) this.accounts.settleMissesUpTo(account);
    return account;
  }

  delivered({ id, eventId, missed, as }) {
    const account = this.told({ id, eventId, missed });
    if (!account) return;
    if (account.isOver) this.fault('doubled', id);
    account.shownAs ??= missed ? 'missed' : 'onTime';

    if (as === 'alarm') {
      account.rings += 1;
      account.mayTurnMissed ||= account.rings >= RINGS_BEFORE_GIVING_UP;
      this.awaitingNextRing.add(account);
    } else if (missed && account.rings >= RINGS_BEFORE_GIVING_UP) {
      // The notice of an unanswered alarm, which rings again at the next opening.
      account.rings = 0;
    } else {
      this.finish(account);
    }
  }

  answered({ id, answer }) {
    const account = this.accounts.byId.get(id);
    if (account?.comesAgain !== 'never') return;
    if (answer === 'dismiss') this.finish(account);
    else if (this.kept.has(account.eventId)) this.accounts.owe(account, this.clock.at + SNOOZE);
  }

  finish(account) {
    account.isOver = true;
    this.awaitingNextRing.delete(account);
  }

  readMissedCard({ rows }) {
    for (const { id, eventId } of rows) this.told({ id, eventId, missed: true });
  }

  holding({ alarms, notifications }) {
    const { alerts, separateAlarms } = this.capacity;
    const fits =
      separateAlarms > 0
        ? notifications <= alerts && alarms <= separateAlarms
        : notifications + alarms <= alerts;
    if (!fits) this.fault('overCapacity', `${notifications} notifications and ${alarms} alarms`);
  }
}
