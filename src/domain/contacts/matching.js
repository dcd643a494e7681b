// Finds the person behind an event or an exclusion. Contact ids change between phones and after
// a sync, so an id counts only together with something else.
import {
  hasDate,
  hasLongerOrShorterName,
  hasMobile,
  hasName,
  hasNumber,
  hasOtherBirthday,
  hasOtherNumbers,
  hasWholeNumber,
  isBornApart,
  isNamedLikeRelative,
  neitherHasNumber,
} from './clues';
import { dayKey, isSameDay, yearsDiffer } from './contactDates';

function isRenamedUnderSameId(person, clues) {
  if (hasDate(person, clues)) return hasNumber(person, clues) || neitherHasNumber(person, clues);
  if (!hasNumber(person, clues) || isBornApart(person, clues)) return false;
  return hasMobile(person, clues) || hasLongerOrShorterName(person, clues);
}

function isRenamedUnderNewId(person, clues) {
  if (!hasWholeNumber(person, clues) || hasOtherBirthday(person, clues)) return false;
  // A child is often saved with a parent's mobile.
  if (clues.isImported && !hasDate(person, clues)) return false;
  if (hasLongerOrShorterName(person, clues)) return true;
  return hasMobile(person, clues) && !isNamedLikeRelative(person, clues);
}

// Surest first. A rule applies when exactly one person has everything in `by`, and passes `when`.
const RULES = [
  { by: ['name', 'number', 'day'], when: () => true },
  {
    by: ['id'],
    when: (person, clues) =>
      hasName(person, clues) && (hasNumber(person, clues) || hasDate(person, clues)),
  },
  { by: ['name', 'number'], when: (person, clues) => !isBornApart(person, clues) },
  { by: ['name', 'day'], when: hasDate },
  { by: ['id'], when: hasName },
  { by: ['id'], when: isRenamedUnderSameId },
  {
    by: ['name'],
    when: (person, clues) => !hasOtherNumbers(person, clues) && !hasOtherBirthday(person, clues),
  },
  { by: ['number'], when: isRenamedUnderNewId },
];

const DETAILS = {
  id: { ofPerson: ({ cards }) => cards.map(({ id }) => id), ofClues: ({ id }) => id },
  name: { ofPerson: ({ nameKey }) => [nameKey], ofClues: ({ nameKey }) => nameKey },
  number: { ofPerson: ({ numberKeys }) => numberKeys, ofClues: ({ numberKey }) => numberKey },
  day: { ofPerson: ({ dates }) => dates.map(dayKey), ofClues: ({ date }) => date && dayKey(date) },
};

/** Every combination of the person's values for these details. */
const keysOf = (person, details) =>
  details
    .map((detail) => DETAILS[detail].ofPerson(person))
    .reduce((keys, values) => keys.flatMap((key) => values.map((value) => `${key}|${value}`)));

/** A key that several people have leads to null. */
function indexBy(people, details) {
  const index = new Map();
  for (const person of people) {
    for (const key of keysOf(person, details)) {
      index.set(key, index.has(key) && index.get(key) !== person ? null : person);
    }
  }
  return index;
}

function createPersonFinder(people) {
  // Built on first use, since the first rules settle nearly every event.
  const indexes = {};
  return function findPerson(clues) {
    if (clues.nameKey === '' && clues.numberKey === '') return null;
    for (const { by, when } of RULES) {
      const values = by.map((detail) => DETAILS[detail].ofClues(clues));
      if (!values.every(Boolean)) continue;
      const index = (indexes[by.join()] ??= indexBy(people, by));
      const person = index.get(values.join('|'));
      if (person && when(person, clues)) return person;
    }
    return null;
  };
}

/** A birthday that finds its person also speaks for the other events linked to that contact. */
function findPeople(people, allClues) {
  const found = allClues.map(createPersonFinder(people));
  const linkOf = (clues) => `${clues.id}|${clues.nameKey}|${clues.numberKey}`;
  const byLink = new Map();
  allClues.forEach((clues, position) => {
    if (clues.id && found[position]) byLink.set(linkOf(clues), found[position]);
  });
  return allClues.map((clues, position) => found[position] ?? byLink.get(linkOf(clues)) ?? null);
}

function unchangedDate(dates, clues) {
  if (clues.date === null) return null;
  const thatDay = dates.filter((date) => isSameDay(date, clues.date));
  // The owner may have given an imported event another type.
  const retyped = thatDay.find((date) => clues.isImported && !yearsDiffer(date, clues.date));
  return thatDay.find(({ type }) => type === clues.type) ?? retyped ?? null;
}

/** Where a person's cards disagree on a type of date, the linked card decides. */
function datesSeenFrom(card, person) {
  const isOnCard = (date) => card.dates.some((it) => it.type === date.type && isSameDay(it, date));
  const cardLacksType = (date) => card.dates.every(({ type }) => type !== date.type);
  return person.dates.filter((date) => isOnCard(date) || cardLacksType(date));
}

/**
 * For each of `allClues`, null or `{ person, card, date }`. `date` is the one of `person.dates`
 * that the clues stand for, perhaps corrected since, or null.
 */
export function matchPeople(people, allClues) {
  const matches = findPeople(people, allClues).map((person, position) => {
    if (person === null) return null;
    const clues = allClues[position];
    const card = person.cards.find(({ id }) => id === clues.id) ?? person.cards[0];
    // Nobody has two birthdays, but each card may hold an anniversary of its own.
    const dates = clues.type === 'birthday' ? datesSeenFrom(card, person) : person.dates;
    return { person, card, dates, type: clues.type, date: unchangedDate(dates, clues) };
  });
  const accountedFor = new Set(matches.map((match) => match?.date));

  return matches.map((match) => {
    if (match === null) return null;
    const { person, card, dates, type, date } = match;
    const isCorrection = (it) => it.type === type && !accountedFor.has(it);
    return { person, card, date: date ?? dates.find(isCorrection) ?? null };
  });
}
