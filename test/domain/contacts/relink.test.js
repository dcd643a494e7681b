import {
  ana,
  anniversary,
  ben,
  birthday,
  landline,
  mobile,
  newEvents,
  relink,
  twins,
  typedIn,
} from './samples';

const [imported] = newEvents([ana]);
const corrected = { ...ana, dates: [birthday('1990-05-15')] };
const follow = (contacts, event = imported, options) => relink(contacts, [event], options)[0].event;

describe('following a contact', () => {
  test('an event that is up to date is returned as it is, with the photo', () => {
    const [{ event, photoUri }] = relink([ana, ben], [imported]);
    expect(event).toBe(imported);
    expect(photoUri).toBe(ana.photoUri);
  });

  test('a contact corrected from 14 to 15 May moves the event', () => {
    expect(follow([corrected])).toEqual({ ...imported, day: 15, importedDate: '1990-05-15' });
  });

  test('a correction on the linked card wins over an old copy of it', () => {
    expect(follow([{ ...ana, id: '9' }, corrected])).toMatchObject({ contactId: '1', day: 15 });
  });

  test('dates stay when they are not followed', () => {
    expect(follow([corrected], imported, { followDates: false })).toBe(imported);
  });

  test.each([
    ['changed', { day: 20 }],
    ['typed in', { importedDate: null }],
  ])('a date that the owner %s stays', (_, edit) => {
    const event = { ...imported, ...edit };
    expect(follow([corrected], event)).toBe(event);
  });

  test('an event that needs its year does not lose it', () => {
    const event = { ...imported, recurrence: 'monthly' };
    expect(follow([{ ...ana, dates: [birthday('--05-14')] }], event)).toBe(event);
  });

  test('of two anniversaries, only the corrected one moves', () => {
    const withDates = (...texts) => [{ ...ana, dates: texts.map(anniversary) }];
    const found = relink(
      withDates('--06-01', '--07-03'),
      newEvents(withDates('--06-01', '--07-02')),
    );
    expect(found.map(({ event }) => event.importedDate)).toEqual(['--06-01', '--07-03']);
  });

  test('a new name becomes the title', () => {
    expect(follow([{ ...ana, name: 'Ana Costa' }])).toMatchObject({
      title: 'Ana Costa',
      contactName: 'Ana Costa',
    });
  });

  test("the owner's title outlasts a new name", () => {
    expect(follow([{ ...ana, name: 'Ana Costa' }], { ...imported, title: 'Mum' }).title).toBe(
      'Mum',
    );
  });

  test('the chosen number stays while the contact has it', () => {
    const event = { ...imported, contactPhone: '+442079460000' };
    expect(follow([{ ...ana, phones: [...ana.phones, landline] }], event)).toBe(event);
  });

  test.each([
    ['07700 900999', '+447700900999'],
    ['07800 900123', '+447800900123'],
  ])('a number corrected to %s is followed', (number, stored) => {
    expect(follow([{ ...ana, phones: [mobile(number)] }]).contactPhone).toBe(stored);
  });

  test('a number taken off the contact is dropped', () => {
    expect(follow([{ ...ana, phones: [] }]).contactPhone).toBeNull();
  });

  test("a number keeps its country when the phone's region changes", () => {
    expect(follow([ana], imported, { regionCode: 'DE' })).toBe(imported);
  });
});

describe("when Ana's stored id now belongs to Ben", () => {
  const benWithHerId = { ...ben, id: ana.id };

  test.each([
    ['name and number', {}],
    ['number', { name: 'Mum' }],
    ['name', { phones: [mobile('07700 900999')] }],
  ])('she is found again by %s', (_, change) => {
    expect(follow([benWithHerId, { ...ana, id: '9', ...change }]).contactId).toBe('9');
  });

  test.each([
    ['nothing', {}],
    ['her birthday', { dates: ana.dates }],
    ['her landline', { phones: [landline], dates: [] }],
  ])('Ben, who shares %s, is never linked in her place', (_, shared) => {
    const events = newEvents([{ ...ana, phones: [landline] }]);
    expect(relink([{ ...benWithHerId, ...shared }], events)).toEqual([]);
  });

  test('her other events follow her birthday', () => {
    const nameDay = { ...imported, type: 'name_day', month: 7, importedDate: null };
    const contacts = [benWithHerId, { ...ana, id: '9', phones: [mobile('07700 900999')] }];
    expect(relink(contacts, [nameDay, imported]).map(({ event }) => event.contactId)).toEqual([
      '9',
      '9',
    ]);
  });
});

describe('when the contact is deleted', () => {
  test('the event is left alone', () => {
    expect(relink([ben], [imported])).toEqual([]);
  });

  test.each([
    ['her twin on the same landline', twins[0], twins[1]],
    ['her twin on the same mobile', ana, { ...twins[1], phones: ana.phones }],
    ['a parent whose mobile she was saved with', ana, { ...ana, id: '9', name: 'Mum', dates: [] }],
    ['a namesake', ana, { ...ben, name: ana.name, dates: [] }],
    [
      'a parent with her name and landline',
      twins[0],
      { ...twins[0], id: '9', dates: [birthday('1960-03-04')] },
    ],
  ])('%s does not take her place', (_, deleted, other) => {
    expect(relink([other], newEvents([deleted]))).toEqual([]);
  });
});

describe('an event from a file', () => {
  test.each([
    ['name', { contactName: 'silva, ana' }],
    ['number', { contactPhone: '+44 7700 900123' }],
  ])('is linked by a %s that only one person has, and keeps its title', (_, fields) => {
    expect(follow([ana, ben], typedIn({ title: 'Party', ...fields }))).toMatchObject({
      contactId: '1',
      contactName: 'Ana Silva',
      title: 'Party',
    });
  });

  test('is not linked when two people fit', () => {
    expect(relink(twins, [typedIn({ contactPhone: landline.number })])).toEqual([]);
  });

  test('is not linked by a number that only ends the same', () => {
    expect(relink([ana], [typedIn({ contactPhone: '+491510900123' })])).toEqual([]);
  });

  test('keeps a number that the contact does not have', () => {
    expect(
      relink([ana], [typedIn({ contactName: ana.name, contactPhone: '+447700900999' })]),
    ).toEqual([]);
  });
});

test('an event with no contact is never linked by its title', () => {
  expect(relink([ana], [typedIn({ title: ana.name })])).toEqual([]);
});
