// A file's events as import candidates.
import { yearsDiffer } from '../../domain/contacts/contactDates';
import { nameKey } from '../../domain/contacts/people';
import { DEFAULT_TIME } from '../../domain/eventSchema';
import { toStoredNumber } from '../../domain/phoneNumbers';

const keyOf = (name, { type, recurrence, month, day }) =>
  [nameKey(name), type, recurrence, month, day].join();

/** A file may lack the year or the time that the app knows. */
const agree = (inFile, inApp) =>
  !yearsDiffer(inFile, inApp) && (inFile.time === inApp.time || inFile.time === DEFAULT_TIME);

function indexByName(events) {
  const index = new Map();
  for (const event of events) {
    for (const name of [event.title, event.contactName].filter(Boolean)) {
      const key = keyOf(name, event);
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(event);
    }
  }
  return index;
}

/** An event is `present` if the app has it, or an earlier row of the file says just the same. */
export function fileCandidates(fileEvents, currentEvents, regionCode) {
  const inApp = indexByName(currentEvents);
  const earlierRows = new Set();

  return fileEvents.map((event) => {
    const key = keyOf(event.title, event);
    const contactPhone = event.contactPhone && toStoredNumber(event.contactPhone, regionCode);
    const row = JSON.stringify([
      key,
      event.year,
      event.time,
      contactPhone,
      event.notes,
      event.reminders,
    ]);
    const present =
      earlierRows.has(row) || (inApp.get(key) ?? []).some((known) => agree(event, known));
    earlierRows.add(row);
    return { event: { ...event, contactPhone }, photoUri: null, present, excluded: false };
  });
}
