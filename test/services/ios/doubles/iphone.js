// An iPhone that runs the real scheduler. Closing the app ends its process, so only what was saved
// or handed to iOS survives.
import { createIosScheduler } from '../../../../src/services/ios/scheduler';
import { createFakeClock, toInstant } from '../../../fakes/clock';
import { createEngineDouble } from './alertEngine';
import { createNotificationsDouble } from './expoNotifications';

const MOST_STEPS = 5000;

const finishPromises = () => new Promise((resolve) => setImmediate(resolve));

function createStorage() {
  const storage = {
    items: new Map(),
    failing: false,
    getItemAsync: async (key) => storage.items.get(key) ?? null,
    async setItemAsync(key, value) {
      if (storage.failing) throw new Error('The disk is full');
      storage.items.set(key, value);
    },
  };
  return storage;
}

/** `alarmAccess` is 'unavailable' before iOS 26. */
export function createIphone({ now = '2027-01-07T08:00', alarmAccess = 'granted' } = {}) {
  const clock = createFakeClock(now);
  const timers = new Set();
  let onScreen = false;
  const lifecycle = { isInForeground: () => onScreen };
  const notifications = createNotificationsDouble({ clock, lifecycle });
  const alarmKit = createEngineDouble({ clock, access: alarmAccess });
  const storage = createStorage();

  function startTimer(callback, delay) {
    const timer = { callback, at: clock.now() + delay };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function runDueTimers() {
    for (const timer of [...timers].filter(({ at }) => at <= clock.now())) {
      timers.delete(timer);
      timer.callback();
    }
  }

  const nextEventAt = () =>
    Math.min(notifications.nextDueAt(), alarmKit.nextDueAt(), ...[...timers].map(({ at }) => at));

  const phone = {
    clock,
    notifications,
    alarmKit,
    storage,
    scheduler: null,
    reloads: 0,

    launch({ inForeground }) {
      onScreen = inForeground;
      phone.scheduler ??= createIosScheduler({
        notifications: notifications.library,
        engine: alarmKit.module,
        storage,
        clock,
        lifecycle,
        startTimer,
        async reloadApp() {
          phone.reloads += 1;
        },
      });
    },
    async openApp() {
      phone.launch({ inForeground: true });
      await phone.scheduler.catchUp();
      await phone.wait(0);
    },
    async runInBackground() {
      phone.launch({ inForeground: false });
      await phone.scheduler.catchUp();
      await phone.wait(0);
      phone.closeApp();
    },
    closeApp() {
      onScreen = false;
      phone.scheduler = null;
      timers.clear();
      notifications.forgetApp();
      alarmKit.forgetApp();
    },

    wait: (duration) => phone.waitUntil(clock.now() + duration),
    async waitUntil(time) {
      const end = toInstant(time);
      await finishPromises();
      for (let step = 0; nextEventAt() <= end; step += 1) {
        if (step > MOST_STEPS) throw new Error('The scheduler never comes to rest');
        clock.set(Math.max(nextEventAt(), clock.now()));
        // The app's timer goes first, as the harder order: iOS has yet to deliver what is due.
        runDueTimers();
        await finishPromises();
        alarmKit.fireDue();
        await notifications.fireDue();
        await finishPromises();
      }
      clock.set(end);
    },

    // Both take the worst case: iOS silently drops whatever it could not deliver on time.
    switchOffUntil(time) {
      phone.closeApp();
      clock.set(time);
      alarmKit.bootedAt = clock.now();
      notifications.dropDue();
      alarmKit.dropDue();
    },
    travelTo(zone) {
      clock.setZone(zone);
      notifications.dropDue();
    },
  };
  return phone;
}
