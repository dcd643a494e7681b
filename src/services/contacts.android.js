// Android's contacts. The current expo-contacts API fails the whole read on one odd date, and the
// legacy one misreads some, so this takes the legacy API's unparsed `rawDates`.
import { Fields, getContactsAsync } from 'expo-contacts/legacy';
import { readAccess, requestAccess, toContacts } from './contactsShared';

const FIELDS = [Fields.PhoneNumbers, Fields.Image, Fields.Dates];

// What the library makes of a missing first and last name.
const NO_NAME = 'null null';

const toEntry = ({ id, name, phoneNumbers, image, rawDates = [] }) => ({
  id,
  name: name === NO_NAME ? null : name,
  phones: phoneNumbers,
  photoUri: image?.uri,
  dates: rawDates.map(({ type, value }) => ({ label: type, text: value })),
});

export const contacts = {
  readAccess,
  requestAccess,

  /** Android shares all contacts or none, so there are never more to ask for. */
  shareMore: () => Promise.resolve(),

  async readAll() {
    const { data } = await getContactsAsync({ fields: FIELDS });
    return toContacts(data.map(toEntry));
  },
};
