import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { MINUTE } from '../domain/days';

export const clock = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone,

  /** Hermes keeps the time zone it started in, so only a reload makes Date follow a new one. */
  adoptZone: () => reloadAppAsync(),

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
