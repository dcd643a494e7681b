import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 1;

export const phoneLocale = {
  read() {
    const locales = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languages: locales.map((locale) => locale.languageCode),
      region: locales[0].regionCode,
      uses24Hours: uses24hourClock ?? true,
      // Expo counts Sunday as 1, and Date as 0.
      firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
    };
  },
};
