import { LANGUAGES } from '../../src/domain/settingsSchema';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language) => new Map(flatten(require(`../../src/i18n/locales/${language}.json`)));
const placeholdersIn = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();

const english = textsOf('en');
const inEnglish = (key) => english.get(key.replace(PLURAL_ENDING, '_other'));

describe.each(LANGUAGES)('language %s', (language) => {
  test('has every key, with each plural form that it needs and nothing else', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...english.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`)),
    );

    expect([...textsOf(language).keys()].sort()).toEqual([...new Set(needed)].sort());
  });

  test('has the same placeholders as English', () => {
    const differing = [...textsOf(language)].filter(
      ([key, text]) => placeholdersIn(text) !== placeholdersIn(inEnglish(key)),
    );

    expect(differing).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...textsOf(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGES.filter((code) => code !== 'en'))(
  'language %s has no English sentence left',
  (language) => {
    const isSentence = (text) =>
      (text.replace(/{{.*?}}/g, '').match(/[a-z]{2,}/gi) ?? []).length > 2;

    expect(
      [...textsOf(language)].filter(([key, text]) => isSentence(text) && text === inEnglish(key)),
    ).toEqual([]);
  },
);
