// The contacts' dates as events to import, and which of them the owner already has or refused.
import { writeDate } from '../dateText';
import { DEFAULT_TIME } from '../eventSchema';
import { toStoredNumber } from '../phoneNumbers';
import { birthdaysOf, peopleIn } from './addressBook';
import { cluesOfEvent, cluesOfExclusion, contactDateOf } from './clues';
import { CONTACT_DATE_TYPES } from './contactDates';
import { createLookalikeFinder } from './lookalikes';
import { matchPeople } from './matching';
import { isFullFormOf, preferredPhone, titleFor } from './people';

/** What to remember so that this event is not imported again; null if it never could be. */
export function exclusionFor(event) {
  if (!CONTACT_DATE_TYPES.includes(event.type)) return null;
  const { month, day } = contactDateOf(event);
  const name = event.contactName || event.title;
  return { type: event.type, name, phone: event.contactPhone, month, day };
}

/** Parsing is slow and auto-import runs at every start, so a number already stored is reused. */
function numberToStore(person, storedById, regionCode) {
  const phone = preferredPhone(person.phones);
  if (!phone) return null;
  const stored = storedById.get(person.cards[0].id);
  if (stored?.startsWith('+') && isFullFormOf(stored, phone.number)) return stored;
  return toStoredNumber(phone.number, regionCode);
}

function toEvent(person, date, contactPhone) {
  return {
    title: titleFor(person.name),
    ...date,
    time: DEFAULT_TIME,
    recurrence: 'yearly',
    contactId: person.cards[0].id,
    contactName: person.name,
    contactPhone,
    contactPhotoUri: null,
    notes: '',
    reminders: [],
    importedDate: writeDate(date),
  };
}

/** Accounts may disagree on a birthday. The first stands for them all. */
const offeredDate = ({ person, date }) =>
  date.type === 'birthday' ? birthdaysOf(person)[0] : date;

const toOfferedDates = (matches) => new Set(matches.filter(({ date }) => date).map(offeredDate));

function findPresentDates(people, events, findLookalikes) {
  const allClues = events.map(cluesOfEvent);
  const matches = matchPeople(people, allClues).flatMap((match, position) => {
    if (match) return match;
    const event = events[position];
    const clues = allClues[position];
    // A birthday from a calendar file may have come in with no type.
    const date = clues.date ?? (event.recurrence === 'yearly' ? event : null);
    return findLookalikes({ ...clues, name: clues.name || event.title, date });
  });
  return toOfferedDates(matches);
}

function findExcludedDates(people, exclusions, findLookalikes) {
  const numberless = people.filter(({ phones }) => phones.length === 0);
  const numberlessByName = new Map(numberless.map((person) => [person.nameKey, person]));

  // An exclusion has no id, so with no number either, only the name outlasts a corrected date.
  function findByName({ nameKey, phone, type }) {
    const person = phone === '' ? numberlessByName.get(nameKey) : undefined;
    return person ? [{ person, date: person.dates.find((date) => date.type === type) }] : [];
  }

  const allClues = exclusions.map(cluesOfExclusion);
  const matches = matchPeople(people, allClues).flatMap((match, position) => {
    if (match) return match;
    const lookalikes = findLookalikes(allClues[position]);
    return lookalikes.length > 0 ? lookalikes : findByName(allClues[position]);
  });
  return toOfferedDates(matches);
}

/** A candidate is `present` if it is already an event, and `excluded` if the owner refused it. */
export function findImportCandidates({ contacts, events, exclusions, regionCode, today }) {
  const people = peopleIn(contacts, today);
  const findLookalikes = createLookalikeFinder(people);
  const present = findPresentDates(people, events, findLookalikes);
  const excluded = findExcludedDates(people, exclusions, findLookalikes);
  const storedById = new Map(events.map((event) => [event.contactId, event.contactPhone]));

  const candidates = people.flatMap((person) =>
    person.dates
      .filter((date) => date === offeredDate({ person, date }))
      .map((date) => ({
        event: toEvent(person, date, numberToStore(person, storedById, regionCode)),
        photoUri: person.photoUri,
        present: present.has(date),
        excluded: excluded.has(date),
      })),
  );
  const skipped = people
    .filter((person) => person.hasUnreadableDate)
    .map((person) => ({ line: null, label: person.name, cause: 'badDate' }));
  return { candidates, skipped };
}
