// A file's events as import candidates.
import { nameKey } from '../../domain/contacts/people';
import { toStoredNumber } from '../../domain/phoneNumbers';

// A yearly date is the same one whether or not its first year is known.
const keyOf = (name, { type, recurrence, year, month, day, time }) =>
  [
    nameKey(name),
    type,
    recurrence,
    month,
    day,
    ...(recurrence === 'yearly' ? [] : [year, time]),
  ].join();

/** An event is `present` if the app, or an earlier row of the file, already has it. */
export function fileCandidates(fileEvents, currentEvents, regionCode) {
  const yearsByKey = new Map();
  function remember(name, event) {
    const key = keyOf(name, event);
    if (!yearsByKey.has(key)) yearsByKey.set(key, new Set());
    yearsByKey.get(key).add(event.year);
  }
  function isKnown(event) {
    const years = yearsByKey.get(keyOf(event.title, event));
    return years !== undefined && (event.year === null || years.has(null) || years.has(event.year));
  }

  for (const event of currentEvents) {
    remember(event.title, event);
    if (event.contactName) remember(event.contactName, event);
  }
  return fileEvents.map((event) => {
    const present = isKnown(event);
    remember(event.title, event);
    const contactPhone = event.contactPhone && toStoredNumber(event.contactPhone, regionCode);
    return { event: { ...event, contactPhone }, photoUri: null, present, excluded: false };
  });
}
