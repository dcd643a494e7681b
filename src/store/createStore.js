import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import {
  alertsSlice,
  createAlertSync,
  healthRead,
  healthSlice,
  missedDismissed,
  syncAlerts,
} from '../features/alerts';
import { backupSlice, dataRestored, noteChange } from '../features/backup';
import { contactsAllowed } from '../features/contact-link';
import { eventRemoved, eventsLoaded, eventsSlice, eventsStored } from '../features/events';
import { refreshContacts } from '../features/import';
import {
  phoneLocaleRead,
  preferencesSlice,
  settingsChanged,
} from '../preferences/preferencesSlice';
import { startupSlice } from './startup';

// Work that follows a change, whichever screen made it.
const REACTIONS = [
  {
    after: [
      eventsLoaded,
      eventsStored,
      eventRemoved,
      settingsChanged,
      phoneLocaleRead,
      healthRead,
      missedDismissed,
    ],
    run: syncAlerts,
  },
  { after: [eventsStored, eventRemoved], run: noteChange },
  { after: [dataRestored, contactsAllowed], run: refreshContacts },
];

export function createStore(services) {
  const listener = createListenerMiddleware({ onError: (error) => services.reportError(error) });
  const store = configureStore({
    reducer: combineSlices(
      startupSlice,
      preferencesSlice,
      eventsSlice,
      alertsSlice,
      healthSlice,
      backupSlice,
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, alertSync: createAlertSync(services) } },
        // These development checks would walk every event on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });

  // Even the screen for a database that will not open needs a language.
  store.dispatch(phoneLocaleRead(services.phoneLocale.read()));

  for (const { after, run } of REACTIONS) {
    listener.startListening({
      matcher: isAnyOf(...after),
      effect: (_, { dispatch }) => dispatch(run()),
    });
  }
  return store;
}
