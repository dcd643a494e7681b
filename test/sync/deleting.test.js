// Deleting an event, and undoing that.
import { dismissMissed } from '../../src/features/alerts';
import { deleteEvent, finishDelete, undoDelete } from '../../src/features/events';
import { aDeadline } from '../support/builders';
import { advanceTo, missedCard, startWith } from './support';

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

test('clearing the missed card while an event is deleted leaves its miss for the undo', async () => {
  const { app, phone, scheduler, saved } = await startWith([aDeadline()]);
  phone.phoneSettings.set({ notifications: false });
  await advanceTo(scheduler, '2027-01-07T09:05');
  await app.run(deleteEvent(saved[0]));

  await app.run(dismissMissed());
  await app.run(undoDelete(saved[0]));

  expect(missedCard(app)).toMatchObject([{ fireAt: '2027-01-07T09:00' }]);
});
