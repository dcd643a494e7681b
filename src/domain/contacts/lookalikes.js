// Recognises a contact's date in an event that is linked to nobody, such as "Ana's birthday" on
// Ana Silva's day. That is enough not to import it again, though not enough to link and dial her.
import { hasMobile, hasOtherNumbers, isNamedLikeRelative, oneContainsOther } from './clues';
import { dayKey } from './contactDates';
import { wordsOf } from './people';

// Takes off the possessive of "Ana's" and "Annas". Names lose it too, so they still compare.
const stemsOf = (text) =>
  wordsOf(text)
    .map((word) => word.replace(/s$/, ''))
    .filter(Boolean);

// What surrounds a name in a title, in the app's languages.
const OCCASION_WORDS = new Set(
  stemsOf(`birthday bday anniversary wedding of geburtstag jahrestag hochzeitstag von
    cumpleaños cumple aniversario boda anniversaire mariage casamento de d da do
    compleanno anniversario di urodziny rocznica ślubu день рождения др годовщина свадьбы
    जन्मदिन सालगिरह का की 🎂 🎉`),
);
const UNSPACED_OCCASION = /(さん)?の?(お?誕生日|(結婚)?記念日)|的?(生日|(结婚|周年)?纪念日)/g;

function nameWordsIn(text) {
  const stems = stemsOf(text.replace(UNSPACED_OCCASION, ' '));
  return stems.filter((stem) => !OCCASION_WORDS.has(stem));
}

// "Ana Silva" and "Anna Silva" may be twins. With no id to settle it, one mobile means one person.
const mayBeRenamed = (person, clues) =>
  !isNamedLikeRelative(person, clues) || (clues.id === null && hasMobile(person, clues));

function indexByDayAndDetail(people) {
  const index = new Map();
  for (const person of people.filter(({ dates }) => dates.length > 0)) {
    const words = nameWordsIn(person.name);
    for (const date of person.dates) {
      const entry = { person, date, words };
      for (const detail of [...words, ...person.numberKeys]) {
        const key = `${dayKey(date)}|${detail}`;
        if (!index.has(key)) index.set(key, []);
        index.get(key).push(entry);
      }
    }
  }
  return index;
}

/** Returns `findLookalikes(clues)`, which lists each `{ person, date }` that the clues resemble. */
export function createLookalikeFinder(people) {
  let index;
  return function findLookalikes(clues) {
    if (clues.date === null) return [];
    index ??= indexByDayAndDetail(people);
    const thatDayWith = (detail) =>
      (index.get(`${dayKey(clues.date)}|${detail}`) ?? []).filter(
        ({ date }) => clues.type === date.type || clues.type === 'other',
      );

    const words = nameWordsIn(clues.name);
    const named = [...new Set(words.flatMap(thatDayWith))].filter(
      (entry) => oneContainsOther(words, entry.words) && !hasOtherNumbers(entry.person, clues),
    );
    if (named.length === 1) return named;
    // "Ana and Bea" means both twins, but "Silva" does not say which.
    if (named.length > 1) return named.filter((it) => it.words.every((one) => words.includes(one)));
    const reached = thatDayWith(clues.numberKey);
    return reached.length === 1 && mayBeRenamed(reached[0].person, clues) ? reached : [];
  };
}
