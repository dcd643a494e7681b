// Wall-clock times as 'YYYY-MM-DDTHH:mm', and their instants (epoch ms) in the phone's zone.
import { dayParts, MINUTE, toDay, twoDigits } from './days';

export const toWallTime = (day, time) => `${day}T${time}`;
export const dayOf = (wallTime) => wallTime.slice(0, 10);
export const timeOf = (wallTime) => wallTime.slice(11);

export const toTime = (hours, minutes) => `${twoDigits(hours)}:${twoDigits(minutes)}`;

export const timeParts = (time) => ({
  hours: Number(time.slice(0, 2)),
  minutes: Number(time.slice(3, 5)),
});

/** Date reads a skipped 02:30 as 03:30 and a repeated 02:30 as the first, which is our rule. */
export function instantOf(wallTime) {
  const { year, month, day } = dayParts(wallTime);
  const { hours, minutes } = timeParts(timeOf(wallTime));
  return new Date(year, month - 1, day, hours, minutes).getTime();
}

export function wallTimeAt(instant) {
  const date = new Date(instant);
  const day = toDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return toWallTime(day, toTime(date.getHours(), date.getMinutes()));
}

/** The latest time the clock has shown. While an hour repeats, that is the end of the hour. */
export function wallTimeReached(instant) {
  let reached = instant;
  while (instantOf(wallTimeAt(reached + MINUTE)) <= instant) reached += MINUTE;
  return wallTimeAt(reached);
}

/** A test of whether a wall time has come by `instant`, cheap for the many that are far off. */
export function hasComeBy(instant) {
  const reached = wallTimeReached(instant);
  return (wallTime) => wallTime <= reached && instantOf(wallTime) <= instant;
}
