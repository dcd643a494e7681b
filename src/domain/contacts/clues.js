// What an event or an exclusion remembers of its person, and how that compares with someone.
import { readDate } from '../dateText';
import { birthdaysOf } from './addressBook';
import { CONTACT_DATE_TYPES, isSameDay, yearsDiffer } from './contactDates';
import { isFullFormOf, isMobile, nameKey, numberKey, wordsOf } from './people';

const toClues = ({ id, name, phone, type, date, isImported }) => ({
  id,
  name: name ?? '',
  nameKey: nameKey(name ?? ''),
  phone: phone ?? '',
  numberKey: numberKey(phone ?? ''),
  type,
  date,
  isImported,
});

/** The date as the contact had it, which the owner may since have changed on the event. */
export function contactDateOf({ importedDate, type, year, month, day }) {
  const imported = importedDate ? readDate(importedDate) : null;
  return imported ?? (CONTACT_DATE_TYPES.includes(type) ? { year, month, day } : null);
}

export const cluesOfEvent = (event) =>
  toClues({
    id: event.contactId,
    name: event.contactName,
    phone: event.contactPhone,
    type: event.type,
    date: contactDateOf(event),
    isImported: Boolean(event.importedDate),
  });

export const cluesOfExclusion = ({ type, name, phone, month, day }) =>
  toClues({ id: null, name, phone, type, date: { year: null, month, day }, isImported: true });

export const hasName = (person, clues) => person.nameKey === clues.nameKey;

export const hasNumber = (person, clues) => person.numberKeys.includes(clues.numberKey);

const phonesMatching = (person, { phone }) =>
  person.phones.filter(({ number }) => isFullFormOf(phone, number) || isFullFormOf(number, phone));

export const hasWholeNumber = (person, clues) => phonesMatching(person, clues).length > 0;

/** A landline belongs to a household or an office; a mobile, as a rule, to one person. */
export const hasMobile = (person, clues) => phonesMatching(person, clues).some(isMobile);

export const hasOtherNumbers = (person, clues) =>
  clues.phone !== '' && person.phones.length > 0 && !hasNumber(person, clues);

export const neitherHasNumber = (person, clues) => clues.phone === '' && person.phones.length === 0;

const agree = (a, b) => isSameDay(a, b) && !yearsDiffer(a, b);

export const hasDate = (person, { date }) =>
  date !== null && person.dates.some((it) => agree(it, date));

function everyBirthday(person, clues, test) {
  const birthdays = birthdaysOf(person);
  return clues.type === 'birthday' && birthdays.length > 0 && birthdays.every(test);
}

export const hasOtherBirthday = (person, clues) =>
  everyBirthday(person, clues, (born) => !agree(born, clues.date));

/** Another day in another year is more than a correction. */
export const isBornApart = (person, clues) =>
  everyBirthday(person, clues, (it) => !isSameDay(it, clues.date) && yearsDiffer(it, clues.date));

export const oneContainsOther = (a, b) =>
  a.every((word) => b.includes(word)) || b.every((word) => a.includes(word));

/** "Ana" and "Ana Silva". */
export const hasLongerOrShorterName = (person, clues) =>
  oneContainsOther(wordsOf(person.name), wordsOf(clues.name));

/** "Ana Silva" and "Bea Silva". */
export function isNamedLikeRelative(person, clues) {
  const [theirs, remembered] = [wordsOf(person.name), wordsOf(clues.name)];
  return theirs.at(-1) === remembered.at(-1) && !oneContainsOther(theirs, remembered);
}
