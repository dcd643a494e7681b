import { fireEvent, screen } from '@testing-library/react-native';
import { choose, happens, press, setTime, startApp, storedEvents, type } from '../support/app';
import { aBirthday } from '../support/builders';

async function startNewEvent(options) {
  const phone = await startApp(options);
  await press('Add event');
  await type('Title', 'Ana');
  return phone;
}

describe('saving', () => {
  test('a birthday needs no year', async () => {
    const phone = await startNewEvent();

    await press('Save');

    expect(storedEvents(phone)).toMatchObject([{ title: 'Ana', year: null, recurrence: 'yearly' }]);
  });

  test('a double tap on Save makes one event', async () => {
    const phone = await startNewEvent();
    const save = screen.getByRole('button', { name: 'Save' });

    await happens(() => [save, save].forEach((button) => fireEvent.press(button)));

    expect(storedEvents(phone)).toHaveLength(1);
    expect(phone.sqlite.query('SELECT id FROM reminders')).toHaveLength(1);
  });

  test('an edit shows on the event’s screen', async () => {
    await startApp({ events: [aBirthday()] });
    await press(/^Mum/);
    await press('Edit');

    await type('Year (optional)', '1961');
    await press('Save');

    expect(screen.getByText('Turns 66 in 127 days · every year')).toBeOnTheScreen();
  });

  test('the editor closes before sync runs', async () => {
    const phone = await startNewEvent();
    phone.lifecycle.whenIdle = () => new Promise(() => {});

    await press('Save');

    expect(screen.getByText('Birthday today · Thu 7 Jan')).toBeOnTheScreen();
    expect(phone.alertScheduler.pending()).toEqual([]);
  });

  test('a failed write shows an error and keeps what was typed', async () => {
    const phone = await startNewEvent();
    phone.sqlite.beforeStatement = (statement) => {
      if (statement.includes('INSERT INTO reminders')) throw new Error('disk is full');
    };

    await press('Save');

    expect(screen.getByText(/^The event could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ana');
    expect(phone.errors.splice(0)).toMatchObject([{ message: 'disk is full' }]);
  });

  test('the 10,001st event is refused by naming the limit', async () => {
    await startNewEvent({
      events: Array.from({ length: 10_000 }, () => aBirthday({ reminders: [] })),
    });

    await press('Save');

    expect(screen.getByText('Chimeday holds at most 10,000 events')).toBeOnTheScreen();
  });

  test('an event for which nothing will fire is saved only after asking', async () => {
    const phone = await startNewEvent();
    await press(/^Remove reminder/);

    await press('Save');
    expect(storedEvents(phone)).toHaveLength(0);
    await press('Save anyway');

    expect(storedEvents(phone)).toHaveLength(1);
  });
});

describe('errors', () => {
  test.each([
    ['Enter a title', 'Title', '   '],
    ['Use at most 100 characters', 'Title', 'a'.repeat(101)],
    ['Enter a day that exists in this month', 'Day', '32'],
    ['Enter a day that exists in this month', 'Day', ''],
    ['Enter the year with four digits, such as 1960', 'Year (optional)', '60'],
    ['Use at most 2,000 characters', 'Notes', 'a'.repeat(2001)],
  ])('"%s" stops a bad %s', async (message, field, text) => {
    const phone = await startNewEvent();

    await type(field, text);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(storedEvents(phone)).toEqual([]);
  });

  test('an event that does not repeat yearly needs a year', async () => {
    await startNewEvent();
    await choose(/^Repeats/, 'Weekly');

    await type('Year', '');
    await press('Save');

    expect(screen.getByText('Enter a year, or set the event to repeat yearly')).toBeOnTheScreen();
  });

  test('the error for 29 February 2001 goes when the year is mended', async () => {
    await startNewEvent();
    await type('Day', '29');
    await choose(/^Month/, 'February');
    await type('Year (optional)', '2001');
    await press('Save');
    expect(screen.getByText(/^Enter a day/)).toBeOnTheScreen();

    await type('Year (optional)', '2000');

    expect(screen.queryByText(/^Enter a day/)).toBeNull();
  });
});

describe('reminders', () => {
  async function addCustom(amount, unit) {
    await press('Add reminder');
    await press('Custom');
    await type('How long before', amount);
    await press(unit);
    await press('Done');
  }

  test('a new event starts with one at the default time', async () => {
    await startNewEvent({ settings: { defaultTime: '18:30' } });

    expect(screen.getByText('On the day, 18:30')).toBeOnTheScreen();
    expect(screen.getByText('Notification · next on Thu 7 Jan')).toBeOnTheScreen();
  });

  test('at 11:00, a deadline added for 17:00 today gets one that will fire', async () => {
    const phone = await startNewEvent({ now: '2027-01-07T11:00' });

    await press('Obligation');
    await setTime(/^Time/, '17:00');
    await press('Save');

    expect(phone.alertScheduler.pending()).toMatchObject([{ fireAt: '2027-01-07T17:00' }]);
  });

  test('a deadline at 07:30 tomorrow is not reminded of after it has passed', async () => {
    const phone = await startNewEvent();

    await press('Obligation');
    await type('Day', '8');
    await setTime(/^Time/, '07:30');
    await press('Save');

    expect(phone.alertScheduler.pending()).toMatchObject([{ fireAt: '2027-01-08T07:30' }]);
  });

  test('7 days before repeats 1 week before', async () => {
    await startNewEvent();
    await addCustom('1', 'Weeks');

    await addCustom('7', 'Days');

    expect(screen.getByText('There is already a reminder at this moment')).toBeOnTheScreen();
  });

  test.each([
    ['366', 'Days'],
    ['53', 'Weeks'],
  ])('%s %s before is refused', async (amount, unit) => {
    await startNewEvent();

    await addCustom(amount, unit);

    expect(screen.getByText('Enter 0 to 365 days, or 0 to 52 weeks')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an untouched editor closes at once', async () => {
    await startApp();
    await press('Add event');

    await press('Close');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  test('a changed editor asks first, and can be kept', async () => {
    await startNewEvent();

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ana');
  });

  test('discarding saves nothing', async () => {
    await startNewEvent();

    await press('Close');
    await press('Discard');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });
});
