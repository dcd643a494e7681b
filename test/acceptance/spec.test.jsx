// The product's twelve acceptance checks, through the whole App on a fake phone.
import { screen } from '@testing-library/react-native';
import { darkTheme } from '../../src/theme/themes';
import {
  choose,
  launch,
  openTab,
  powerOffUntil,
  press,
  quit,
  setTime,
  startApp,
  storedEvents,
  tray,
  type,
  waitUntil,
} from '../support/app';
import { aBirthday, aContact, aDeadline, anAlarm, aReminder } from '../support/builders';

const alertStates = (phone) =>
  phone.sqlite.query('SELECT state FROM alerts').map((row) => row.state);

test('1. Empty app', async () => {
  await startApp({ settings: { onboarded: false } });

  await press('Continue');
  await press('Not now');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add event' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import birthdays' })).toBeOnTheScreen();
});

test('2. Add event', async () => {
  const phone = await startApp();

  await press('Add event');
  await type('Title', "Mum's birthday");
  await type('Day', '14');
  await choose(/^Month/, 'May');
  await type('Year (optional)', '1960');
  await press(/^On the day, 09:00/);
  await press('1 week before');
  await press('Done');
  await press('Save');

  expect(screen.getByText('in 127 days')).toBeOnTheScreen();
  expect(screen.getByText('Fri 14 May · turns 67')).toBeOnTheScreen();
  expect(phone.alertScheduler.pending()[0].fireAt).toBe('2027-05-07T09:00');
});

test('3. Multiple reminders', async () => {
  const phone = await startApp({ events: [aBirthday({ reminders: [] })] });
  await press(/^Mum's birthday/);
  await press('Edit');

  for (let added = 0; added < 5; added += 1) {
    await press('Add reminder');
    await press('Done');
  }
  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
  expect(screen.getByText('An event can have at most 5 reminders')).toBeOnTheScreen();
  await press('Save');

  expect(phone.sqlite.query('SELECT id FROM reminders')).toHaveLength(5);
});

test('4. Alarm mode', async () => {
  const phone = await startApp({ now: '2027-01-07T08:00' });
  await press('Add event');
  await type('Title', 'Wake Ben');
  await press(/^On the day, 09:00/);
  await press('Alarm', 'radio');
  await setTime(/^Reminder time/, '08:02');
  await press('Done');
  await press('Save');
  phone.lifecycle.leave();

  await waitUntil(phone, '2027-01-07T08:02');
  await press('Snooze 10 min');
  await waitUntil(phone, '2027-01-07T08:11');
  expect(phone.tones.playing).toBeNull();
  await waitUntil(phone, '2027-01-07T08:12');

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(phone.tones.playing).not.toBeNull();
});

test('5. Restart', async () => {
  const phone = await startApp({
    events: [aDeadline({ reminders: [anAlarm({ time: '08:05' })] })],
  });

  powerOffUntil(phone, '2027-01-07T08:01');
  phone.alertScheduler.advanceTo('2027-01-07T08:05');

  expect(phone.alertScheduler.ringing).toMatchObject([{ title: 'Tax return', missed: false }]);
});

test('6. Missed alarm', async () => {
  const phone = await startApp({ events: [aDeadline({ reminders: [anAlarm()] })] });

  powerOffUntil(phone, '2027-01-07T09:05');
  await launch(phone);
  expect(screen.getByText('Missed reminder: Tax return')).toBeOnTheScreen();
  expect(alertStates(phone)).toEqual(['missed']);
  await press('Dismiss');

  expect(alertStates(phone)).toEqual(['acknowledged']);
});

test('7. Import', async () => {
  const people = ['Ana', 'Ben', 'Cy'].map((name, index) =>
    aContact({ name, birthday: `1990-03-1${index}` }),
  );
  const phone = await startApp({ people });

  await press('Import birthdays');
  await press('Import 3 events');
  expect(screen.getByText('Added 3 events')).toBeOnTheScreen();
  await openTab('Contacts');
  await press('Import birthdays');

  expect(screen.getAllByText(/^Already added/)).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Import 0 events' })).toBeDisabled();
  expect(storedEvents(phone)).toHaveLength(3);
});

test('8. Contact actions', async () => {
  const phone = await startApp({
    events: [aBirthday({ contactName: 'Mum', contactPhone: '+447700900123' })],
  });

  await press(/^Mum's birthday/);
  await press('Call Mum');

  expect(phone.links.opened).toEqual(['tel:+447700900123']);
});

test('9. Leap day', async () => {
  await startApp({
    now: '2027-01-01T12:00',
    events: [aBirthday({ year: null, month: 2, day: 29 })],
  });

  await press(/^Mum's birthday/);

  expect(screen.getByText(/^Sun,? 28 Feb 2027$/)).toBeOnTheScreen();
});

test('10. Backup round trip', async () => {
  const reminders = [aReminder({ offsetValue: 2 }), anAlarm()];
  const events = Array.from({ length: 10 }, (_, index) =>
    aBirthday({ title: `Friend ${index}`, day: index + 1, reminders }),
  );
  const oldPhone = await startApp({ events });
  await openTab('Settings');
  await press('Back up');
  await press('Save to a folder');
  quit(oldPhone);

  const newPhone = await startApp({ settings: { onboarded: false } });
  newPhone.files.offer(oldPhone.files.saved[0]);
  await press('Restore a backup');
  await press('Restore');

  const allReminders = 'SELECT * FROM reminders ORDER BY id';
  expect(screen.getByText('Restored 10 events')).toBeOnTheScreen();
  expect(newPhone.sqlite.query(allReminders)).toEqual(oldPhone.sqlite.query(allReminders));
  expect(newPhone.alertScheduler.pending()).toEqual(oldPhone.alertScheduler.pending());
});

test('11. Bad restore', async () => {
  const phone = await startApp({ events: [aBirthday()] });
  const before = storedEvents(phone);
  phone.files.offer({ name: 'random.json', text: '{"weather":"fine"}' });

  await openTab('Settings');
  await press('Restore');

  expect(screen.getByText('This backup cannot be read')).toBeOnTheScreen();
  expect(storedEvents(phone)).toEqual(before);
});

test('12. Language and theme', async () => {
  const phone = await startApp({ events: [aBirthday()] });

  await openTab('Settings');
  await choose('Theme', 'Dark');
  await choose('Language', 'Deutsch');
  await openTab('Kalender');
  expect(screen.getByText('Januar 2027')).toHaveStyle({ color: darkTheme.colors.onSurface });
  await waitUntil(phone, '2027-05-14T09:00');

  expect(tray(phone)[0].body).toMatch(/^Wird heute 67/);
  expect(phone.alertScheduler.presentation()).toMatchObject({ theme: 'dark', locale: 'de-GB' });
});
