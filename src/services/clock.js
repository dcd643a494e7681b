import { getCalendars } from 'expo-localization';
import { MINUTE } from '../domain/days';

export const clock = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone,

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
