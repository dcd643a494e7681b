// One owner's phone and app. It logs what the owner did and saw, which is all the judge is told.
import { createPhone } from '../support/headlessApp';
import { wallTimeIn } from './judge/zones';
import { MortalApp } from './mortalApp';

// Slow enough for alerts to fall due in the middle of a sync.
const SCHEDULER_CALL_TAKES = 1000;

export const createWorld = async (capacity) => new World(await createPhone({ capacity }));

class World {
  log = [];
  events = [];
  eventsAdded = 0;
  backup = null;
  clockError = 0;
  ranUnderWrongClock = false;
  schedulerFailing = false;
  snoozedIds = new Set();

  constructor(phone) {
    this.phone = phone;
    this.scheduler = phone.alertScheduler;
    this.app = new MortalApp(phone, {
      beforeCall: () => this.wait(SCHEDULER_CALL_TAKES),
      afterCall: async (name) => {
        if (this.clockError !== 0) this.ranUnderWrongClock = true;
        if (name === 'commit') await this.noteLoad();
      },
    });
    this.note('clockRead');
  }

  get now() {
    return this.phone.clock.now();
  }

  get trueNow() {
    return this.now - this.clockError;
  }

  note(type, details) {
    this.log.push({ type, at: this.now, zone: this.phone.clock.zone(), ...details });
  }

  noteDeliveries() {
    for (const { id, eventId, missed, as } of this.scheduler.deliveries.splice(0)) {
      if (eventId === null) this.note('askedToOpen');
      else this.note('delivered', { id, eventId, missed, as });
    }
  }

  async noteLoad() {
    this.noteDeliveries();
    const recorded = new Set((await this.scheduler.readOutcomes()).map(({ id }) => id));
    const wallTime = wallTimeIn(this.phone.clock.zone(), this.now);
    const waiting = this.scheduler
      .pending()
      .filter(({ id, eventId, fireAt }) => eventId && fireAt > wallTime && !recorded.has(id));
    const alarms = waiting.filter(({ mode }) => mode === 'alarm').length;
    this.note('holding', { alarms, notifications: waiting.length - alarms });
  }

  /** Lets time pass, one wake-up of the scheduler after another. */
  wait(length, habit = 'ignore') {
    const end = this.now + length;
    this.noteDeliveries();
    while (this.now < end) {
      if (habit !== 'ignore') this.answerAlarms(habit);
      this.scheduler.advanceTo(
        this.scheduler.isOn ? Math.min(this.scheduler.nextWakeAt(), end) : end,
      );
      this.noteDeliveries();
    }
  }

  /** An owner who snoozes does so once for each alarm. */
  answerAlarms(habit) {
    for (const { id } of this.scheduler.ringing) {
      const answer = this.snoozedIds.has(id) ? 'dismiss' : habit;
      if (answer === 'snooze') this.snoozedIds.add(id);
      this.note('answered', { id, answer });
      this.scheduler[answer](id);
    }
  }

  /** Logs something that has just happened to the phone, and lets a running app react. */
  async happened(type, details) {
    this.note(type, details);
    this.noteDeliveries();
    await this.app.settle();
  }

  async open() {
    await this.app.open();
    this.noteHandover();
  }

  async useApp(thunk) {
    if (!this.app.isRunning || !this.phone.lifecycle.isInForeground()) await this.open();
    await this.app.run(thunk);
  }

  /** Runs `thunk`, which leaves the owner with `events` unless the app dies before it is stored. */
  async change(thunk, events, details) {
    await this.useApp(async (dispatch) => {
      await dispatch(thunk);
      this.noteEvents(events, details);
    });
    this.noteHandover();
  }

  noteEvents(events, details) {
    this.events = events;
    this.note('changed', { events, ...details });
  }

  // The app is not asked whether it synced: if it lived and could have, it is held to it.
  noteHandover() {
    this.noteDeliveries();
    if (this.app.isRunning && !this.schedulerFailing) this.note('handedOver');
  }
}
