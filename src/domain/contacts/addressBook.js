// The phone's contacts as people. Someone saved in two accounts has two cards, but is one person.
import { datesOf, dayKey, isSameDay, withoutRepeats, yearsDiffer } from './contactDates';
import { isMobile, nameKey, numberKey } from './people';

export const birthdaysOf = (person) => person.dates.filter(({ type }) => type === 'birthday');

function toPerson(contact, today) {
  const { dates, unreadable } = datesOf(contact, today);
  return {
    cards: [{ id: contact.id, name: contact.name, photoUri: contact.photoUri, dates }],
    name: contact.name,
    nameKey: nameKey(contact.name),
    phones: contact.phones,
    numberKeys: contact.phones.map(({ number }) => numberKey(number)),
    photoUri: contact.photoUri,
    dates,
    hasUnreadableDate: unreadable.length > 0,
  };
}

function absorb(person, copy) {
  const newPhones = copy.phones.filter((it) => !person.numberKeys.includes(numberKey(it.number)));
  person.cards.push(...copy.cards);
  person.phones = [...person.phones, ...newPhones];
  person.numberKeys = person.phones.map(({ number }) => numberKey(number));
  person.photoUri ??= copy.photoUri;
  person.dates = withoutRepeats([...person.dates, ...copy.dates]);
  person.hasUnreadableDate ||= copy.hasUnreadableDate;
}

const hasAllNumbersOf = (a, b) => b.numberKeys.every((key) => a.numberKeys.includes(key));

/** For two cards with one name, which a parent and a child on one landline can also have. */
function areOnePerson(a, b) {
  const shared = a.phones.filter(({ number }) => b.numberKeys.includes(numberKey(number)));
  const numbersAgree = hasAllNumbersOf(a, b) || hasAllNumbersOf(b, a);
  const [bornA] = birthdaysOf(a);
  const [bornB] = birthdaysOf(b);
  if (!bornA || !bornB) return numbersAgree;
  if (yearsDiffer(bornA, bornB)) return false;
  // The day may have been corrected on one card only.
  if (!isSameDay(bornA, bornB)) return numbersAgree && shared.some(isMobile);
  return numbersAgree || shared.length > 0 || (bornA.year !== null && bornB.year !== null);
}

export function peopleIn(contacts, today) {
  const people = [];
  const byKey = new Map();
  for (const contact of contacts) {
    const person = toPerson(contact, today);
    if (person.nameKey === '') continue;
    const details = [...person.numberKeys, ...person.dates.map(dayKey)];
    const keys = details.map((detail) => `${person.nameKey}|${detail}`);
    const known = keys.map((key) => byKey.get(key)).find((it) => it && areOnePerson(it, person));
    if (known) absorb(known, person);
    else people.push(person);
    for (const key of keys) byKey.set(key, known ?? person);
  }
  return people;
}
