// An AlertScheduler in memory. It runs the real ringing rules on a phone that a test controls.
import {
  applyChanges,
  EMPTY_JOURNAL,
  EMPTY_MIRROR,
  outcomesOf,
  pendingIdsOf,
} from '../../src/domain/alerts/mirror';
import { textOf } from '../../src/domain/alerts/missed';
import { wake } from '../../src/domain/alerts/ringing';
import { stageChanges } from '../../src/domain/alerts/stagedChanges';
import { createListeners } from '../../src/domain/listeners';
import { createFakeClock, toInstant } from './clock';
import { createFakeLifecycle } from './lifecycle';
import { createFakePhoneSettings } from './phoneSettings';

export const ANDROID_CAPACITY = { alerts: 50_000, separateAlarms: 0 };
export const IOS_CAPACITY = { alerts: 60, separateAlarms: 0 };

const asShown = ({ alert, missed }) => ({
  id: alert.id,
  eventId: alert.eventId,
  contact: alert.contact,
  missed,
  ...textOf({ alert, missed }),
});

export function createFakeAlertScheduler({
  clock = createFakeClock(),
  phoneSettings = createFakePhoneSettings(),
  lifecycle = createFakeLifecycle(),
  capacity = ANDROID_CAPACITY,
} = {}) {
  const fired = createListeners();
  const opened = createListeners();
  let mirror = EMPTY_MIRROR;
  let journal = EMPTY_JOURNAL;
  let nextWakeAt = Infinity;
  let bootedAt = 0;
  let failing = false;
  let launchTap = null;
  let staged = stageChanges(write);

  function wakeUp(action) {
    if (!fake.isOn) return;
    const { notifications, channels = true, exactAlarms = true } = phoneSettings.checks;
    const phone = {
      now: clock.now(),
      zone: clock.zone(),
      bootedAt,
      appOpen: lifecycle.isInForeground(),
      canNotify: notifications && channels,
      canShowAlarms: notifications && channels,
      canRing: exactAlarms,
    };
    const result = wake(mirror, journal, phone, action);
    const recordedSomething = result.journal.lastSeq > journal.lastSeq;
    ({ journal, nextWakeAt } = result);
    post(result.notices.map(asShown));
    ring(result.ringing.map(asShown));
    if (recordedSomething) fired.notify();
  }

  function post(notices) {
    for (const notice of notices) {
      fake.tray.set(notice.id, notice);
      fake.deliveries.push({ ...notice, as: 'notification', at: clock.now() });
    }
  }

  function ring(queue) {
    const alreadyRinging = new Set(fake.ringing.map(({ id }) => id));
    for (const alarm of queue.filter(({ id }) => !alreadyRinging.has(id))) {
      fake.deliveries.push({ ...alarm, as: 'alarm', at: clock.now() });
    }
    fake.ringing = queue;
  }

  async function write(changes) {
    if (failing) throw new Error('The scheduler is unreachable');
    fake.writes += 1;
    mirror = applyChanges(mirror, journal, changes, clock.now());
    wakeUp();
  }

  const fake = {
    schedule: (alert) => staged.schedule(alert),
    cancel: (id) => staged.cancel(id),
    cancelAll: () => staged.cancelAll(),
    commit: (details) => staged.commit(details),
    hasOwnAlarmScreen: false,
    capacity: async () => capacity,
    pendingIds: async () => pendingIdsOf(mirror, journal),
    readOutcomes: async () => outcomesOf(mirror, journal),
    catchUp: async () => wakeUp({ type: 'open' }),
    dismiss: async (id) => wakeUp({ type: 'dismiss', id }),
    snooze: async (id) => wakeUp({ type: 'snooze', id }),
    onFired: fired.add,
    onOpened(listener) {
      if (launchTap) listener(launchTap);
      launchTap = null;
      return opened.add(listener);
    },

    // What the phone shows.
    isOn: true,
    tray: new Map(),
    ringing: [],
    deliveries: [],
    writes: 0,
    presentation: () => mirror.presentation,
    nextWakeAt: () => nextWakeAt,
    pending() {
      const ids = new Set(pendingIdsOf(mirror, journal));
      return mirror.alerts.filter(({ id }) => ids.has(id));
    },

    // What happens to the phone.
    advanceTo(time) {
      const end = toInstant(time);
      while (fake.isOn && nextWakeAt <= end) {
        clock.set(Math.max(nextWakeAt, clock.now()));
        wakeUp();
      }
      clock.set(end);
      if (fake.isOn) clock.tick();
    },
    setClock(time) {
      // A phone works out its boot time from its uptime, so that moves with the clock.
      bootedAt += toInstant(time) - clock.now();
      clock.set(time);
      wakeUp();
      clock.tick();
    },
    travelTo(zone) {
      clock.setZone(zone);
      wakeUp();
      clock.tick();
    },
    refuse: (refusing = true) => phoneSettings.set({ exactAlarms: !refusing }),
    throw(throwing = true) {
      failing = throwing;
    },
    powerOff() {
      fake.isOn = false;
      fake.ringing = [];
      fake.tray.clear();
      lifecycle.leave();
    },
    powerOn() {
      fake.isOn = true;
      bootedAt = clock.now();
      wakeUp();
    },
    /** Changes wait for their commit in the app's memory, so they die with it. */
    dropStaged() {
      staged = stageChanges(write);
    },
    loseAlerts() {
      mirror = { ...mirror, alerts: [] };
      wakeUp();
    },
    tap(id, action = 'open') {
      const tap = { eventId: fake.tray.get(id).eventId, action };
      fake.tray.delete(id);
      if (opened.isEmpty()) launchTap = tap;
      else opened.notify(tap);
    },
  };

  phoneSettings.onChange(() => wakeUp());
  return fake;
}
