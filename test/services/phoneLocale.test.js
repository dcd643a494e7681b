import { phoneLocale } from '../../src/services/phoneLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'es', regionCode: 'US' },
    { languageCode: 'en', regionCode: 'US' },
  ],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test('a phone in the United States has 12 hours and weeks from Sunday', () => {
  expect(phoneLocale.read()).toEqual({
    languages: ['es', 'en'],
    region: 'US',
    uses24Hours: false,
    firstWeekday: 0,
  });
});
