// Made-up people and events, placed around today. The numbers are in a range kept for fiction.
import { writeDate } from '../src/domain/dateText';
import { addDays, dayParts } from '../src/domain/days';
import { aBirthday, aContact, aDeadline, anAlarm, aReminder } from '../test/support/builders';

const PORTRAIT = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"><path fill="#f4c7a1" d="M0 0h96v96H0z"/>
   <circle cx="48" cy="38" r="22" fill="#2b1b14"/><circle cx="48" cy="104" r="36" fill="#31628f"/>
   <ellipse cx="48" cy="46" rx="17" ry="21" fill="#8a5536"/></svg>`,
)}`;

const PEOPLE = [
  { name: 'Ana Silva', number: '+447700900456', inDays: 0, year: 1990 },
  { name: 'Ben Okafor', number: '+447700900789', inDays: 12, year: 1986, photoUri: PORTRAIT },
  { name: 'Mum', number: '+447700900123', inDays: 127, year: 1960 },
  { name: 'Renée Müller', number: '+447700900321', inDays: 40, year: 1988 },
  { name: 'Łukasz Nowak', number: '+447700900654', inDays: 75, year: null },
  { name: 'Haruka Sato', inDays: 200, year: 1995 },
];

function dateIn(days, today, year) {
  const date = dayParts(addDays(today, days));
  const isLeapDay = date.month === 2 && date.day === 29;
  return year === undefined ? date : { ...date, year: isLeapDay ? null : year };
}

export function sampleContacts(today) {
  const surgery = {
    ...aContact({ name: 'Dr Patel', birthday: 'in spring' }),
    phones: [
      { label: 'mobile', number: '+447700900111' },
      { label: 'work', number: '+442079460222' },
    ],
  };
  const withBirthday = (person) =>
    aContact({ ...person, birthday: writeDate(dateIn(person.inDays, today, person.year)) });
  return [...PEOPLE.map(withBirthday), surgery];
}

export function sampleEvents(today) {
  const [ana, ben, mum] = PEOPLE.map(({ name, number, inDays, year, photoUri }) => ({
    title: name,
    ...dateIn(inDays, today, year),
    contactId: name,
    contactName: name,
    contactPhone: number,
    contactPhotoUri: photoUri ? encodeURIComponent(photoUri) : null,
  }));
  return [
    aBirthday(ana),
    aBirthday(ben),
    aBirthday({
      ...mum,
      title: "Mum's birthday",
      notes: 'Peonies, not roses. Book the table by April.',
      reminders: [aReminder({ offsetValue: 1, offsetUnit: 'weeks' }), anAlarm({ time: '08:00' })],
    }),
    aBirthday({
      title: 'Our anniversary',
      type: 'anniversary',
      ...dateIn(3, today, 2015),
      reminders: [anAlarm()],
    }),
    aDeadline({ ...dateIn(1, today), reminders: [anAlarm()] }),
    aDeadline({
      title:
        'Send the signed tenancy agreement, the meter readings and the inventory back to our letting agencies',
      ...dateIn(150, today),
      recurrence: 'monthly',
    }),
  ].map((event, index) => ({ ...event, id: `sample-${index}` }));
}
