import { screen } from '@testing-library/react-native';
import {
  happens,
  launch,
  openTab,
  powerOffUntil,
  press,
  startApp,
  tray,
  type,
  waitUntil,
} from '../support/app';
import { aBirthday, aDeadline, anAlarm } from '../support/builders';

const withAlarm = aDeadline({ reminders: [anAlarm()] });

async function changeOnPhone(phone, checks) {
  phone.phoneSettings.set(checks);
  await happens(phone.lifecycle.enter);
}

async function openHealth() {
  await openTab('Settings');
  await press('Reminders are ready');
}

describe('Reminder health', () => {
  test.each([
    ['notifications', 'Reminders are off'],
    ['channels', 'A notification category is off'],
    ['battery', 'Battery use is restricted'],
    ['exactAlarms', 'Alarms cannot ring'],
    ['alarmAccess', 'Alarms cannot ring'],
    ['alarmVolume', 'The alarm volume is at zero'],
    ['doNotDisturb', 'Do Not Disturb silences alarms'],
    ['fullScreen', 'Alarms cannot fill the screen'],
    ['hibernation', 'Android may pause Chimeday'],
  ])('a problem with %s has a row that leads to its fix', async (check, problem) => {
    const phone = await startApp({ events: [withAlarm] });
    await openHealth();
    await changeOnPhone(phone, { [check]: false });

    await press(new RegExp(`^${problem},`));

    expect(phone.phoneSettings.asked).toEqual([check]);
    expect(screen.queryByText(problem)).toBeNull();
  });

  test.each([
    ['redmi', 1],
    ['google', 0],
  ])('a phone by %s shows %i piece of maker’s advice', async (maker, count) => {
    await startApp({ health: { maker } });

    await openHealth();

    expect(screen.queryAllByText('This phone may stop apps in the background')).toHaveLength(count);
  });

  test('a test notification comes after ten seconds', async () => {
    const phone = await startApp();
    const start = phone.clock.now();
    await openHealth();

    await press('Test notification');
    await waitUntil(phone, start + 60_000);

    expect(phone.alertScheduler.deliveries).toMatchObject([
      { title: 'Test notification', at: start + 10_000 },
    ]);
  });

  test('a test alarm rings after ten seconds', async () => {
    const phone = await startApp();
    await openHealth();

    await press('Test alarm');
    await waitUntil(phone, phone.clock.now() + 10_000);

    expect(screen.getByRole('header', { name: 'Test alarm' })).toBeOnTheScreen();
  });

  test('it says until when reminders are covered', async () => {
    await startApp({ events: [aBirthday()] });

    await openHealth();

    expect(screen.getByText(/^Covered until 14 May 2029/)).toBeOnTheScreen();
  });

  test('its history says when an alert was due, when it came and what became of it', async () => {
    const phone = await startApp({ events: [aDeadline()] });
    powerOffUntil(phone, '2027-01-08T10:00');
    await launch(phone);

    await openHealth();

    expect(
      screen.getByText('Missed, then shown Due Thu 7 Jan, 09:00 Delivered Fri 8 Jan, 10:00'),
    ).toBeOnTheScreen();
  });
});

describe('the banner on Upcoming', () => {
  test('names only the worst problem', async () => {
    const phone = await startApp({ events: [withAlarm] });

    await changeOnPhone(phone, { exactAlarms: false, notifications: false });

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(screen.queryByText('Alarms cannot ring')).toBeNull();
  });

  test('warns when exact alarms are refused, and the alarm comes as a notification', async () => {
    const phone = await startApp({ events: [withAlarm] });
    phone.alertScheduler.refuse();
    await happens(phone.lifecycle.enter);

    await waitUntil(phone, '2027-01-07T09:00');

    expect(screen.getByText('Alarms cannot ring')).toBeOnTheScreen();
    expect(tray(phone)).toMatchObject([{ title: 'Tax return' }]);
  });

  test('does not mention alarms to an owner who has none', async () => {
    const phone = await startApp({ events: [aBirthday()] });

    await changeOnPhone(phone, { exactAlarms: false });

    expect(screen.queryByText('Alarms cannot ring')).toBeNull();
  });

  test('offers to retry when the scheduler failed', async () => {
    const phone = await startApp();
    phone.alertScheduler.throw();
    await press('Add event');
    await type('Title', 'Ana');
    await press('Save');
    phone.alertScheduler.throw(false);

    await press('Retry');

    expect(phone.alertScheduler.pending()[0].title).toBe('Ana');
    expect(phone.errors.splice(0)).toHaveLength(1);
  });
});

describe('choosing alarm mode', () => {
  async function chooseAlarmMode(health) {
    const phone = await startApp({ health });
    await press('Add event');
    await press('Add reminder');
    await press('Alarm', 'radio');
    return phone;
  }

  test('asks there and then for what alarms need', async () => {
    const phone = await chooseAlarmMode({ checks: { notifications: true, alarmAccess: false } });

    await press(/^Alarms cannot ring/);

    expect(phone.phoneSettings.asked).toEqual(['alarmAccess']);
  });

  test('on an older iPhone says how the alarm will arrive', async () => {
    await chooseAlarmMode({ checks: { notifications: true }, hasSystemAlarms: false });

    expect(screen.getByText(/^Before iOS 26/)).toBeOnTheScreen();
  });
});
