import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { choose, openTab, press, relaunch, setTime, startApp } from '../support/app';
import { aDeadline } from '../support/builders';

async function openSettings(options) {
  const phone = await startApp(options);
  await openTab('Settings');
  return phone;
}

test('the status card names the next alert', async () => {
  await openSettings({ events: [aDeadline({ day: 8 })] });

  expect(screen.getByText('Next: Tax return, Fri 8 Jan, 09:00')).toBeOnTheScreen();
});

test('the default reminder time outlasts a restart', async () => {
  const phone = await openSettings();
  await setTime('Default reminder time', '07:15');

  await relaunch(phone);
  await press('Add event');

  expect(screen.getByText('On the day, 07:15')).toBeOnTheScreen();
});

test('an alarm sound is previewed until its sheet closes', async () => {
  const phone = await openSettings();

  await choose('Alarm sound', 'Beacon');
  expect(phone.tones.playing).toEqual({ tone: 'beacon', loop: false });
  await press('Done');

  expect(phone.tones.playing).toBeNull();
});

test('About names the version', async () => {
  await openSettings();

  await press('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a library’s licence can be read', async () => {
  await openSettings();
  await press('About');

  await press('Open-source licences');
  await press('@babel/runtime');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
