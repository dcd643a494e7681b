import { screen } from '@testing-library/react-native';
import { happens, openTab, press, relaunch, startApp, storedEvents, type } from '../support/app';
import { aBirthday, aContact } from '../support/builders';

const anaWith = (changes) =>
  aContact({
    id: '1',
    name: 'Ana Silva',
    number: '07700 900123',
    birthday: '1990-05-14',
    ...changes,
  });
const ana = anaWith();
const ben = aContact({ name: 'Ben Okafor', number: '07700 900456', birthday: '--01-19' });

const titles = (phone) => storedEvents(phone).map((event) => event.title);

async function openPreview(people, options) {
  const phone = await startApp({ people, ...options });
  await openTab('Contacts');
  await press('Import birthdays');
  return phone;
}

async function importAll(people) {
  const phone = await openPreview(people);
  await press(/^Import \d/);
  await openTab('Upcoming');
  return phone;
}

async function relaunchWith(phone, people) {
  phone.contacts.people = people;
  await relaunch(phone);
}

describe('the Import preview', () => {
  test('gives each event a notification on the day at 09:00', async () => {
    const phone = await importAll([ben]);

    expect(storedEvents(phone)).toMatchObject([{ year: null, source: 'import' }]);
    expect(phone.alertScheduler.pending()[0]).toMatchObject({
      fireAt: '2027-01-19T09:00',
      mode: 'notification',
    });
  });

  test('takes anniversaries too', async () => {
    const phone = await importAll([anaWith({ anniversary: '2015-06-20' })]);

    expect(
      storedEvents(phone)
        .map((event) => event.type)
        .sort(),
    ).toEqual(['anniversary', 'birthday']);
  });

  test('hands all the new alerts over in one write', async () => {
    const phone = await openPreview([ana, ben]);
    const before = phone.alertScheduler.writes;

    await press('Import 2 events');

    expect(phone.alertScheduler.writes).toBe(before + 1);
  });

  test('imports only who is ticked', async () => {
    const phone = await openPreview([ana, ben]);

    await press('Select none');
    await press(/^Ben/, 'checkbox');
    await press('Import 1 event');

    expect(titles(phone)).toEqual(['Ben Okafor']);
  });

  test('lists an unreadable date by name, and imports the rest', async () => {
    const phone = await openPreview([anaWith({ birthday: 'in spring' }), ben]);
    expect(screen.getByText('Ana Silva')).toBeOnTheScreen();

    await press('Import 1 event');

    expect(titles(phone)).toEqual(['Ben Okafor']);
  });

  test('imports a birthday whose photo cannot be read', async () => {
    const phone = await openPreview([anaWith({ photoUri: 'gone.jpg' })]);
    jest.spyOn(phone.photos, 'keep').mockRejectedValue(new Error('No such file'));

    await press('Import 1 event');

    expect(titles(phone)).toEqual(['Ana Silva']);
    expect(phone.errors.splice(0)).toHaveLength(1);
  });

  test('greys out a birthday that was already typed in', async () => {
    await openPreview([ana], { events: [aBirthday({ title: "Ana's birthday", year: null })] });

    expect(screen.getByRole('checkbox')).toBeDisabled();
  });

  test('is off without the contacts permission', async () => {
    await openPreview([ana], { contactsAccess: 'denied' });

    expect(screen.getByText('Contacts are off')).toBeOnTheScreen();
  });
});

describe('auto-import', () => {
  test('is off until an import is accepted', async () => {
    const phone = await startApp({ people: [ana], contactsAccess: 'granted' });

    expect(titles(phone)).toEqual([]);
  });

  test('runs at once when it is switched on', async () => {
    const phone = await startApp({ people: [ana] });
    await openTab('Settings');

    await press('Auto-import birthdays', 'switch');

    expect(titles(phone)).toEqual(['Ana Silva']);
  });

  test('adds a new birthday with the reminders chosen at the import', async () => {
    const phone = await openPreview([ana]);
    await press('Add reminder');
    await press('Done');
    await press('Import 1 event');

    await relaunchWith(phone, [ana, ben]);

    expect(phone.alertScheduler.pending().slice(0, 2)).toMatchObject([
      { fireAt: '2027-01-18T09:00' },
      { fireAt: '2027-01-19T09:00' },
    ]);
  });

  test('follows a date corrected from 14 to 15 May', async () => {
    const phone = await importAll([ana]);

    await relaunchWith(phone, [anaWith({ birthday: '1990-05-15' })]);

    expect(storedEvents(phone)).toMatchObject([{ day: 15 }]);
  });

  test('follows a new number and photo', async () => {
    const phone = await importAll([ana]);

    await relaunchWith(phone, [anaWith({ number: '07700 900999', photoUri: 'new.jpg' })]);

    expect(storedEvents(phone)).toMatchObject([
      { contactPhone: '+447700900999', contactPhotoUri: 'new.jpg' },
    ]);
  });

  test('keeps one event when "Ana Silva" is renamed "Silva Ana"', async () => {
    const phone = await importAll([ana]);

    await relaunchWith(phone, [anaWith({ name: 'Silva Ana' })]);

    expect(titles(phone)).toEqual(['Silva Ana']);
  });

  test('keeps the owner’s edits', async () => {
    const phone = await importAll([ana]);
    await press(/^Ana Silva/);
    await press('Edit');
    await type('Title', 'Aninha');
    await type('Day', '20');
    await press('Save');

    await relaunch(phone);

    expect(storedEvents(phone)).toMatchObject([{ title: 'Aninha', day: 20 }]);
  });

  test('does not bring back who was unticked, even under a new id', async () => {
    const phone = await openPreview([ana, ben]);
    await press(/^Ana/, 'checkbox');
    await press('Import 1 event');

    await relaunchWith(phone, [anaWith({ id: '99' }), ben]);

    expect(titles(phone)).toEqual(['Ben Okafor']);
  });

  test('does not bring back who was deleted, even under a new id', async () => {
    const phone = await importAll([ana]);
    await press(/^Ana Silva/);
    await press('Delete');

    await relaunchWith(phone, [anaWith({ id: '99' })]);

    expect(titles(phone)).toEqual([]);
  });

  test('does not undo a delete made while it was copying photos', async () => {
    const phone = await importAll([ana]);
    let finishCopy;
    jest
      .spyOn(phone.photos, 'keep')
      .mockReturnValueOnce(new Promise((resolve) => (finishCopy = resolve)));
    await relaunchWith(phone, [anaWith({ photoUri: 'new.jpg' })]);

    await press(/^Ana Silva/);
    await press('Delete');
    await happens(() => finishCopy('new.jpg'));

    expect(titles(phone)).toEqual([]);
  });
});
