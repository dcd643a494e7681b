// The tests' fake phone with a running clock, real SQLite, real sound and the browser's files.
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '../src/database/createDatabase';
import { createListeners } from '../src/domain/listeners';
import { dayOf, wallTimeAt } from '../src/domain/wallTime';
import { completeEvent, storeEvents } from '../src/features/events';
import { phoneLocale } from '../src/services/phoneLocale';
import { tones } from '../src/services/tones';
import { createStore } from '../src/store/createStore';
import { createFakePhone } from '../test/fakes/phone';
import { HEALTHY_ANDROID } from '../test/fakes/phoneSettings';
import { browserFiles } from './browserFiles';
import { sampleContacts, sampleEvents } from './samples';

const SECOND = 1000;
const NEW_INSTALL = { checks: { ...HEALTHY_ANDROID, notifications: false, hibernation: false } };

export function createPreviewPhone(now) {
  const fakes = createFakePhone({ now, health: NEW_INSTALL });
  const { alertScheduler, clock, contacts, lifecycle } = fakes;
  const today = () => dayOf(wallTimeAt(clock.now()));
  const screenChanges = createListeners();
  const services = {
    ...fakes,
    database: createDatabase(openDatabaseAsync),
    files: browserFiles,
    phoneLocale,
    reportError: console.error,
    tones,
  };

  function show(screen) {
    phone.screen = screen;
    screenChanges.notify();
  }

  const phone = {
    services,
    // The store exists only while the app runs.
    screen: { isOn: true, store: createStore(services) },
    onScreenChange: screenChanges.add,

    openApp() {
      lifecycle.enter();
      show({ isOn: true, store: phone.screen.store ?? createStore(services) });
    },
    closeApp() {
      lifecycle.leave();
      show({ isOn: true, store: null });
    },
    powerOff() {
      alertScheduler.powerOff();
      show({ isOn: false, store: null });
    },
    powerOn() {
      alertScheduler.powerOn();
      show({ isOn: true, store: null });
    },
    advanceTo(time) {
      alertScheduler.advanceTo(time);
      // The app's Alarm screen stands in for the one that a phone shows over its lock screen.
      if (alertScheduler.ringing.length > 0 && !phone.screen.store) phone.openApp();
    },
    /** Changes a system setting as an owner would: away from the app, and then back to it. */
    inSystemSettings(change) {
      change(services);
      if (phone.screen.store) lifecycle.enter();
    },
    loadSamples() {
      const events = sampleEvents(today()).map((event) => completeEvent(event, clock.now()));
      return phone.screen.store.dispatch(storeEvents(events));
    },
  };

  contacts.people = sampleContacts(today());
  setInterval(() => phone.advanceTo(clock.now() + SECOND), SECOND);
  return phone;
}
