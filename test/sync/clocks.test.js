// Daylight saving, travel, a wrong clock, and time passing during a sync.
import { syncAlerts } from '../../src/features/alerts';
import { saveEvent } from '../../src/features/events';
import { IOS_CAPACITY } from '../fakes/alertScheduler';
import { aBirthday, aDeadline, aReminder } from '../support/builders';
import { startHeadless, workDone } from '../support/headlessApp';
import {
  advanceTo,
  daily,
  deliveredTimes,
  missedCard,
  plannedTimes,
  startWith,
  states,
} from './support';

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

describe('a miss that a notice from the wrong future stood for', () => {
  async function correctedTo(time) {
    const { app, phone, scheduler } = await startWith([aDeadline({ recurrence: 'monthly' })]);
    phone.phoneSettings.set({ notifications: false });
    scheduler.setClock('2027-02-07T12:00');
    await workDone();
    scheduler.setClock(time);
    phone.phoneSettings.set({ notifications: true });
    await app.run(syncAlerts());
    return scheduler;
  }

  test('comes as missed once the clock is corrected', async () => {
    const scheduler = await correctedTo('2027-01-07T12:00');

    expect(scheduler.deliveries).toMatchObject([
      { missed: true, body: expect.stringContaining('7 Jan 2027') },
    ]);
  });

  test('comes on time if the correction puts it ahead again', async () => {
    const scheduler = await correctedTo('2027-01-07T08:05');

    await advanceTo(scheduler, '2027-01-07T12:00');

    expect(scheduler.deliveries).toMatchObject([
      { missed: false, at: Date.parse('2027-01-07T09:00+01:00') },
    ]);
  });
});

test('an alert blocked at 09:00 in Berlin comes on time in London once it is allowed', async () => {
  const { app, phone, scheduler } = await startWith([aDeadline()]);
  app.close();
  phone.phoneSettings.set({ notifications: false });
  scheduler.advanceTo('2027-01-07T09:10');

  scheduler.travelTo('Europe/London');
  phone.phoneSettings.set({ notifications: true });
  scheduler.advanceTo('2027-01-07T12:00');

  expect(scheduler.deliveries).toMatchObject([
    { missed: false, at: Date.parse('2027-01-07T09:00Z') },
  ]);
});

test('an unfinished alert that starts over after travel counts against the capacity', async () => {
  const { app, phone, scheduler } = await startWith([daily()], { capacity: IOS_CAPACITY });
  phone.phoneSettings.set({ notifications: false });
  await advanceTo(scheduler, '2027-01-07T09:10');
  scheduler.loseAlerts();

  scheduler.travelTo('Europe/London');
  await app.run(syncAlerts());

  expect(plannedTimes(scheduler)).toHaveLength(IOS_CAPACITY.alerts);
});

test('misses beyond capacity are still told after a clock far in the future is corrected', async () => {
  const { app, phone, scheduler } = await startWith([daily()], { capacity: IOS_CAPACITY });
  app.close();
  scheduler.advanceTo('2027-04-01T12:00');
  phone.phoneSettings.set({ notifications: false });
  scheduler.setClock('2028-04-01T12:00');
  const reopened = await startHeadless(phone);

  scheduler.setClock('2027-04-01T12:00');
  await reopened.run(syncAlerts());

  expect(missedCard(reopened)).toMatchObject([{ fireAt: '2027-04-01T09:00' }]);
});

test('a reminder removed under a clock far in the future still names its last real miss', async () => {
  const { app, phone, scheduler, saved } = await startWith([daily()], { capacity: IOS_CAPACITY });
  phone.phoneSettings.set({ notifications: false });
  scheduler.setClock('2028-01-07T08:00');
  await app.run(saveEvent({ ...saved[0], reminders: [] }));

  scheduler.setClock('2027-06-01T12:00');
  await app.run(syncAlerts());

  expect(missedCard(app)).toMatchObject([{ fireAt: '2027-06-01T09:00' }]);
});

test('a blocked alert that is ahead again counts against the capacity before the scheduler wakes', async () => {
  const { app, phone, scheduler } = await startWith([daily()], { capacity: IOS_CAPACITY });
  phone.phoneSettings.set({ notifications: false });
  await advanceTo(scheduler, '2027-01-07T09:10');

  phone.clock.setZone('Europe/London');
  await app.run(syncAlerts());

  expect(plannedTimes(scheduler)).toHaveLength(IOS_CAPACITY.alerts);
});
