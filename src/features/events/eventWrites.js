// Saving and deleting events.
import { nanoid } from 'nanoid';
import { countEvents, markDeleted, purgeDeleted, writeEvents } from '../../database/events';
import { addExclusions } from '../../database/exclusions';
import { exclusionFor } from '../../domain/contacts/importCandidates';
import { MAX_EVENTS } from '../../domain/limits';
import { eventRemoved, eventsStored, selectEventsById } from './eventsSlice';

export class TooManyEventsError extends Error {}

/** Gives what the owner chose its ids and timestamps. */
export function completeEvent(event, now) {
  const savedAt = new Date(now).toISOString();
  return {
    source: 'manual',
    importedDate: null,
    createdAt: savedAt,
    ...event,
    id: event.id ?? nanoid(),
    updatedAt: savedAt,
    reminders: event.reminders.map((reminder) => ({ ...reminder, id: reminder.id ?? nanoid() })),
  };
}

export const excludeFromImport = (sql, events) =>
  addExclusions(sql, events.map(exclusionFor).filter(Boolean));

/** Stores the events, and whatever `alsoWrite(sql)` writes, in one transaction. */
export const storeEvents =
  (events, alsoWrite) =>
  async (dispatch, _, { database, clock }) => {
    await database.transaction(async (sql) => {
      await writeEvents(sql, events, clock.now());
      if ((await countEvents(sql)) > MAX_EVENTS) throw new TooManyEventsError();
      await alsoWrite?.(sql);
    });
    dispatch(eventsStored(events));
  };

export const saveEvent =
  (fields) =>
  async (dispatch, getState, { clock }) => {
    const previous = selectEventsById(getState())[fields.id];
    const event = completeEvent({ ...previous, ...fields }, clock.now());
    // Auto-import would otherwise see the date as new again.
    const letsGoOfContact =
      previous?.contactId &&
      (previous.contactId !== event.contactId || previous.type !== event.type);
    if (letsGoOfContact) event.importedDate = null;
    await dispatch(
      storeEvents([event], (sql) => excludeFromImport(sql, letsGoOfContact ? [previous] : [])),
    );
    return event;
  };

export const deleteEvent =
  (event) =>
  async (dispatch, _, { database }) => {
    await database.transaction(async (sql) => {
      await markDeleted(sql, event.id, true);
      await excludeFromImport(sql, [event]);
    });
    dispatch(eventRemoved(event.id));
  };

export const undoDelete =
  (event) =>
  async (dispatch, _, { database }) => {
    const found = await database.transaction((sql) => markDeleted(sql, event.id, false));
    if (!found) throw new Error('The event is gone for good');
    dispatch(eventsStored([event]));
  };

export const finishDelete =
  (event) =>
  (_dispatch, _getState, { database }) =>
    database.transaction((sql) => purgeDeleted(sql, event.id));
