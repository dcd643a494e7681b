import * as fc from 'fast-check';
import { exclusionFor } from '../../../src/domain/contacts/importCandidates';
import { eventSchema } from '../../../src/domain/eventSchema';
import {
  ana,
  anniversary,
  ben,
  birthday,
  landline,
  mobile,
  newEvents,
  preview,
  relink,
  twins,
  typedIn,
} from './samples';

const titles = (events) => events.map(({ title }) => title);

describe('candidates', () => {
  test('a birthday becomes a yearly event linked to its contact', () => {
    const event = {
      title: 'Ana Silva',
      type: 'birthday',
      year: 1990,
      month: 5,
      day: 14,
      time: '09:00',
      recurrence: 'yearly',
      contactId: '1',
      contactName: 'Ana Silva',
      contactPhone: '+447700900123',
      contactPhotoUri: null,
      notes: '',
      reminders: [],
      importedDate: '1990-05-14',
    };
    expect(preview([ana]).candidates).toEqual([
      { event, photoUri: ana.photoUri, present: false, excluded: false },
    ]);
  });

  test('a very long name gives a valid event', () => {
    const [event] = newEvents([{ ...ana, name: '🎈'.repeat(150) }]);
    expect(eventSchema.parse(event).title).toBe('🎈'.repeat(100));
  });

  test('a person has one birthday, but any number of anniversaries', () => {
    const dates = [
      birthday('--05-14'),
      birthday('--05-15'),
      anniversary('--06-01'),
      anniversary('--07-02'),
    ];
    expect(newEvents([{ ...ana, dates }]).map(({ day }) => day)).toEqual([14, 1, 2]);
  });

  test('an unreadable date is listed by name and stops nothing else', () => {
    expect(preview([{ ...ana, dates: [birthday('soon')] }, ben])).toMatchObject({
      candidates: [{ event: { title: 'Ben Okafor' } }],
      skipped: [{ line: null, label: 'Ana Silva', cause: 'badDate' }],
    });
  });

  test.each([
    ['the same name, date and number', { phones: [mobile('+44 7700 900123')] }],
    ['a copy with no number', { phones: [] }],
    ['a copy with no year', { dates: [birthday('--05-14')] }],
    ['a work card with the same date of birth', { phones: [landline] }],
  ])('%s under a second id gives one event', (_, copy) => {
    expect(newEvents([{ ...ana, id: '9', ...copy }, ana])).toMatchObject([
      { year: 1990, contactPhone: '+447700900123' },
    ]);
  });

  describe.each([
    ['twins on one landline', twins],
    ["twins on a parent's mobile", twins.map((twin) => ({ ...twin, phones: ana.phones }))],
    ['namesakes', [ana, { ...ben, name: ana.name }]],
    ['namesakes with no numbers', [ana, ben].map((it) => ({ ...it, name: 'Alex', phones: [] }))],
    ['housemates', [ana, ben].map((it) => ({ ...it, phones: [landline] }))],
    [
      'a parent and child with one name and landline',
      [ana, ben].map((it) => ({ ...it, name: 'Jo Silva', phones: [landline] })),
    ],
  ])('%s', (_, pair) => {
    const [first] = newEvents([pair[0]]);

    test('importing one leaves the other to import', () => {
      expect(newEvents(pair, { events: [first] })).toMatchObject([{ contactId: pair[1].id }]);
    });

    test('excluding one leaves the other to import', () => {
      expect(newEvents(pair, { exclusions: [exclusionFor(first)] })).toMatchObject([
        { contactId: pair[1].id },
      ]);
    });
  });
});

describe.each([
  ['is unchanged', {}],
  ['is renamed "Silva Ana"', { name: 'Silva Ana' }],
  ['has a new id', { id: '9' }],
  ['has a new id and name', { id: '9', name: 'Mum' }],
  ['has a new id and number', { id: '9', phones: [mobile('07700 900999')] }],
  ['has a new id and a corrected date', { id: '9', dates: [birthday('1990-05-15')] }],
  ['has her first name respelled', { name: 'Anna Silva' }],
])('when the contact %s', (_, change) => {
  const events = newEvents([ana]);
  const contacts = [{ ...ana, ...change }];

  test('her birthday is not imported twice', () => {
    expect(preview(contacts, { events }).candidates).toMatchObject([{ present: true }]);
  });

  test('her deleted birthday does not come back', () => {
    const exclusions = events.map(exclusionFor);
    expect(preview(contacts, { exclusions }).candidates).toMatchObject([{ excluded: true }]);
  });
});

