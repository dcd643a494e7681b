// Opening the app: load the data, then keep up with the phone for as long as the app runs.
import { createSlice } from '@reduxjs/toolkit';
import { readBackupStatus, readPhotoNames } from '../database/backups';
import { purgeDeleted, readEvents } from '../database/events';
import { readSettings } from '../database/settings';
import { healthRead, syncAlerts } from '../features/alerts';
import { backupStatusChanged } from '../features/backup';
import { eventsLoaded } from '../features/events';
import { refreshContacts } from '../features/import';
import { phoneLocaleRead, settingsChanged } from '../preferences/preferencesSlice';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: 'opening',
  reducers: { opened: () => 'ready', failedToOpen: () => 'failed' },
});

export const selectStartup = startupSlice.selectSlice;

export const openData =
  () =>
  async (dispatch, _, { database, reportError }) => {
    try {
      const { settings, events, backupStatus } = await database.transaction(async (sql) => {
        // An undo that was on offer when the app closed has lapsed.
        await purgeDeleted(sql);
        return {
          settings: await readSettings(sql),
          events: await readEvents(sql),
          backupStatus: await readBackupStatus(sql),
        };
      });
      dispatch(settingsChanged(settings));
      dispatch(eventsLoaded(events));
      dispatch(backupStatusChanged(backupStatus));
      dispatch(startupSlice.actions.opened());
    } catch (error) {
      reportError(error);
      dispatch(startupSlice.actions.failedToOpen());
    }
  };

const tidyUp =
  () =>
  async (dispatch, _, { database, lifecycle, photos }) => {
    await lifecycle.whenIdle();
    await photos.keepOnly(await database.transaction(readPhotoNames));
    await dispatch(refreshContacts());
  };

/** Call it once the data is open. Returns the function that stops it. */
export const followPhone = () => (dispatch, _, services) => {
  const { alertScheduler, clock, lifecycle, phoneLocale, phoneSettings, reportError } = services;
  let zone = clock.zone();

  async function catchUp() {
    alertScheduler.catchUp().catch(reportError);
    // Each of these asks for a sync. With no wait between them, they share one.
    try {
      dispatch(healthRead(await phoneSettings.read()));
    } catch (error) {
      reportError(error);
    }
    dispatch(phoneLocaleRead(phoneLocale.read()));
  }

  function checkZone() {
    if (clock.zone() === zone) return;
    zone = clock.zone();
    clock.adoptZone().then(() => dispatch(syncAlerts()), reportError);
  }

  const subscriptions = [
    alertScheduler.onFired(() => dispatch(syncAlerts())),
    lifecycle.onForeground(checkZone),
    lifecycle.onForeground(catchUp),
    clock.onTick(checkZone),
  ];
  catchUp();
  dispatch(tidyUp()).catch(reportError);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};
