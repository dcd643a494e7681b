// Comparing and shortening what people type.

const ACCENTS = /[\u0300-\u036f]/g;

// Unicode does not split these into a plain letter and an accent.
const PLAIN_FORMS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The text without case or accents, for searching and matching. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT, (letter) => PLAIN_FORMS[letter])
    .trim();

/** Orders days, times and ids. Names need the language's collator instead. */
export function compareText(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const outer = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return outer.join('').toUpperCase();
}

/** NaN unless the text is only digits. Full-width digits, as CJK keyboards type them, count. */
export function wholeNumberIn(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
