// iOS's contacts, through the current expo-contacts API, whose months run from 1 to 12.
import { Contact, ContactField } from 'expo-contacts';
import { writeDate } from '../domain/dateText';
import { MAX_YEAR, MIN_YEAR } from '../domain/limits';
import { readAccess, requestAccess, toContacts } from './contactsShared';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.THUMBNAIL,
  ContactField.BIRTHDAY,
  ContactField.NON_GREGORIAN_BIRTHDAY,
  ContactField.DATES,
];

// A missing year is null in a birthday, but the largest integer in other dates.
const toText = ({ year, month, day }) =>
  writeDate({ year: year >= MIN_YEAR && year <= MAX_YEAR ? year : null, month, day });

const toEntry = (details) => ({
  id: details.id,
  name: details.fullName || details.company,
  phones: details.phones,
  photoUri: details.thumbnail,
  dates: [
    { label: 'birthday', text: details.birthday && toText(details.birthday) },
    // Only the calendar's name, so it is listed as unreadable and never taken for a Gregorian day.
    { label: 'birthday', text: details.nonGregorianBirthday?.calendar },
    ...(details.dates ?? []).map(({ label, date }) => ({ label, text: toText(date) })),
  ],
});

export const contacts = {
  readAccess,
  requestAccess,

  /** With limited access, lets the owner choose further contacts. */
  async shareMore() {
    await Contact.presentAccessPicker();
  },

  async readAll() {
    const details = await Contact.getAllDetails(FIELDS);
    return toContacts(details.map(toEntry));
  },
};
