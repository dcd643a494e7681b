// Replaces everything with a backup that has already been checked.
import { replaceOwnerData } from '../../database/backups';
import { settingsChanged } from '../../preferences/preferencesSlice';
import { eventsLoaded, selectEvents } from '../events';
import { dataRestored } from './backupSlice';

/** A backup carries no photos, but this phone may still have them. */
function withKnownPhotos(events, currentEvents) {
  const personOf = ({ id, contactName }) => `${id} ${contactName}`;
  const photos = new Map(currentEvents.map((event) => [personOf(event), event.contactPhotoUri]));
  return events.map((event) => ({
    ...event,
    contactPhotoUri: event.contactPhotoUri ?? photos.get(personOf(event)) ?? null,
  }));
}

export const restoreData =
  (backup) =>
  async (dispatch, getState, { database, clock }) => {
    const { lastRescheduleAt, ...chosenSettings } = backup.settings;
    const data = {
      events: withKnownPhotos(backup.events, selectEvents(getState())),
      settings: { ...chosenSettings, onboarded: true },
      exclusions: backup.exclusions,
    };
    await database.transaction((sql) => replaceOwnerData(sql, data, clock.now()));
    dispatch(settingsChanged(data.settings));
    dispatch(eventsLoaded(data.events));
    dispatch(dataRestored());
  };
