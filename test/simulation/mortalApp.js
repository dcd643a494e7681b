// The real store, SQLite and sync, in a process that can be killed between any two writes.
import { createStore } from '../../src/store/createStore';
import { followPhone, openData } from '../../src/store/startup';
import { servicesOf, workDone } from '../support/headlessApp';

const SCHEDULER_READS = ['pendingIds', 'readOutcomes', 'capacity'];
const SCHEDULER_WRITES = ['catchUp', 'commit'];

// A dead process is one whose every call fails, so SQLite rolls back as it does after a crash.
class Killed extends Error {}

const isExpected = (error) =>
  error instanceof Killed || error.message === 'The scheduler is unreachable';

export class MortalApp {
  store = null;
  writesLeft = Infinity;
  callsUnderWay = 0;
  stopFollowing = null;

  /** `beforeCall()` and `afterCall(name)` run around each call to the scheduler. */
  constructor(phone, hooks) {
    this.phone = phone;
    this.hooks = hooks;
    phone.sqlite.beforeStatement = (statement) =>
      this.attempt({ writes: !/^(SELECT|BEGIN|PRAGMA)/.test(statement) });
  }

  get isRunning() {
    return this.store !== null;
  }

  /** Starts the app, or brings it to the front. */
  open() {
    this.phone.lifecycle.enter();
    if (this.isRunning) return this.settle();
    this.store = createStore(this.services());
    return this.run(async (dispatch) => {
      await dispatch(openData());
      if (this.isRunning) this.stopFollowing = dispatch(followPhone());
    });
  }

  /** Runs a thunk and the syncs that follow it, or as much as the app lives to do. */
  async run(thunk) {
    if (!this.isRunning) return;
    try {
      await this.store.dispatch(thunk);
    } catch (error) {
      if (!(error instanceof Killed)) throw error;
    }
    await this.settle();
  }

  async settle() {
    do await workDone();
    while (this.callsUnderWay > 0);
    const unexpected = this.phone.errors.splice(0).find((error) => !isExpected(error));
    if (unexpected) throw unexpected;
  }

  kill() {
    this.stopFollowing?.();
    this.stopFollowing = null;
    this.store = null;
    this.phone.alertScheduler.dropStaged();
    this.phone.lifecycle.leave();
  }

  attempt({ writes }) {
    if (writes && this.writesLeft === 0) this.kill();
    if (!this.isRunning) throw new Killed();
    if (writes) this.writesLeft -= 1;
  }

  services() {
    const alertScheduler = { ...this.phone.alertScheduler };
    for (const name of [...SCHEDULER_READS, ...SCHEDULER_WRITES]) {
      alertScheduler[name] = (argument) => this.callScheduler(name, argument);
    }
    return { ...servicesOf(this.phone), alertScheduler };
  }

  // A native call takes a turn of the event loop, in which other work can overtake it.
  async callScheduler(name, argument) {
    this.callsUnderWay += 1;
    try {
      await workDone();
      this.attempt({ writes: SCHEDULER_WRITES.includes(name) });
      this.hooks.beforeCall();
      const result = await this.phone.alertScheduler[name](argument);
      await this.hooks.afterCall(name);
      return result;
    } finally {
      this.callsUnderWay -= 1;
    }
  }
}
