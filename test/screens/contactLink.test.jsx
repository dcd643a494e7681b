import { screen } from '@testing-library/react-native';
import {
  happens,
  openTab,
  press,
  relaunch,
  search,
  startApp,
  storedEvents,
  type,
} from '../support/app';
import { aBirthday, aContact, aDeadline } from '../support/builders';

const ana = aContact({
  id: '7',
  name: 'Ana Silva',
  number: '07700 900123',
  birthday: '1990-01-07',
  photoUri: 'ana.jpg',
});
const ben = aContact({ name: 'Ben Okafor', number: '07700 900456' });
const linkedToAna = { contactId: '7', contactName: 'Ana Silva', contactPhone: '+447700900123' };
const anasBirthday = aBirthday({ title: 'Ana', month: 1, day: 7, ...linkedToAna });

async function startEditor(options) {
  const phone = await startApp({ people: [ana, ben], ...options });
  await press('Add event');
  return phone;
}

async function linkAnaAndSave() {
  await press('Link a contact');
  await press('Ana Silva');
  await press('Save');
}

describe('picking a contact', () => {
  test('fills an empty title and date', async () => {
    const phone = await startEditor();

    await linkAnaAndSave();

    expect(storedEvents(phone)).toMatchObject([{ title: 'Ana Silva', year: 1990, ...linkedToAna }]);
  });

  test('leaves a title and date that were typed', async () => {
    const phone = await startEditor();
    await type('Title', 'Party');
    await type('Day', '20');

    await linkAnaAndSave();

    expect(storedEvents(phone)).toMatchObject([{ title: 'Party', year: null, day: 20 }]);
  });

  test('copies the photo, which then reaches the alert', async () => {
    const phone = await startEditor();

    await linkAnaAndSave();

    expect(phone.photos.kept).toContain('ana.jpg');
    expect(phone.alertScheduler.pending()[0].contact.photoUri).toBe('ana.jpg');
  });

  test('asks which number when there are several', async () => {
    const phones = [...ana.phones, { label: 'work', number: '020 7946 0222' }];
    const phone = await startEditor({ people: [{ ...ana, phones }] });
    await press('Link a contact');
    await press('Ana Silva');

    await press('020 7946 0222');
    await press('Save');

    expect(storedEvents(phone)).toMatchObject([{ contactPhone: '+442079460222' }]);
  });

  test('search finds one among 5,000', async () => {
    const people = Array.from({ length: 5000 }, (_, index) =>
      aContact({ name: `Person ${index}` }),
    );
    await startEditor({ people });
    await press('Link a contact');

    await search('Search contacts', 'person 4321');

    expect(screen.getByText(/^Person/)).toHaveTextContent('Person 4321');
  });

  test('without permission leads to the system settings, and works on return', async () => {
    const phone = await startEditor({ contactsAccess: 'denied' });
    await press('Link a contact');

    await press('Open settings');
    phone.contacts.access = 'granted';
    await happens(phone.lifecycle.enter);

    expect(phone.phoneSettings.asked).toEqual(['appSettings']);
    expect(screen.getByText('Ana Silva')).toBeOnTheScreen();
  });

  test('with limited access offers to share more', async () => {
    const phone = await startEditor({ people: [ana], contactsAccess: 'limited' });
    phone.contacts.notShared = [ben];
    await press('Link a contact');

    await press('Share more contacts');

    expect(screen.getByText('Ben Okafor')).toBeOnTheScreen();
  });
});

describe('greeting', () => {
  test('on a UK phone, 07700 900123 opens wa.me/447700900123', async () => {
    const phone = await startEditor();
    await linkAnaAndSave();

    await press('WhatsApp Ana Silva');

    expect(phone.links.opened).toEqual(['https://wa.me/447700900123']);
  });

  test('without WhatsApp, SMS is offered and no browser gets the number', async () => {
    const phone = await startApp({ events: [anasBirthday] });
    phone.links.whatsAppInstalled = false;

    await press('WhatsApp Ana Silva');
    await press('Send SMS');

    expect(phone.links.opened).toEqual(['sms:+447700900123']);
  });

  test('the buttons are hidden when the contact has no number', async () => {
    await startApp({ events: [{ ...anasBirthday, contactPhone: null }] });

    await press(/^Ana,/);

    expect(screen.queryByText('Call')).toBeNull();
  });

  test('when Ana’s old id belongs to Ben, Ana is the one dialled', async () => {
    const people = [
      { ...ben, id: '7' },
      { ...ana, id: '8' },
    ];
    const phone = await startApp({ events: [anasBirthday], people, contactsAccess: 'granted' });

    await press('Call Ana Silva');

    expect(phone.links.opened).toEqual(['tel:+447700900123']);
    expect(storedEvents(phone)).toMatchObject([{ contactId: '8' }]);
  });
});

test('a deleted contact leaves the event with its name, number and photo', async () => {
  const phone = await startEditor();
  await linkAnaAndSave();

  phone.contacts.people = [ben];
  await relaunch(phone);

  expect(storedEvents(phone)).toMatchObject([{ ...linkedToAna, contactPhotoUri: 'ana.jpg' }]);
  expect(phone.photos.kept).toContain('ana.jpg');
});

describe('the Contacts tab', () => {
  const events = [
    aBirthday({ title: 'Ana', ...linkedToAna }),
    aDeadline({ day: 20, ...linkedToAna }),
    aBirthday(),
  ];

  test('lists people with their event counts and next date', async () => {
    await startApp({ events });

    await openTab('Contacts');

    expect(screen.getByText('2 events · next on Wed 20 Jan')).toBeOnTheScreen();
  });

  test('a tap shows that person’s events only', async () => {
    await startApp({ events });
    await openTab('Contacts');

    await press('Ana Silva');

    expect(screen.getByText('Tax return')).toBeOnTheScreen();
    expect(screen.queryByText("Mum's birthday")).toBeNull();
  });
});
