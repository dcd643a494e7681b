import { screen } from '@testing-library/react-native';
import { choose, install, launch, press, relaunch, startApp, storedEvents } from '../support/app';
import { aBirthday, aContact } from '../support/builders';

describe('onboarding', () => {
  const newInstall = {
    settings: { onboarded: false },
    health: { checks: { notifications: false, hibernation: false } },
    people: [aContact({ name: 'Ana', birthday: '1990-05-14' })],
  };

  async function answer(...buttons) {
    for (const button of buttons) await press(button);
  }

  test('speaks the first of the phone’s languages that the app has', async () => {
    await startApp({ ...newInstall, locale: { languages: ['cs', 'pl', 'en'] } });

    expect(screen.getByText('Polski')).toBeOnTheScreen();
  });

  test('falls back to English', async () => {
    await startApp({ ...newInstall, locale: { languages: ['cs'] } });

    expect(screen.getByText('Welcome to Chimeday')).toBeOnTheScreen();
  });

  test('changes language at once', async () => {
    await startApp(newInstall);

    await choose('Language', 'Deutsch');

    expect(screen.getByText('Sprache')).toBeOnTheScreen();
  });

  test('accepting everything ends on Upcoming with the birthdays in', async () => {
    const phone = await startApp(newInstall);

    await answer(
      'Continue',
      'Allow notifications',
      'Open settings',
      'Import birthdays',
      'Import 1 event',
    );

    expect(phone.phoneSettings.asked).toEqual(['notifications', 'hibernation']);
    expect(screen.getByText('Fri 14 May · turns 37')).toBeOnTheScreen();
  });

  test('refusing everything still leads to Upcoming, which says that reminders are off', async () => {
    const phone = await startApp(newInstall);
    phone.phoneSettings.ownerAgrees = false;

    await answer('Continue', 'Allow notifications', 'Not now', 'Not now');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  test('asks for no contacts when the import is declined', async () => {
    const phone = await startApp(newInstall);

    await answer('Continue', 'Not now', 'Not now', 'Not now');

    expect(phone.contacts.access).toBe('undetermined');
  });

  test('shows only on the first launch', async () => {
    const phone = await startApp(newInstall);
    await answer('Continue', 'Not now', 'Not now', 'Not now');

    await relaunch(phone);

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });
});

describe('an ordinary start', () => {
  test('shows the stored dark theme first, never a light one', async () => {
    const phone = await startApp({ settings: { theme: 'dark' } });

    expect(phone.appearance.shown).toEqual([{ theme: 'dark', background: '#000000' }]);
  });

  test('draws the list before sync', async () => {
    const phone = await install({ events: [aBirthday()] });
    phone.lifecycle.whenIdle = () => new Promise(() => {});

    await launch(phone);

    expect(screen.getByText("Mum's birthday")).toBeOnTheScreen();
  });

  test('with nothing changed, writes nothing to the scheduler', async () => {
    const phone = await startApp({ events: [aBirthday()] });
    const before = phone.alertScheduler.writes;

    await relaunch(phone);

    expect(phone.alertScheduler.writes).toBe(before);
  });

  test('a database that will not open is left whole, and Retry opens it', async () => {
    const phone = await install({ events: [aBirthday()] });
    jest.spyOn(phone.sqlite, 'execAsync').mockRejectedValueOnce(new Error('database is locked'));
    await launch(phone);
    expect(screen.getByText('Your events could not be opened')).toBeOnTheScreen();

    await press('Retry');

    expect(screen.getByText("Mum's birthday")).toBeOnTheScreen();
    expect(storedEvents(phone)).toHaveLength(1);
    expect(phone.errors.splice(0)).toHaveLength(1);
  });
});
