import { screen } from '@testing-library/react-native';
import { openTab, press, startApp, storedEvents } from '../support/app';
import { aBirthday, aDeadline } from '../support/builders';

async function startInSettings(options) {
  const phone = await startApp(options);
  await openTab('Settings');
  return phone;
}

async function chooseFile(phone, file) {
  phone.files.offer({ name: 'dates.csv', ...file });
  await press('Import from file');
  await press('Choose a file');
}

test('a spreadsheet adds to what is there', async () => {
  const phone = await startInSettings({ events: [aBirthday()] });

  await chooseFile(phone, { text: 'Name;Birthday;Phone\nAna;14.05.1990;07700 900123' });
  await press('Import 1 event');

  expect(storedEvents(phone)).toMatchObject([
    { title: 'Ana', year: 1990, contactPhone: '+447700900123' },
    { title: "Mum's birthday" },
  ]);
});

test.each(['Export CSV', 'Export calendar'])(
  'everything in a file from %s is already present',
  async (row) => {
    const phone = await startInSettings({ events: [aBirthday(), aDeadline()] });
    await press(row);
    await press('Share');

    await chooseFile(phone, phone.files.shared[0]);

    expect(screen.getAllByText(/^Already added/)).toHaveLength(2);
  },
);

test('a row that the file repeats is imported once', async () => {
  const phone = await startInSettings();

  await chooseFile(phone, { text: 'Name,Birthday\nAna Silva,1990-05-14\nana silva,1990-05-14' });

  expect(screen.getByRole('button', { name: 'Import 1 event' })).toBeEnabled();
});

test('where day and month could be either way round, the owner is asked', async () => {
  const phone = await startInSettings();
  await chooseFile(phone, { text: 'Name,Birthday\nAna,03/04/1990' });

  await press('Month first');
  await press('Import 1 event');

  expect(storedEvents(phone)).toMatchObject([{ month: 3, day: 4 }]);
});

test('a skipped row is shown with its line and cause', async () => {
  const phone = await startInSettings();

  await chooseFile(phone, { text: 'Name,Birthday\nAna,1990-05-14\nBen,' });

  expect(screen.getByText('Line 3 · Ben')).toBeOnTheScreen();
  expect(screen.getByText('It has no date.')).toBeOnTheScreen();
});

test('text that did not decode says how to save the file', async () => {
  const phone = await startInSettings();

  await chooseFile(phone, {
    bytes: new Uint8Array(Buffer.from('Name,Birthday\nRenée,1988-12-03', 'latin1')),
  });

  expect(screen.getByText(/Save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('a UTF-16 file is read with the phone’s own decoder', async () => {
  const phone = await startInSettings();

  await chooseFile(phone, {
    bytes: new Uint8Array(Buffer.from('\ufeffName\tBirthday\nЖеня\t1988-12-03', 'utf16le')),
  });

  expect(screen.getByText('Женя')).toBeOnTheScreen();
});

test('importing a file leaves auto-import off', async () => {
  const phone = await startInSettings();
  await chooseFile(phone, { text: 'Name,Birthday\nAna,1990-05-14' });

  await press('Import 1 event');

  expect(screen.getByRole('switch')).not.toBeChecked();
});
