// Gives the scheduler alerts as sync would, and reads back what it recorded.
import en from '../../../src/i18n/locales/en.json';
import { createIphone } from './doubles/iphone';

export const NINE = '2027-01-07T09:00';
export const PRESENTATION = { tone: 'marimba', labels: en.scheduler };

export const notification = (id, fireAt = NINE, changes = {}) => ({
  id,
  reminderId: `reminder-${id}`,
  eventId: `event-${id}`,
  fireAt,
  mode: 'notification',
  title: id,
  body: 'Today',
  missedTitle: `Missed: ${id}`,
  missedBody: 'On Thursday',
  contact: null,
  ...changes,
});

export const alarm = (id, fireAt, changes) =>
  notification(id, fireAt, { mode: 'alarm', ...changes });

export async function handOver(phone, alerts, changes = {}) {
  for (const alert of alerts) phone.scheduler.schedule(alert);
  await phone.scheduler.commit({ presentation: PRESENTATION, readThrough: 0, ...changes });
  await phone.wait(0);
}

/** A phone at 08:00 with the app open. */
export async function iphoneHolding(alerts, options) {
  const phone = createIphone(options);
  await phone.openApp();
  await handOver(phone, alerts);
  return phone;
}

export async function recordOf(phone, id) {
  return (await phone.scheduler.readOutcomes()).find((record) => record.id === id);
}

export async function idsOnAlarmScreen(phone) {
  const records = await phone.scheduler.readOutcomes();
  return records.filter(({ status }) => status === 'ringing').map(({ id }) => id);
}

export async function stayClosedUntil(phone, time) {
  phone.closeApp();
  await phone.waitUntil(time);
}

export const catchLoggedErrors = () => jest.spyOn(console, 'error').mockImplementation(() => {});
