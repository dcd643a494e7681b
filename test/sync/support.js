// What the sync tests share: an app with some events, and views of what the phone holds.
import { saveEvent } from '../../src/features/events';
import { aDeadline } from '../support/builders';
import { createPhone, startHeadless, workDone } from '../support/headlessApp';

export async function startWith(events, options) {
  const phone = await createPhone(options);
  const app = await startHeadless(phone);
  const saved = [];
  for (const event of events) saved.push(await app.run(saveEvent(event)));
  return { phone, app, scheduler: phone.alertScheduler, saved };
}

export async function advanceTo(scheduler, time) {
  scheduler.advanceTo(time);
  await workDone();
}

export const plannedTimes = (scheduler) =>
  scheduler
    .pending()
    .filter((alert) => alert.eventId !== null)
    .map((alert) => alert.fireAt);

export const deliveredTimes = (scheduler) =>
  scheduler.deliveries.map(({ at }) => new Date(at).toISOString());

export const states = (phone) =>
  phone.sqlite.query('SELECT state FROM alerts').map((row) => row.state);

export const missedCard = (app) => app.store.getState().alerts.missed;

export const daily = (changes) => aDeadline({ recurrence: 'daily', ...changes });
