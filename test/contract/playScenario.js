// Plays a scenario file on the JavaScript fake. ContractTest.kt does the same on the Kotlin core.
import { createFakeAlertScheduler } from '../fakes/alertScheduler';
import { createFakeClock } from '../fakes/clock';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakePhoneSettings } from '../fakes/phoneSettings';
import emptyCommit from './emptyCommit.json';

/** A scenario's commit names only the fields that differ from emptyCommit.json. */
export function commitTo(scheduler, changes) {
  const { cancelAll, cancel, schedule, ...shared } = { ...emptyCommit, ...changes };
  if (cancelAll) scheduler.cancelAll();
  cancel.forEach((id) => scheduler.cancel(id));
  schedule.forEach((alert) => scheduler.schedule(alert));
  return scheduler.commit(shared);
}

export async function playScenario({ zone, startAt, steps }) {
  setTimeZone(zone);
  const clock = createFakeClock(startAt);
  const lifecycle = createFakeLifecycle();
  const phoneSettings = createFakePhoneSettings();
  const phone = createFakeAlertScheduler({ clock, lifecycle, phoneSettings });
  lifecycle.leave();

  function openApp() {
    lifecycle.enter();
    return phone.catchUp();
  }

  const perform = {
    commit: (changes) => commitTo(phone, changes),
    advanceTo: phone.advanceTo,
    setClock: phone.setClock,
    travelTo: phone.travelTo,
    power: (state) => (state === 'on' ? phone.powerOn() : phone.powerOff()),
    app: (state) => (state === 'open' ? openApp() : lifecycle.leave()),
    notifications: (notifications) => phoneSettings.set({ notifications }),
    exactAlarms: (exactAlarms) => phoneSettings.set({ exactAlarms }),
    dismiss: phone.dismiss,
    snooze: phone.snooze,
  };
  for (const [name, value] of steps.flatMap(Object.entries)) await perform[name](value);
  return phone;
}
