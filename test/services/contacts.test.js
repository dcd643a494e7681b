// The doubles answer in the shapes that expo-contacts' Kotlin and Swift build.
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { getContactsAsync } from 'expo-contacts/legacy';
import { datesOf } from '../../src/domain/contacts/contactDates';
import { contacts as android } from '../../src/services/contacts.android';
import { contacts as ios } from '../../src/services/contacts.ios';

jest.mock('expo-contacts', () => ({
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    PHONES: 'phones',
    THUMBNAIL: 'thumbnail',
    BIRTHDAY: 'birthday',
    NON_GREGORIAN_BIRTHDAY: 'nonGregorianBirthday',
    DATES: 'dates',
  },
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts/legacy', () => ({
  Fields: { PhoneNumbers: 'phoneNumbers', Image: 'image', Dates: 'dates' },
  getContactsAsync: jest.fn(),
}));

const only = (keys, record) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
const readDates = ([contact]) => datesOf(contact, '2027-01-07');

const JANUARY_AND_DECEMBER = [
  { type: 'birthday', year: 1990, month: 1, day: 31 },
  { type: 'anniversary', year: null, month: 12, day: 1 },
];

describe('on Android', () => {
  function read(details) {
    getContactsAsync.mockImplementation(async ({ fields }) => {
      const keys = ['id', 'name', ...fields.map((it) => (it === 'dates' ? 'rawDates' : it))];
      return { data: [only(keys, { id: '1', name: 'Ana Silva', ...details })] };
    });
    return android.readAll();
  }

  test('a contact with only a name has empty details', async () => {
    expect(await read({})).toEqual([
      { id: '1', name: 'Ana Silva', phones: [], photoUri: null, dates: [] },
    ]);
  });

  test('the thumbnail is the photo', async () => {
    const uri = 'content://com.android.contacts/contacts/1/photo';
    expect(await read({ image: { uri } })).toMatchObject([{ photoUri: uri }]);
  });

  test('January and December come through', async () => {
    const rawDates = [
      { type: 'birthday', value: '1990-01-31' },
      { type: 'anniversary', value: '--12-01' },
      { type: 'other', value: '2001-02-03' },
    ];
    expect(readDates(await read({ rawDates })).dates).toEqual(JANUARY_AND_DECEMBER);
  });

  test('an odd or empty date does not fail the read', async () => {
    const rawDates = ['soon', null, '19620304'].map((value) => ({ type: 'birthday', value }));
    expect(readDates(await read({ rawDates }))).toMatchObject({
      dates: [{ year: 1962 }],
      unreadable: ['soon'],
    });
  });

  test('mobiles come first, each number once in its fullest form', async () => {
    const phoneNumbers = [
      { label: 'home', number: '020 7946 0000' },
      { label: 'work' },
      { label: 'mobile', number: '07700 900123' },
      { label: 'other', number: '+447700900123' },
    ];
    const [{ phones }] = await read({ phoneNumbers });
    expect(phones).toEqual([{ label: 'mobile', number: '+447700900123' }, phoneNumbers[0]]);
  });

  test('a contact with no name goes by its number', async () => {
    const phoneNumbers = [{ label: 'mobile', number: '07700 900123' }];
    expect(await read({ name: 'null null', phoneNumbers })).toMatchObject([
      { name: '07700 900123' },
    ]);
  });

  test('a contact with no name and no number is left out', async () => {
    expect(await read({ name: ' ' })).toEqual([]);
  });
});

describe('on iOS', () => {
  const UNDEFINED_COMPONENT = 2 ** 63;
  const blank = {
    fullName: 'Ana Silva',
    company: '',
    phones: [],
    thumbnail: null,
    birthday: null,
    nonGregorianBirthday: null,
    dates: [],
  };

  function read(details) {
    Contact.getAllDetails.mockImplementation(async (fields) => [
      { id: 'A1', ...only(fields, { ...blank, ...details }) },
    ]);
    return ios.readAll();
  }

  test('a contact comes with its photo, and its iPhone number first', async () => {
    const home = { label: 'home', number: '020 7946 0000' };
    const iPhone = { label: 'iPhone', number: '07700 900123' };
    const thumbnail = 'file:///Caches/Contacts/A1-thumb.png';
    expect(await read({ phones: [home, iPhone], thumbnail })).toEqual([
      { id: 'A1', name: 'Ana Silva', phones: [iPhone, home], photoUri: thumbnail, dates: [] },
    ]);
  });

  test('a business goes by its company', async () => {
    expect(await read({ fullName: '', company: 'Bakery' })).toMatchObject([{ name: 'Bakery' }]);
  });

  test('January and December come through', async () => {
    const birthday = { year: 1990, month: 1, day: 31 };
    const date = { year: UNDEFINED_COMPONENT, month: 12, day: 1 };
    const found = await read({ birthday, dates: [{ label: 'anniversary', date }] });
    expect(readDates(found).dates).toEqual(JANUARY_AND_DECEMBER);
  });

  test('a date with no day is unreadable', async () => {
    const date = { year: 2015, month: 6, day: UNDEFINED_COMPONENT };
    const found = await read({ dates: [{ label: 'anniversary', date }] });
    expect(readDates(found)).toEqual({ dates: [], unreadable: [expect.any(String)] });
  });

  test('a birthday in another calendar is unreadable', async () => {
    const nonGregorianBirthday = { year: null, month: 8, day: 15, calendar: 'chinese' };
    expect(readDates(await read({ nonGregorianBirthday }))).toEqual({
      dates: [],
      unreadable: ['chinese'],
    });
  });

  test("sharing more contacts opens the system's picker", async () => {
    await ios.shareMore();
    expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 'granted'],
  [{ granted: true, canAskAgain: true, accessPrivileges: 'limited' }, 'limited', 'limited'],
  [{ granted: false, canAskAgain: true }, 'undetermined', 'denied'],
  [{ granted: false, canAskAgain: false }, 'denied', 'denied'],
])('the permission %j reads as %s, and as %s after asking', async (permission, read, asked) => {
  getPermissionsAsync.mockResolvedValue(permission);
  requestPermissionsAsync.mockResolvedValue(permission);
  for (const contacts of [android, ios]) {
    expect(await contacts.readAccess()).toBe(read);
    expect(await contacts.requestAccess()).toBe(asked);
  }
});
