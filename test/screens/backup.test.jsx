import { screen } from '@testing-library/react-native';
import { writeBackup } from '../../src/domain/files/backup';
import { DEFAULT_SETTINGS } from '../../src/domain/settingsSchema';
import { completeEvent } from '../../src/features/events';
import {
  openTab,
  press,
  quit,
  relaunch,
  startApp,
  storedEvents,
  type,
  waitUntil,
} from '../support/app';
import { aBirthday, aContact, aDeadline, anAlarm } from '../support/builders';

const titles = (phone) => storedEvents(phone).map((event) => event.title);

function backupOf(events) {
  const madeAt = Date.parse('2027-01-03T12:00Z');
  const data = {
    events: events.map((event) => completeEvent(event, madeAt)),
    settings: DEFAULT_SETTINGS,
    exclusions: [],
  };
  return { name: 'backup.json', text: writeBackup(data, madeAt) };
}

async function pickBackup(file, options) {
  const phone = await startApp(options);
  phone.files.offer(file);
  await openTab('Settings');
  await press('Restore');
  return phone;
}

describe('backing up', () => {
  async function shareBackup() {
    await startApp({ events: [aBirthday()] });
    await openTab('Settings');
    await press('Back up');
    await press('Share');
  }

  test('a shared backup counts once the owner says that it was saved', async () => {
    await shareBackup();

    await press('Yes, it is saved');

    expect(screen.getByText('Last backup today')).toBeOnTheScreen();
  });

  test('a cancelled share does not count as a backup', async () => {
    await shareBackup();

    await press('Not yet');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('a file that cannot be written is reported', async () => {
    const phone = await startApp();
    jest.spyOn(phone.files, 'saveToFolder').mockRejectedValue(new Error('No space'));
    await openTab('Settings');

    await press('Back up');
    await press('Save to a folder');

    expect(screen.getByText('The file could not be written')).toBeOnTheScreen();
    expect(phone.errors.splice(0)).toHaveLength(1);
  });
});

describe('the prompt for a backup', () => {
  async function changeAndWaitUntil(time) {
    const phone = await startApp();
    await press('Add event');
    await type('Title', 'Ana');
    await press('Save');
    await waitUntil(phone, time);
  }

  test('does not show 29 days after a change', async () => {
    await changeAndWaitUntil('2027-02-05T08:00');

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });

  test('shows after 30 days, until a backup is made', async () => {
    await changeAndWaitUntil('2027-02-06T08:00');

    await press('Back up');
    await press('Save to a folder');

    expect(screen.queryByText('Time for a backup?')).toBeNull();
  });
});

describe('restoring', () => {
  const twoEvents = () => backupOf([aBirthday({ title: 'A' }), aBirthday({ title: 'B', day: 15 })]);

  test('confirms with counts before it changes anything', async () => {
    const phone = await pickBackup(twoEvents(), { events: [aDeadline()] });

    expect(screen.getByText('Replace 1 event with 2 from 3 January 2027?')).toBeOnTheScreen();
    expect(titles(phone)).toEqual(['Tax return']);
  });

  test('raises no missed notice for the past', async () => {
    const phone = await pickBackup(backupOf([aDeadline({ day: 4, recurrence: 'daily' })]));

    await press('Restore');

    expect(phone.alertScheduler.deliveries).toEqual([]);
  });

  test('can be undone, even after the app was closed', async () => {
    const phone = await pickBackup(twoEvents(), { events: [aDeadline()] });
    await press('Restore');
    await relaunch(phone);
    await openTab('Settings');

    await press('Undo last restore');
    await press('Restore');

    expect(titles(phone)).toEqual(['Tax return']);
    expect(phone.alertScheduler.pending()).toMatchObject([{ title: 'Tax return' }]);
  });

  test('a failure before it commits leaves the old data and alerts whole', async () => {
    const phone = await pickBackup(twoEvents(), { events: [aDeadline()] });
    phone.sqlite.beforeStatement = (statement) => {
      if (statement === 'COMMIT') throw new Error('disk is full');
    };

    await press('Restore');

    expect(screen.getByText('The restore failed. Your events are unchanged.')).toBeOnTheScreen();
    expect(titles(phone)).toEqual(['Tax return']);
    expect(phone.alertScheduler.pending()).toMatchObject([{ title: 'Tax return' }]);
    expect(phone.errors.splice(0)).toHaveLength(1);
  });

  test('a failure after it commits is finished at the next start', async () => {
    const phone = await pickBackup(twoEvents(), { events: [aDeadline()] });
    phone.alertScheduler.throw();
    await press('Restore');
    expect(phone.errors.splice(0)).not.toEqual([]);
    phone.alertScheduler.throw(false);

    await relaunch(phone);

    expect(phone.alertScheduler.pending()[0].title).toBe('A');
  });

  test('a file over 50 MB is refused by its size', async () => {
    await pickBackup({ ...twoEvents(), size: 51 * 1024 * 1024 });

    expect(screen.getByText('This file is larger than the limit of 50 MB.')).toBeOnTheScreen();
  });

  test('afterwards, the app asks for what the restored alarms need', async () => {
    const health = { checks: { notifications: true, exactAlarms: false } };
    const phone = await pickBackup(backupOf([aBirthday({ reminders: [anAlarm()] })]), { health });
    await press('Restore');

    await press(/^Alarms cannot ring/);

    expect(phone.phoneSettings.asked).toEqual(['exactAlarms']);
  });
});

describe('moving to a new phone', () => {
  const ana = {
    name: 'Ana Silva',
    number: '07700 900123',
    birthday: '1990-05-14',
    photoUri: 'ana.jpg',
  };
  const ben = { name: 'Ben Okafor', number: '07700 900456', birthday: '1986-01-19' };
  const withSwappedIds = [aContact({ ...ana, id: '2' }), aContact({ ...ben, id: '1' })];

  async function moveWithOnlyAnaImported(peopleOnNewPhone) {
    const oldPhone = await startApp({
      people: [aContact({ ...ana, id: '1' }), aContact({ ...ben, id: '2' })],
    });
    await press('Import birthdays');
    await press(/^Ben/, 'checkbox');
    await press('Import 1 event');
    await openTab('Settings');
    await press('Move to a new phone');
    await press('Back up');
    await press('Share');
    quit(oldPhone);

    const newPhone = await pickBackup(oldPhone.files.shared[0], { people: peopleOnNewPhone });
    await press('Restore');
    await press('Find your people again');
    return newPhone;
  }

  test('with other contact ids, auto-import adds no copy and brings no one back', async () => {
    const phone = await moveWithOnlyAnaImported(withSwappedIds);

    await relaunch(phone);

    expect(storedEvents(phone)).toMatchObject([{ title: 'Ana Silva', contactId: '2' }]);
  });

  test('photos come back when the contacts arrive later', async () => {
    const phone = await moveWithOnlyAnaImported([]);

    phone.contacts.people = withSwappedIds;
    await relaunch(phone);

    expect(storedEvents(phone)).toMatchObject([{ contactPhotoUri: 'ana.jpg' }]);
  });
});
