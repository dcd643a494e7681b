// What a save hands to the scheduler.
import { syncAlerts } from '../../src/features/alerts';
import { saveEvent } from '../../src/features/events';
import { changeSettings } from '../../src/preferences/preferencesSlice';
import { IOS_CAPACITY } from '../fakes/alertScheduler';
import { aBirthday, aDeadline, aReminder } from '../support/builders';
import { workDone } from '../support/headlessApp';
import { daily, plannedTimes, startWith } from './support';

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

test('a return to the app runs one sync', async () => {
  const { phone, scheduler } = await startWith([aBirthday()]);
  const pendingIds = jest.spyOn(scheduler, 'pendingIds');

  phone.lifecycle.enter();
  await workDone();

  expect(pendingIds).toHaveBeenCalledTimes(1);
});

test('an alert’s Call button keeps the number’s extension', async () => {
  const { scheduler } = await startWith([aBirthday({ contactPhone: '+442079460222,12' })]);

  expect(scheduler.pending()[0].contact).toMatchObject({
    phone: '+442079460222,12',
    whatsapp: '442079460222',
  });
});
