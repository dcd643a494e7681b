// Turns the candidates that the owner ticked into events.
import { updateSettings } from '../../database/settings';
import { MAX_EVENTS } from '../../domain/limits';
import { settingsChanged } from '../../preferences/preferencesSlice';
import { keepPhotos } from '../contact-link';
import {
  completeEvent,
  excludeFromImport,
  selectEvents,
  storeEvents,
  TooManyEventsError,
} from '../events';

export async function toImportedEvents(candidates, reminders, services, onProgress) {
  const events = await keepPhotos(candidates, services, onProgress);
  return events.map(({ hasOwnReminders, ...event }) =>
    completeEvent(
      { ...event, source: 'import', reminders: hasOwnReminders ? event.reminders : reminders },
      services.clock.now(),
    ),
  );
}

/** `refused` candidates are kept from auto-import; `settings` change in the same transaction. */
export const importEvents =
  ({ chosen, reminders, refused = [], settings = {}, onProgress }) =>
  async (dispatch, getState, services) => {
    if (selectEvents(getState()).length + chosen.length > MAX_EVENTS)
      throw new TooManyEventsError();
    const events = await toImportedEvents(chosen, reminders, services, onProgress);
    await dispatch(
      storeEvents(events, async (sql) => {
        await excludeFromImport(
          sql,
          refused.map(({ event }) => event),
        );
        await updateSettings(sql, settings);
      }),
    );
    dispatch(settingsChanged(settings));
  };
