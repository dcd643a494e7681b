import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { MINUTE } from '../domain/days';

let released = Promise.resolve();

export const clock = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone,

  /** Hermes keeps the time zone it started in, so only a reload makes Date follow a new one. */
  async adoptZone() {
    await released;
    await reloadAppAsync();
  },

  /** Puts that reload off until the function that it returns is called. */
  holdZone() {
    let release;
    const hold = new Promise((resolve) => {
      release = resolve;
    });
    released = released.then(() => hold);
    return release;
  },

  /** Calls back as each minute begins. */
  onTick(listener) {
    let timer;
    function waitForNextMinute() {
      timer = setTimeout(
        () => {
          waitForNextMinute();
          listener();
        },
        MINUTE - (Date.now() % MINUTE),
      );
    }
    waitForNextMinute();
    return () => clearTimeout(timer);
  },
};
