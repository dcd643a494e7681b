import { screen } from '@testing-library/react-native';
import { openTab, press, startApp, storedEvents, type } from '../support/app';
import { aBirthday, aDeadline } from '../support/builders';

async function openCalendar(events) {
  const phone = await startApp({ events });
  await openTab('Calendar');
  return phone;
}

const dottedDays = () =>
  screen
    .queryAllByLabelText(/has events$/)
    .map((day) => Number(day.props.accessibilityLabel.match(/\d+/)));

test('each day with an occurrence has a dot, from the event’s start on', async () => {
  await openCalendar([aDeadline({ day: 12, recurrence: 'weekly' })]);

  expect(dottedDays()).toEqual([12, 19, 26]);
});

test('the arrow turns to the next month', async () => {
  await openCalendar([aDeadline({ day: 31, recurrence: 'monthly' })]);

  await press('Next month');

  expect(dottedDays()).toEqual([28]);
});

test('a day lists its events, and each opens', async () => {
  await openCalendar([aDeadline({ day: 12 })]);

  await press(/^Tuesday 12 January/);
  await press(/^Tax return/);

  expect(screen.getByText('Due in 5 days · once')).toBeOnTheScreen();
});

test('a month in a past year shows the age reached then', async () => {
  await openCalendar([aBirthday()]);

  await press(/Go to a month$/);
  await press('Previous year');
  await press('May');
  await press(/^Thursday 14 May/);

  expect(screen.getByText(/14 May 2026 · turned 66$/)).toBeOnTheScreen();
});

test('one tap goes back to today', async () => {
  await openCalendar([]);
  await press('Previous month');

  await press('Go to today');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Thursday 7 January');
});

test('the add button starts an event on the chosen day', async () => {
  const phone = await openCalendar([]);
  await press('Next month');
  await press('Saturday 20 February');

  await press('Add event');
  await type('Title', 'Dentist');
  await press('Other');
  await press('Save');

  expect(storedEvents(phone)).toMatchObject([{ year: 2027, month: 2, day: 20 }]);
});
