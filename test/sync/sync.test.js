import { answerAlarm, dismissMissed, syncAlerts } from '../../src/features/alerts';
import { deleteEvent, finishDelete, saveEvent, undoDelete } from '../../src/features/events';
import { changeSettings } from '../../src/preferences/preferencesSlice';
import { IOS_CAPACITY } from '../fakes/alertScheduler';
import { aBirthday, aDeadline, anAlarm, aReminder } from '../support/builders';
import { createPhone, startHeadless, workDone } from '../support/headlessApp';

async function startWith(events, options) {
  const phone = await createPhone(options);
  const app = await startHeadless(phone);
  const saved = [];
  for (const event of events) saved.push(await app.run(saveEvent(event)));
  return { phone, app, scheduler: phone.alertScheduler, saved };
}

async function advanceTo(scheduler, time) {
  scheduler.advanceTo(time);
  await workDone();
}

const plannedTimes = (scheduler) =>
  scheduler
    .pending()
    .filter((alert) => alert.eventId !== null)
    .map((alert) => alert.fireAt);
const deliveredTimes = (scheduler) =>
  scheduler.deliveries.map(({ at }) => new Date(at).toISOString());
const states = (phone) => phone.sqlite.query('SELECT state FROM alerts').map((row) => row.state);
const missedCard = (app) => app.store.getState().alerts.missed;

const daily = (changes) => aDeadline({ recurrence: 'daily', ...changes });

describe('planning', () => {
  test('saved three days ahead with a reminder a week before, nothing fires until next year', async () => {
    const reminders = [aReminder({ offsetValue: 1, offsetUnit: 'weeks' })];
    const { scheduler } = await startWith([aBirthday({ month: 1, day: 10, reminders })]);

    expect(scheduler.deliveries).toEqual([]);
    expect(plannedTimes(scheduler)).toEqual(['2028-01-03T09:00', '2029-01-03T09:00']);
  });

  test('a daily event with a reminder 30 days before has alerts for the coming days', async () => {
    const { scheduler } = await startWith([daily({ reminders: [aReminder({ offsetValue: 30 })] })]);

    expect(plannedTimes(scheduler).slice(0, 2)).toEqual(['2027-01-07T09:00', '2027-01-08T09:00']);
  });

  test('a daily reminder is covered for 400 days', async () => {
    const { scheduler } = await startWith([daily()]);

    expect(plannedTimes(scheduler).at(-1)).toBe('2028-02-11T09:00');
  });

  test('a notice asks to open the app where cover runs out', async () => {
    const { scheduler } = await startWith([daily()], { capacity: IOS_CAPACITY });

    expect(scheduler.pending().filter((alert) => alert.eventId === null)).toMatchObject([
      { fireAt: '2027-03-07T09:00', title: 'Open Chimeday to keep your reminders coming' },
    ]);
  });

  test('an early alert names the occasion, its date and the age', async () => {
    const { scheduler } = await startWith([
      aBirthday({ reminders: [aReminder({ offsetValue: 7 })] }),
    ]);

    expect(scheduler.pending()[0].body).toBe('Turns 67 in 7 days · Fri 14 May');
  });

  test('notes never reach the scheduler', async () => {
    const { scheduler } = await startWith([aBirthday({ notes: 'a secret' })]);

    expect(JSON.stringify(scheduler.pending())).not.toContain('a secret');
  });

  test('a new title reaches the alerts already scheduled', async () => {
    const { app, scheduler, saved } = await startWith([aDeadline()]);

    await app.run(saveEvent({ ...saved[0], title: 'VAT return' }));

    expect(scheduler.pending()).toMatchObject([{ title: 'VAT return' }]);
  });

  test('a new time replaces the old alert', async () => {
    const { app, scheduler, saved } = await startWith([aDeadline()]);

    await app.run(
      saveEvent({ ...saved[0], reminders: [{ ...saved[0].reminders[0], time: '10:00' }] }),
    );

    expect(plannedTimes(scheduler)).toEqual(['2027-01-07T10:00']);
  });

  test('a new alarm sound reaches the scheduler', async () => {
    const { app, scheduler } = await startWith([aDeadline()]);

    await app.run(changeSettings({ alarmSound: 'beacon' }));

    expect(scheduler.presentation().tone).toBe('beacon');
  });

  test('a second sync with nothing changed writes nothing', async () => {
    const { app, phone, scheduler } = await startWith([aBirthday(), daily()]);
    const writes = () => [scheduler.writes, phone.sqlite.query('SELECT total_changes()')];
    const before = writes();

    await app.run(syncAlerts());

    expect(writes()).toEqual(before);
  });
});

