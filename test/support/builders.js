// Valid events, reminders and contacts, so that a test states only what matters to it.
import { NO_CONTACT } from '../../src/domain/eventSchema';

export const aReminder = (changes) => ({
  offsetValue: 0,
  offsetUnit: 'days',
  time: '09:00',
  mode: 'notification',
  ...changes,
});

export const anAlarm = (changes) => aReminder({ mode: 'alarm', ...changes });

export const aBirthday = (changes) => ({
  title: "Mum's birthday",
  type: 'birthday',
  year: 1960,
  month: 5,
  day: 14,
  time: '09:00',
  recurrence: 'yearly',
  notes: '',
  reminders: [aReminder()],
  ...NO_CONTACT,
  ...changes,
});

/** Due on the day that the fake clock starts: Thursday 7 January 2027. */
export const aDeadline = (changes) =>
  aBirthday({
    title: 'Tax return',
    type: 'obligation',
    year: 2027,
    month: 1,
    day: 7,
    time: '17:00',
    recurrence: 'none',
    ...changes,
  });

export const aContact = ({ name, id = name, number, birthday, anniversary, photoUri = null }) => ({
  id,
  name,
  photoUri,
  phones: number ? [{ label: 'mobile', number }] : [],
  dates: Object.entries({ birthday, anniversary })
    .filter(([, text]) => text)
    .map(([type, text]) => ({ type, text })),
});
