// Wall times and instants, from Intl's offsets. The app gets its own from Date's local time.

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

const formats = new Map();

function offsetAt(timeZone, instant) {
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }));
  }
  const offset = /GMT([+-])(\d\d):(\d\d)/.exec(formats.get(timeZone).format(instant));
  if (offset === null) return 0;
  const [, sign, hours, minutes] = offset;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}

export const wallTimeIn = (zone, instant) =>
  new Date(instant + offsetAt(zone, instant)).toISOString().slice(0, 16);

/** A skipped or a repeated time is read with the offset from before the clocks changed. */
export function instantIn(zone, wallTime) {
  const asUtc = Date.parse(`${wallTime}Z`);
  const byOldOffset = asUtc - offsetAt(zone, asUtc - DAY);
  const byNewOffset = asUtc - offsetAt(zone, asUtc + DAY);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const showsIt = (instant) => wallTimeIn(zone, instant) === wallTime;
  return [byOldOffset, byNewOffset].find(showsIt) ?? byOldOffset;
}