describe('clocks', () => {
  test('in Berlin, 28 March 2027 08:00 fires at 06:00 UTC', async () => {
    const reminders = [aReminder({ time: '08:00' })];
    const { scheduler } = await startWith([aDeadline({ month: 3, day: 28, reminders })]);

    await advanceTo(scheduler, '2027-03-29T00:00');

    expect(deliveredTimes(scheduler)).toEqual(['2027-03-28T06:00:00.000Z']);
  });

  test('a skipped 02:30 fires on time at 03:30, even after a sync at 03:20', async () => {
    const reminders = [aReminder({ time: '02:30' })];
    const { app, scheduler } = await startWith([aDeadline({ month: 3, day: 28, reminders })]);

    await advanceTo(scheduler, '2027-03-28T03:20');
    await app.run(syncAlerts());
    await advanceTo(scheduler, '2027-03-29T00:00');

    expect(scheduler.deliveries).toMatchObject([
      { at: Date.parse('2027-03-28T03:30+02:00'), missed: false },
    ]);
  });

  test('in Berlin, 31 October 2027 02:30 fires once', async () => {
    const reminders = [aReminder({ time: '02:30' })];
    const { app, scheduler } = await startWith([aDeadline({ month: 10, day: 31, reminders })]);

    await advanceTo(scheduler, Date.parse('2027-10-31T02:10+01:00'));
    await app.run(syncAlerts());
    await advanceTo(scheduler, '2027-11-01T00:00');

    expect(deliveredTimes(scheduler)).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  test('delivered at 09:00 in Berlin, it does not come again in London', async () => {
    const { scheduler } = await startWith([aDeadline()]);
    await advanceTo(scheduler, '2027-01-07T09:10');

    scheduler.travelTo('Europe/London');
    await workDone();
    await advanceTo(scheduler, '2027-01-07T12:00');

    expect(scheduler.deliveries).toHaveLength(1);
  });

  test('a time jumped over by travel comes as missed', async () => {
    const { scheduler } = await startWith([aDeadline()]);

    scheduler.travelTo('Asia/Tokyo');
    await workDone();

    expect(scheduler.deliveries).toMatchObject([{ missed: true }]);
  });

  test('a birthday settled under a wrong clock comes again on its real day', async () => {
    const { app, scheduler } = await startWith([aBirthday()]);
    scheduler.setClock('2027-12-01T08:00');
    await workDone();

    scheduler.setClock('2027-01-07T08:05');
    await app.run(syncAlerts());
    await advanceTo(scheduler, '2027-05-15T00:00');

    expect(scheduler.deliveries.at(-1)).toMatchObject({
      at: Date.parse('2027-05-14T09:00+02:00'),
      missed: false,
    });
  });

  test.each(['pendingIds', 'readOutcomes', 'capacity', 'commit'])(
    'a sync that crosses 09:00 during %s neither cancels nor doubles the 09:00 alert',
    async (call) => {
      const { app, phone, scheduler, saved } = await startWith([aDeadline()]);
      await advanceTo(scheduler, Date.parse('2027-01-07T08:59:59+01:00'));
      const slowCall = scheduler[call];
      jest.spyOn(scheduler, call).mockImplementationOnce((...args) => {
        scheduler.advanceTo(Date.parse('2027-01-07T09:00:01+01:00'));
        return slowCall(...args);
      });

      await app.run(saveEvent({ ...saved[0], title: 'VAT return' }));
      await advanceTo(scheduler, '2027-01-07T12:00');

      expect(scheduler.deliveries).toMatchObject([{ missed: false }]);
      expect(states(phone)).toEqual(['fired']);
    },
  );
});

describe('missed alerts', () => {
  async function switchOffUntil(time, { app, scheduler }) {
    app.close();
    scheduler.powerOff();
    scheduler.advanceTo(time);
    scheduler.powerOn();
  }

  test('a notification shown while the app was closed is not reported as missed', async () => {
    const { app, phone, scheduler } = await startWith([aDeadline()]);
    app.close();
    scheduler.advanceTo('2027-01-09T12:00');

    const reopened = await startHeadless(phone);

    expect(missedCard(reopened)).toEqual([]);
    expect(scheduler.deliveries).toHaveLength(1);
  });

  test('after three days off, one notice stands for a daily reminder’s three misses', async () => {
    const world = await startWith([daily()]);
    await switchOffUntil('2027-01-09T12:00', world);

    const reopened = await startHeadless(world.phone);

    expect(world.scheduler.deliveries).toMatchObject([{ missed: true }]);
    expect(missedCard(reopened)).toMatchObject([{ fireAt: '2027-01-09T09:00' }]);
  });

  test('an alert that the scheduler threw on stays scheduled, and is retried at the next start', async () => {
    const { app, phone, scheduler } = await startWith([]);
    scheduler.throw();
    await app.run(saveEvent(aDeadline()));
    expect(states(phone)).toEqual(['scheduled']);
    app.close();

    scheduler.throw(false);
    await startHeadless(phone);

    expect(plannedTimes(scheduler)).toEqual(['2027-01-07T09:00']);
  });

  test('an alert that the scheduler lost comes as missed at the next start', async () => {
    const { app, phone, scheduler } = await startWith([aDeadline()]);
    app.close();
    scheduler.loseAlerts();
    scheduler.advanceTo('2027-06-01T12:00');

    await startHeadless(phone);

    expect(scheduler.deliveries).toMatchObject([{ title: 'Missed reminder: Tax return' }]);
  });

  test('an alert beyond capacity comes as missed at the next start', async () => {
    const { app, phone, scheduler } = await startWith([daily()], { capacity: IOS_CAPACITY });
    app.close();
    scheduler.advanceTo('2027-06-01T12:00');

    const reopened = await startHeadless(phone);

    expect(missedCard(reopened)).toMatchObject([{ fireAt: '2027-06-01T09:00' }]);
  });

  test('a blocked notification comes as missed once notifications are allowed', async () => {
    const { phone, scheduler } = await startWith([aDeadline()]);
    phone.phoneSettings.set({ notifications: false });
    await advanceTo(scheduler, '2027-01-07T09:05');

    phone.phoneSettings.set({ notifications: true });

    expect(scheduler.deliveries).toMatchObject([{ missed: true }]);
  });

  test('a blocked notification that was read on the missed card is not posted later', async () => {
    const { app, phone, scheduler } = await startWith([aDeadline()]);
    phone.phoneSettings.set({ notifications: false });
    await advanceTo(scheduler, '2027-01-07T09:05');

    await app.run(dismissMissed());
    phone.phoneSettings.set({ notifications: true });

    expect(scheduler.deliveries).toEqual([]);
  });
});

describe('a snoozed alarm', () => {
  async function snoozedAtNine() {
    const world = await startWith([aDeadline({ reminders: [anAlarm()] })]);
    await advanceTo(world.scheduler, '2027-01-07T09:00');
    await world.app.run(answerAlarm(world.scheduler.ringing[0].id, 'snooze'));
    return world;
  }

  test('survives an edit that removes its reminder', async () => {
    const { app, scheduler, saved } = await snoozedAtNine();

    await app.run(saveEvent({ ...saved[0], reminders: [] }));
    await advanceTo(scheduler, '2027-01-07T09:10');

    expect(scheduler.ringing).toHaveLength(1);
  });

  test('ends when its event is deleted', async () => {
    const { app, scheduler, saved } = await snoozedAtNine();

    await app.run(deleteEvent(saved[0]));
    await advanceTo(scheduler, '2027-01-07T09:10');

    expect(scheduler.ringing).toEqual([]);
  });

  test('comes back with an undo', async () => {
    const { app, scheduler, saved } = await snoozedAtNine();

    await app.run(deleteEvent(saved[0]));
    await app.run(undoDelete(saved[0]));
    await advanceTo(scheduler, '2027-01-07T09:10');

    expect(deliveredTimes(scheduler)).toEqual([
      '2027-01-07T08:00:00.000Z',
      '2027-01-07T08:10:00.000Z',
    ]);
  });
});

describe('deleting', () => {
  test('an alert that fell due before the undo still comes', async () => {
    const { app, scheduler, saved } = await startWith([aDeadline()]);
    await app.run(deleteEvent(saved[0]));
    await advanceTo(scheduler, '2027-01-07T09:00');

    await app.run(undoDelete(saved[0]));

    expect(scheduler.deliveries).toMatchObject([{ title: 'Tax return' }]);
  });

  test('once the undo has lapsed, nothing of the event is stored', async () => {
    const { app, phone, saved } = await startWith([aDeadline()]);

    await app.run(deleteEvent(saved[0]));
    await app.run(finishDelete(saved[0]));

    const everything =
      'SELECT id FROM events UNION SELECT id FROM reminders UNION SELECT id FROM alerts';
    expect(phone.sqlite.query(everything)).toEqual([]);
  });
});
