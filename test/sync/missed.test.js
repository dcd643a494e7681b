// Alerts that could not come on time.
import { dismissMissed, syncAlerts } from '../../src/features/alerts';
import { saveEvent } from '../../src/features/events';
import { IOS_CAPACITY } from '../fakes/alertScheduler';
import { aBirthday, aDeadline } from '../support/builders';
import { startHeadless, workDone } from '../support/headlessApp';
import { advanceTo, daily, missedCard, plannedTimes, startWith, states } from './support';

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

test('reading an old miss on the card does not bring up the ones that it stood for', async () => {
  const { app, phone, scheduler } = await startWith([aBirthday()]);
  phone.phoneSettings.set({ notifications: false });
  app.close();
  scheduler.powerOff();
  scheduler.advanceTo('2028-08-01T12:00');
  scheduler.powerOn();
  const reopened = await startHeadless(phone);

  await reopened.run(dismissMissed());
  await reopened.run(syncAlerts());

  expect(missedCard(reopened)).toEqual([]);
});

test('an old miss is told even though a later alert of its reminder came on time', async () => {
  const { app, phone, scheduler } = await startWith([aDeadline({ recurrence: 'monthly' })], {
    capacity: { alerts: 1, separateAlarms: 0 },
  });
  // The scheduler is left holding only the alert of June.
  scheduler.setClock('2027-06-01T08:00');
  await workDone();
  scheduler.throw();
  scheduler.setClock('2027-01-01T08:00');
  await app.run(syncAlerts());
  app.close();
  scheduler.advanceTo('2027-06-08T12:00');

  const reopened = await startHeadless(phone);

  expect(missedCard(reopened)).toMatchObject([{ fireAt: '2027-05-07T09:00' }]);
});

test('removing a reminder before any sync has seen its miss does not erase the miss', async () => {
  const { app, scheduler, saved } = await startWith([daily()], { capacity: IOS_CAPACITY });
  scheduler.loseAlerts();
  await advanceTo(scheduler, '2027-04-01T12:00');

  await app.run(saveEvent({ ...saved[0], reminders: [] }));

  expect(missedCard(app)).toMatchObject([{ fireAt: '2027-04-01T09:00' }]);
});
