import { fireEvent, screen } from '@testing-library/react-native';
import * as occurrences from '../../src/domain/occurrences';
import {
  happens,
  press,
  relaunch,
  search,
  setTextScale,
  startApp,
  storedEvents,
  waitUntil,
} from '../support/app';
import { aBirthday, aDeadline, anAlarm } from '../support/builders';

const groups = () =>
  screen
    .getAllByRole('header')
    .slice(1)
    .map((header) => header.props.children);

const deleteRow = (name) =>
  happens(() =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );

describe('the list', () => {
  test.each([
    [7, 1, 'Today'],
    [10, 1, 'This week'],
    [11, 1, 'This month'],
    [1, 2, 'Later'],
    [6, 1, 'Past'],
  ])('on Thursday 7 January, an event on %i/%i stands under %s', async (day, month, group) => {
    await startApp({ events: [aDeadline({ day, month })] });

    expect(groups()).toEqual([group]);
  });

  test('where weeks start on Sunday, the coming Sunday is not this week', async () => {
    await startApp({ events: [aDeadline({ day: 10 })], locale: { firstWeekday: 0 } });

    expect(groups()).toEqual(['This month']);
  });

  test('past events close the list', async () => {
    await startApp({ events: [aDeadline({ day: 1 }), aBirthday(), aDeadline()] });

    expect(groups()).toEqual(['Today', 'Later', 'Past']);
  });

  test('late on a birthday it is still today', async () => {
    await startApp({
      now: '2027-01-01T22:00',
      events: [aBirthday({ year: 1990, month: 1, day: 1 })],
    });

    expect(groups()).toEqual(['Today']);
    expect(screen.getByText('Turns 37 today · Fri 1 Jan')).toBeOnTheScreen();
  });

  test('it turns over at midnight while open', async () => {
    const phone = await startApp({ events: [aBirthday({ month: 1, day: 8 })] });

    await waitUntil(phone, '2027-01-08T00:00');

    expect(groups()).toEqual(['Today']);
  });

  test('dates and times follow the phone’s region', async () => {
    await startApp({
      events: [aDeadline({ day: 8 })],
      locale: { region: 'US', uses24Hours: false },
    });

    expect(screen.getByText('Fri, Jan 8 · 5:00 PM')).toBeOnTheScreen();
  });

  test('with text at 200%, a row keeps to one column', async () => {
    setTextScale(2);

    await startApp({ events: [aBirthday()] });

    expect(screen.getByText('Fri 14 May · turns 67 · in 127 days')).toBeOnTheScreen();
  });

  test('a screen reader hears a row as one sentence', async () => {
    await startApp({ events: [aBirthday({ reminders: [anAlarm()] })] });

    expect(
      screen.getByLabelText("Mum's birthday, Friday 14 May, in 127 days, turns 67, with an alarm"),
    ).toBeOnTheScreen();
  });

  test('of a thousand events, only about a screenful is mounted', async () => {
    await startApp({ events: Array.from({ length: 1000 }, () => aBirthday({ reminders: [] })) });

    expect(screen.getAllByText("Mum's birthday").length).toBeLessThan(30);
  });
});

describe('search and filter', () => {
  const events = [
    aBirthday({ title: 'Renée Müller' }),
    aBirthday({ title: 'Łukasz' }),
    aDeadline(),
  ];

  test.each([
    ['MULLER renee', 'Renée Müller'],
    ['lukasz', 'Łukasz'],
  ])('"%s" finds %s', async (query, title) => {
    await startApp({ events });

    await search('Search events', query);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText('Tax return')).toBeNull();
  });

  test('a keystroke works out no occurrence again', async () => {
    await startApp({ events });
    const nextOccurrences = jest.spyOn(occurrences, 'nextOccurrences');

    await search('Search events', 'r');

    expect(nextOccurrences).not.toHaveBeenCalled();
    nextOccurrences.mockRestore();
  });

  test('a chip keeps one type', async () => {
    await startApp({ events });

    await press('Obligations');

    expect(groups()).toEqual(['Today']);
  });

  test('when nothing matches, one tap shows everything again', async () => {
    await startApp({ events });
    await search('Search events', 'zzz');

    await press('Show all events');

    expect(screen.getByText('Tax return')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('cancels the event’s alerts at once', async () => {
    const phone = await startApp({ events: [aBirthday()] });

    await deleteRow(/^Mum/);

    expect(phone.alertScheduler.pending()).toEqual([]);
  });

  test('undo brings back the event and its alerts', async () => {
    const phone = await startApp({ events: [aBirthday()] });
    const alerts = phone.alertScheduler.pending();
    await deleteRow(/^Mum/);

    await press('Undo');

    expect(screen.getByText("Mum's birthday")).toBeOnTheScreen();
    expect(phone.alertScheduler.pending()).toEqual(alerts);
  });

  test('after five seconds the event is gone for good', async () => {
    const phone = await startApp({ events: [aBirthday()] });
    await deleteRow(/^Mum/);

    await happens(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByText('Undo')).toBeNull();
    expect(phone.sqlite.query('SELECT id FROM events')).toEqual([]);
  });

  test('stands if the app closes while undo is on offer', async () => {
    const phone = await startApp({ events: [aBirthday()] });
    await deleteRow(/^Mum/);

    await relaunch(phone);

    expect(phone.sqlite.query('SELECT id FROM events')).toEqual([]);
  });

  test('works from the event’s own screen too', async () => {
    const phone = await startApp({ events: [aBirthday()] });
    await press(/^Mum/);

    await press('Delete');

    expect(storedEvents(phone)).toEqual([]);
    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });
});
