// Everything needed to put things into words in one locale, for screens and alerts alike.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createFormats } from './formats';
import { TRANSLATIONS } from './resources';

function createWording(locale) {
  const i18n = createInstance({
    lng: locale.language,
    fallbackLng: false,
    resources: { [locale.language]: { translation: TRANSLATIONS[locale.language] } },
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  i18n.init();
  const compareNames = new Intl.Collator(locale.tag).compare;
  return { locale, i18n, t: i18n.t, format: createFormats(locale), compareNames };
}

const made = new Map();

/** Returns `{ locale, i18n, t, format, compareNames }`. */
export function wordingFor(locale) {
  const key = JSON.stringify(locale);
  if (!made.has(key)) made.set(key, createWording(locale));
  return made.get(key);
}
