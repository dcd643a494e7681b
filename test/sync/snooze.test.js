// A snooze outlives what sync does meanwhile.
import { answerAlarm } from '../../src/features/alerts';
import { deleteEvent, saveEvent, undoDelete } from '../../src/features/events';
import { aDeadline, anAlarm } from '../support/builders';
import { advanceTo, deliveredTimes, startWith } from './support';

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
