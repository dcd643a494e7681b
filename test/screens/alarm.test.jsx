import { screen } from '@testing-library/react-native';
import {
  happens,
  install,
  launch,
  press,
  relaunch,
  startApp,
  type,
  waitUntil,
} from '../support/app';
import { aDeadline, anAlarm } from '../support/builders';

const alarmAt = (time, changes) => aDeadline({ reminders: [anAlarm({ time })], ...changes });
const ringingTitle = () =>
  screen.queryByRole('button', { name: 'Dismiss' }) && screen.getByRole('header').props.children;

async function startRinging(options) {
  const phone = await startApp({ events: [alarmAt('09:00')], ...options });
  await waitUntil(phone, '2027-01-07T09:00');
  return phone;
}

test('an alarm plays the chosen tone until it is dismissed', async () => {
  const phone = await startRinging({ settings: { alarmSound: 'marimba' } });
  expect(phone.tones.playing).toEqual({ tone: 'marimba', loop: true });

  await press('Dismiss');

  expect(phone.tones.playing).toBeNull();
});

test.each([
  ['Dismiss', 'dismiss'],
  ['Snooze 10 min', 'snooze'],
])('%s is felt', async (button, feedback) => {
  const phone = await startRinging();

  await press(button);

  expect(phone.haptics.felt).toEqual([feedback]);
});

test('of two alarms at 09:00, dismissing one shows the other', async () => {
  await startRinging({
    events: [alarmAt('09:00', { title: 'A' }), alarmAt('09:00', { title: 'B' })],
  });
  const first = ringingTitle();

  await press('Dismiss');

  expect([first, ringingTitle()].sort()).toEqual(['A', 'B']);
});

test('alarms snoozed at 06:30 and 06:32 ring at 06:40 and 06:42', async () => {
  const events = [alarmAt('06:30', { title: 'A' }), alarmAt('06:32', { title: 'B' })];
  const phone = await startApp({ now: '2027-01-07T06:00', events });
  for (const time of ['06:30', '06:32']) {
    await waitUntil(phone, `2027-01-07T${time}`);
    await press('Snooze 10 min');
  }

  const heard = [];
  for (const time of ['06:39', '06:40', '06:41', '06:42']) {
    await waitUntil(phone, `2027-01-07T${time}`);
    heard.push(ringingTitle());
    if (ringingTitle()) await press('Dismiss');
  }

  expect(heard).toEqual([null, 'A', null, 'B']);
});

test.each([
  ['Call Mum', 'tel:+447700900123'],
  ['Text Mum', 'sms:+447700900123'],
  ['WhatsApp Mum', 'https://wa.me/447700900123'],
])('%s greets her and ends the alarm', async (button, link) => {
  const phone = await startRinging({
    events: [alarmAt('09:00', { contactName: 'Mum', contactPhone: '+447700900123' })],
  });

  await press(button);

  expect(phone.links.opened).toEqual([link]);
  expect(ringingTitle()).toBeNull();
});

test('an unanswered alarm rings again at the next opening', async () => {
  const phone = await startRinging();
  await waitUntil(phone, '2027-01-07T12:00');
  expect(ringingTitle()).toBeNull();

  await relaunch(phone);

  expect(ringingTitle()).toBe('Missed reminder: Tax return');
});

test('an alarm that rings over the editor leaves what was typed', async () => {
  const phone = await startApp({ events: [alarmAt('09:00')] });
  await press('Add event');
  await type('Title', 'Ana');

  await waitUntil(phone, '2027-01-07T09:00');
  await press('Dismiss');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ana');
});

test('where the scheduler has its own alarm screen, the app adds no second screen or sound', async () => {
  const phone = await install({ events: [alarmAt('09:00')] });
  phone.alertScheduler.hasOwnAlarmScreen = true;
  await launch(phone);

  await waitUntil(phone, '2027-01-07T09:00');

  expect([ringingTitle(), phone.tones.playing]).toEqual([null, null]);
});

test('a slow sync does not bring back an alarm that was dismissed meanwhile', async () => {
  const phone = await startRinging();
  const capacity = await phone.alertScheduler.capacity();
  const waitingSyncs = [];
  phone.alertScheduler.capacity = () => new Promise((resolve) => waitingSyncs.push(resolve));
  await happens(phone.lifecycle.enter);

  await press('Dismiss');
  await happens(() => waitingSyncs[0](capacity));

  expect(ringingTitle()).toBeNull();
});
