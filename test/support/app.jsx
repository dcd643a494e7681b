// The whole App on a fake phone, and what an owner can do to either.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../App';
import { writeEvents } from '../../src/database/events';
import { updateSettings } from '../../src/database/settings';
import { completeEvent } from '../../src/features/events';
import { createStore } from '../../src/store/createStore';
import { createPhone, servicesOf, workDone } from './headlessApp';

const ANIMATIONS_END_WITHIN = 100;

let phones = [];

export function setTextScale(fontScale) {
  const size = { width: 400, height: 900, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setTextScale(1);
  phones = [];
});

// A test that expects an error takes it out of `phone.errors`.
afterEach(() => expect(phones.flatMap((phone) => phone.errors)).toEqual([]));

/** Does something, then lets the app finish all that follows from it. */
export async function happens(action) {
  await act(async () => {
    await action();
    await workDone();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATIONS_END_WITHIN);
    await workDone();
  });
}

export async function launch(phone, services = servicesOf(phone)) {
  phone.lifecycle.enter();
  render(<App services={services} store={createStore(services)} />);
  await happens(workDone);
}

export function quit(phone) {
  screen.unmount();
  phone.lifecycle.leave();
}

/** A phone on which onboarding is done and `events` are saved. The app is not running yet. */
export async function install({ events = [], settings, contactsAccess, ...options } = {}) {
  const phone = await createPhone(options);
  const now = phone.clock.now();
  await servicesOf(phone).database.transaction(async (sql) => {
    await updateSettings(sql, { onboarded: true, ...settings });
    await writeEvents(
      sql,
      events.map((event) => completeEvent(event, now)),
      now,
    );
  });
  phone.contacts.access = contactsAccess ?? phone.contacts.access;
  phones.push(phone);
  return phone;
}

export async function startApp(options) {
  const phone = await install(options);
  await launch(phone);
  return phone;
}

export async function relaunch(phone) {
  quit(phone);
  await launch(phone);
}

/** Leaves the phone switched on again at `time`, with the app not yet opened. */
export function powerOffUntil(phone, time) {
  quit(phone);
  phone.alertScheduler.powerOff();
  phone.alertScheduler.advanceTo(time);
  phone.alertScheduler.powerOn();
}

export const waitUntil = (phone, time) => happens(() => phone.alertScheduler.advanceTo(time));

export const tray = (phone) => [...phone.alertScheduler.tray.values()];

export const storedEvents = (phone) =>
  phone.sqlite.query('SELECT * FROM events WHERE NOT deleted ORDER BY title');

/** Presses the topmost control of that name. */
export const press = (name, role = 'button') =>
  happens(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

export const openTab = (name) => press(name, 'tab');

export const type = (label, text) =>
  happens(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const search = (placeholder, text) =>
  happens(() => fireEvent.changeText(screen.getByPlaceholderText(placeholder), text));

export async function choose(field, option) {
  await press(field);
  await press(option, 'radio');
}

export async function setTime(field, time) {
  await press(field);
  await press('Type the time');
  for (const [index, digits] of time.split(':').entries()) {
    // The picker's hour and minute fields have no labels, and are the last two on screen.
    await happens(() =>
      fireEvent.changeText(screen.getAllByDisplayValue(/^\d\d?$/).at(index - 2), digits),
    );
  }
  await press('OK');
}
