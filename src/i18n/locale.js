// Joins the chosen language with the phone's region.
import { LANGUAGES } from '../domain/settingsSchema';

export function resolveLocale(chosenLanguage, { languages, region, uses24Hours, firstWeekday }) {
  const language = chosenLanguage ?? languages.find((code) => LANGUAGES.includes(code)) ?? 'en';
  const tag = region ? `${language}-${region}` : language;
  return { language, tag, region, uses24Hours, firstWeekday };
}
