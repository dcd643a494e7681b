// What each step of a story does to the world.
import { readOwnerData } from '../../src/database/backups';
import { dismissMissed } from '../../src/features/alerts';
import { restoreData } from '../../src/features/backup';
import { deleteEvent, finishDelete, saveEvent, undoDelete } from '../../src/features/events';
import { aDeadline } from '../support/builders';

const MINUTE = 60_000;
const UNDO_WITHIN = 5000;

const withIds = (eventId, reminders) =>
  reminders.map((reminder, index) => ({ ...reminder, id: `${eventId}-r${index}` }));

const choose = (world, which) => world.events[which % world.events.length];

async function edit(world, which, changesTo) {
  const event = choose(world, which);
  if (!event) return;
  const edited = { ...event, ...changesTo(event) };
  const events = world.events.map((it) => (it === event ? edited : it));
  await world.change(saveEvent(edited), events);
}

async function whileOff(world, length, meanwhile) {
  world.app.kill();
  world.scheduler.powerOff();
  world.note('power', { isOn: false });
  world.wait(length);
  await meanwhile?.();
  world.scheduler.powerOn();
  await world.happened('power', { isOn: true });
}

function setClockError(world, error) {
  world.note('clockRead');
  world.scheduler.setClock(world.trueNow + error);
  world.clockError = error;
  return world.happened('clockMoved', { corrected: error === 0 });
}

export const actions = {
  open: (world) => world.open(),
  leave: (world) => world.phone.lifecycle.leave(),
  close: (world) => world.app.kill(),

  add(world, { event: { timing, reminders } }) {
    world.eventsAdded += 1;
    const id = `e${world.eventsAdded}`;
    const event = aDeadline({ id, ...timing, reminders: withIds(id, reminders) });
    return world.change(saveEvent(event), [...world.events, event]);
  },

  rename: (world, { which }) => edit(world, which, () => ({ title: `Title ${which}` })),

  redate: (world, { which, timing }) => edit(world, which, () => timing),

  changeReminders: (world, { which, reminders }) =>
    edit(world, which, ({ id }) => ({ reminders: withIds(id, reminders) })),

  swapModes: (world, { which }) =>
    edit(world, which, ({ reminders }) => ({
      reminders: reminders.map((it) => ({
        ...it,
        mode: it.mode === 'alarm' ? 'notification' : 'alarm',
      })),
    })),

  async remove(world, { which, undo }) {
    const event = choose(world, which);
    if (!event) return;
    const before = world.events;
    const others = before.filter((it) => it !== event);
    await world.change(deleteEvent(event), others, { undoable: event });
    const diedBeforeDeleting = world.events === before;
    if (diedBeforeDeleting) return;

    world.wait(UNDO_WITHIN);
    await world.app.settle();
    if (undo && world.app.isRunning) await world.change(undoDelete(event), before);
    else await world.app.run(finishDelete(event));
    if (world.events === others) world.note('deletedForGood');
  },

  backUp: (world) =>
    world.useApp(async (_dispatch, _getState, { database }) => {
      world.backup = { data: await database.transaction(readOwnerData), events: world.events };
    }),

  async restore(world) {
    if (!world.backup) return;
    const { data, events } = world.backup;
    await world.change(restoreData(data), events, { restored: true });
  },

  readMissedCard: (world) =>
    world.useApp((dispatch, getState) => {
      world.note('readMissedCard', { rows: getState().alerts.missed });
      return dispatch(dismissMissed());
    }),

  switchOff: (world, { length }) => whileOff(world, length),

  fly: (world, { length, zone }) => whileOff(world, length, () => actions.travel(world, { zone })),

  travel(world, { zone }) {
    world.note('clockRead');
    world.scheduler.travelTo(zone);
    return world.happened('clockMoved');
  },

  async setClockWrong(world, { error }) {
    if (world.clockError !== 0) return;
    world.ranUnderWrongClock = false;
    await setClockError(world, error);
  },

  async correctClock(world) {
    const error = world.clockError;
    if (error === 0) return;
    // On the minute, so that the scheduler and the next sync agree on what is 48 hours ahead.
    world.wait(MINUTE - (world.now % MINUTE));
    await world.app.settle();
    await setClockError(world, 0);

    // A plan made in the future holds nothing for today, so the phone asks for the app to be opened.
    if (error > 0 && world.ranUnderWrongClock) {
      world.note('askedToOpen');
      world.app.writesLeft = Infinity;
      await world.open();
    }
  },

  setPermissions(world, { noNotifications, noExactAlarms }) {
    world.phone.phoneSettings.set({ notifications: !noNotifications, exactAlarms: !noExactAlarms });
    return world.happened('permission', { canNotify: !noNotifications });
  },

  setSchedulerFailing(world, { failing }) {
    world.schedulerFailing = failing;
    world.scheduler.throw(failing);
  },

  loseAlerts(world) {
    world.scheduler.loseAlerts();
    return world.happened('schedulerEmptied');
  },
};
