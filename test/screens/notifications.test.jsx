import { screen } from '@testing-library/react-native';
import {
  happens,
  launch,
  powerOffUntil,
  press,
  quit,
  relaunch,
  startApp,
  tray,
  waitUntil,
} from '../support/app';
import { aDeadline, aReminder } from '../support/builders';

describe('the missed-reminder notice', () => {
  test.each([
    ['en', 'Missed reminder', '7 Jan 2027'],
    ['de', 'Verpasste Erinnerung', '7. Jan. 2027'],
    ['es', 'Recordatorio perdido', '7 ene 2027'],
    ['fr', 'Rappel manqué', '7 janv. 2027'],
    ['hi', 'छूटा', '7 जन॰ 2027'],
    ['it', 'Promemoria perso', '7 gen 2027'],
    ['ja', '見逃した', '2027年1月7日'],
    ['pl', 'przypomnienie', '7 sty 2027'],
    ['pt', 'Lembrete perdido', '7 de jan. de 2027'],
    ['ru', 'Пропущен', '7 янв. 2027'],
    ['zh', '错过', '2027年1月7日'],
  ])(
    'due 23:55 and off until 00:10, one notice in %s names yesterday',
    async (language, words, date) => {
      const events = [aDeadline({ reminders: [aReminder({ time: '23:55' })] })];
      const phone = await startApp({ now: '2027-01-07T23:50', events, settings: { language } });

      powerOffUntil(phone, '2027-01-08T00:10');
      await launch(phone);

      expect(phone.alertScheduler.deliveries).toMatchObject([
        { title: expect.stringContaining(words), body: expect.stringContaining(date) },
      ]);
    },
  );
});

describe('the missed card', () => {
  async function startAfterMissing(events) {
    const phone = await startApp({ events });
    powerOffUntil(phone, '2027-01-08T10:00');
    await launch(phone);
    return phone;
  }

  test('stays for months until it is dismissed', async () => {
    const phone = await startAfterMissing([aDeadline()]);

    await waitUntil(phone, '2027-06-01T10:00');
    await relaunch(phone);

    expect(screen.getByText('1 missed reminder')).toBeOnTheScreen();
  });

  test('once dismissed, does not come back', async () => {
    const phone = await startAfterMissing([aDeadline()]);

    await press('Got it');
    await relaunch(phone);

    expect(screen.queryByText('1 missed reminder')).toBeNull();
  });

  test('leads to the full list when there are many', async () => {
    await startAfterMissing(Array.from({ length: 5 }, () => aDeadline()));

    await press('Show all');

    expect(screen.getAllByText(/^Due on/)).toHaveLength(5);
  });

  test('says "may have" of a notification that iOS cannot confirm', async () => {
    const phone = await startAfterMissing([aDeadline()]);
    phone.sqlite.query("UPDATE alerts SET outcome = 'unconfirmed'");

    await relaunch(phone);

    expect(screen.getByText('You may have missed these')).toBeOnTheScreen();
  });
});

describe('tapping a notification', () => {
  async function startNotified(event = aDeadline()) {
    const phone = await startApp({ events: [event] });
    await waitUntil(phone, '2027-01-07T09:00');
    return { phone, tap: (action) => phone.alertScheduler.tap(tray(phone)[0].id, action) };
  }

  test('opens its event', async () => {
    const { tap } = await startNotified();

    await happens(tap);

    expect(screen.getByRole('header', { name: 'Tax return' })).toBeOnTheScreen();
  });

  test('opens its event from a cold start', async () => {
    const { phone, tap } = await startNotified();
    quit(phone);

    tap();
    await launch(phone);

    expect(screen.getByRole('header', { name: 'Tax return' })).toBeOnTheScreen();
  });

  test('on a greeting button greets the person', async () => {
    const { phone, tap } = await startNotified(aDeadline({ contactPhone: '+447700900123' }));

    await happens(() => tap('sms'));

    expect(phone.links.opened).toEqual(['sms:+447700900123']);
  });

  test('of a deleted event says that it is gone', async () => {
    const { tap } = await startNotified();
    await press(/^Tax return/);
    await press('Delete');

    await happens(tap);

    expect(screen.getByText('This event no longer exists')).toBeOnTheScreen();
  });
});