describe('events the owner already has', () => {
  test.each([
    'Ana Silva',
    'Ana',
    'Ana’s birthday',
    'Anas Geburtstag',
    'Cumpleaños de Ana',
    'Anaの誕生日',
    'Cake for Ana Silva',
  ])('"%s" typed in on her day gets no second birthday', (title) => {
    expect(newEvents([ana], { events: [typedIn({ title })] })).toEqual([]);
  });

  test.each(['Ana Costa', 'Bea Silva', 'Birthday'])('"%s" on her day is someone else', (title) => {
    expect(newEvents([ana], { events: [typedIn({ title })] })).toHaveLength(1);
  });

  test('a linked birthday counts whatever its title and date', () => {
    const event = { ...newEvents([ana])[0], importedDate: null, title: 'Mum', day: 20 };
    expect(newEvents([ana], { events: [event] })).toEqual([]);
  });

  test('an imported event counts after the owner changes its type', () => {
    expect(newEvents([ana], { events: [{ ...newEvents([ana])[0], type: 'other' }] })).toEqual([]);
  });

  test('a linked deadline does not count as her birthday', () => {
    const event = { ...newEvents([ana])[0], importedDate: null, type: 'obligation' };
    expect(newEvents([ana], { events: [event] })).toHaveLength(1);
  });

  test("Ben is imported although he now has Ana's old id", () => {
    expect(titles(newEvents([{ ...ben, id: ana.id }], { events: newEvents([ana]) }))).toEqual([
      'Ben Okafor',
    ]);
  });
});

describe('exclusions', () => {
  const [event] = newEvents([ana]);

  test("an exclusion holds the contact's name and date, not the owner's edits", () => {
    expect(exclusionFor({ ...event, title: 'Mum', day: 20 })).toEqual({
      type: 'birthday',
      name: 'Ana Silva',
      phone: '+447700900123',
      month: 5,
      day: 14,
    });
  });

  test('a type that is never imported has no exclusion', () => {
    expect(exclusionFor(typedIn({ type: 'name_day' }))).toBeNull();
  });

  test('a deleted typed-in birthday does not come back from the contact', () => {
    expect(
      newEvents([ana], { exclusions: [exclusionFor(typedIn({ title: "Ana's birthday" }))] }),
    ).toEqual([]);
  });

  test('someone with no number stays excluded when the date is corrected', () => {
    const exclusions = newEvents([{ ...ana, phones: [] }]).map(exclusionFor);
    expect(
      newEvents([{ ...ana, phones: [], dates: [birthday('--05-15')] }], { exclusions }),
    ).toEqual([]);
  });

  test('excluding a birthday leaves the anniversary', () => {
    const married = { ...ana, dates: [...ana.dates, anniversary('2015-06-20')] };
    expect(newEvents([married], { exclusions: [exclusionFor(event)] })).toMatchObject([
      { type: 'anniversary' },
    ]);
  });
});

test('a phone with other contact ids adds no copy and brings no one back', () => {
  // Namesakes never share a date here: nothing tells apart one name, number and date.
  const weddingOf = {
    '1990-05-14': '2015-06-20',
    '1960-03-04': '--08-01',
    '1985-12-24': '2010-09-18',
  };
  const card = fc.record({
    name: fc.constantFrom('Ana Silva', 'Bea Silva', 'Ana', 'Ben Okafor'),
    phones: fc.subarray([...ana.phones, ...ben.phones, landline]),
    born: fc.constantFrom(...Object.keys(weddingOf)),
    isMarried: fc.boolean(),
  });
  const cards = fc.uniqueArray(card, { selector: ({ name, born }) => name + born });
  const toContact = ({ name, phones, born, isMarried }, position) => ({
    id: `${position}`,
    name,
    phones,
    photoUri: null,
    dates: isMarried ? [birthday(born), anniversary(weddingOf[born])] : [birthday(born)],
  });
  const isKept = (_, position) => position % 2 === 0;

  fc.assert(
    fc.property(cards, (people) => {
      const offered = newEvents(people.map(toContact));
      const kept = offered.filter(isKept);
      const exclusions = offered.filter((event) => !kept.includes(event)).map(exclusionFor);
      const newPhone = [...people].reverse().map(toContact);
      const events = kept.map((event) => relink(newPhone, [event])[0]?.event ?? event);
      expect(newEvents(newPhone, { events, exclusions })).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
