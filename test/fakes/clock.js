// A clock that moves only when told to.
import { createListeners } from '../../src/domain/listeners';
import { instantOf } from '../../src/domain/wallTime';

/** Takes a wall time ('2027-01-07T09:00'), a Date or epoch milliseconds. */
export const toInstant = (time) => (typeof time === 'string' ? instantOf(time) : Number(time));

export function createFakeClock(startAt = '2027-01-07T08:00') {
  const ticks = createListeners();
  let now = toInstant(startAt);
  let zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    now: () => now,
    zone: () => zone,
    onTick: ticks.add,
    // Node and browsers follow a new zone by themselves.
    adoptZone: async () => {},
    holdZone: () => () => {},

    tick: ticks.notify,
    set(time) {
      now = toInstant(time);
    },
    /** Only under Jest, whose environment can change the zone that Date uses. */
    setZone(name) {
      setTimeZone(name);
      zone = name;
    },
  };
}
