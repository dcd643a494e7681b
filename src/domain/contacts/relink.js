// Brings linked events up to date with the phone's contacts, keeping what the owner has edited.
import { writeDate } from '../dateText';
import { toStoredNumber } from '../phoneNumbers';
import { peopleIn } from './addressBook';
import { cluesOfEvent, hasNumber } from './clues';
import { matchPeople } from './matching';
import { isFullFormOf, numberKey, preferredPhone, titleFor } from './people';

function currentNumber(chosen, phones, regionCode) {
  // Not parsed again, which would give it another country code once the phone's region changes.
  if (chosen && phones.some(({ number }) => isFullFormOf(chosen, number))) return chosen;
  const rewritten = phones.find(({ number }) => numberKey(number) === numberKey(chosen ?? ''));
  const phone = rewritten ?? preferredPhone(phones);
  return phone ? toStoredNumber(phone.number, regionCode) : null;
}

function currentTitle({ title, contactName, importedDate, source }, name) {
  const isImported = Boolean(importedDate) || source === 'import';
  return isImported && title === titleFor(contactName ?? '') ? titleFor(name) : title;
}

function correctedDate(event, date) {
  if (date === null || !event.importedDate) return {};
  const importedDate = writeDate(date);
  const isOwnersDate = ![event.importedDate, importedDate].includes(writeDate(event));
  const lacksNeededYear = date.year === null && event.recurrence !== 'yearly';
  if (isOwnersDate || lacksNeededYear) return {};
  return { year: date.year, month: date.month, day: date.day, importedDate };
}

function withChanges(event, changes) {
  const differs = Object.keys(changes).some((field) => changes[field] !== event[field]);
  return differs ? { ...event, ...changes } : event;
}

/** `{ event, photoUri }` for each event whose person was found. An unchanged event is not copied. */
export function relinkEvents({ contacts, events, regionCode, today, followDates }) {
  const allClues = events.map(cluesOfEvent);
  return matchPeople(peopleIn(contacts, today), allClues).flatMap((match, position) => {
    if (match === null) return [];
    const { person, card, date } = match;
    const event = events[position];
    // A number from a file was never the contact's, so linking must not replace it.
    const hasOwnNumber = !event.contactId && event.contactPhone;
    if (hasOwnNumber && !hasNumber(person, allClues[position])) return [];

    const changes = {
      contactId: card.id,
      contactName: card.name,
      contactPhone: currentNumber(event.contactPhone, person.phones, regionCode),
      title: currentTitle(event, card.name),
      ...(followDates ? correctedDate(event, date) : {}),
    };
    return { event: withChanges(event, changes), photoUri: card.photoUri ?? person.photoUri };
  });
}
