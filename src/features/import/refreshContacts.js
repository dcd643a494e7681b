// The check at each start: finds linked people again and, with auto-import on, adds new dates.
import { writeEvents } from '../../database/events';
import { readExclusions } from '../../database/exclusions';
import { findImportCandidates } from '../../domain/contacts/importCandidates';
import { MAX_EVENTS } from '../../domain/limits';
import { onTheDay } from '../../domain/reminders';
import { dayOf, wallTimeAt } from '../../domain/wallTime';
import { selectLocale, selectSettings } from '../../preferences/preferencesSlice';
import { canRead } from '../contact-link';
import { completeEvent, eventsStored, relink, selectEvents } from '../events';
import { toImportedEvents } from './importEvents';

export const importRemindersOf = (settings) =>
  settings.importReminders ?? [onTheDay(settings.defaultTime)];

const matchingInput = (contacts, state, { clock }) => ({
  contacts,
  events: selectEvents(state),
  regionCode: selectLocale(state).region,
  today: dayOf(wallTimeAt(clock.now())),
});

export const findCandidates = (contacts) => async (_, getState, services) => {
  const exclusions = await services.database.transaction(readExclusions);
  return findImportCandidates({ ...matchingInput(contacts, getState(), services), exclusions });
};

const findNewEvents = (contacts) => async (dispatch, getState, services) => {
  const { candidates } = await dispatch(findCandidates(contacts));
  const room = MAX_EVENTS - selectEvents(getState()).length;
  const fresh = candidates.filter(({ present, excluded }) => !present && !excluded).slice(0, room);
  return toImportedEvents(fresh, importRemindersOf(selectSettings(getState())), services);
};

export const refreshContacts = () => async (dispatch, getState, services) => {
  const { autoImport } = selectSettings(getState());
  const hasPeople = selectEvents(getState()).some(
    (event) => event.contactName ?? event.contactPhone,
  );
  if (!(autoImport || hasPeople) || !canRead(await services.contacts.readAccess())) return;

  const contacts = await services.contacts.readAll();
  const input = matchingInput(contacts, getState(), services);
  const relinked = await relink({ ...input, followDates: autoImport }, services);
  const added = autoImport ? await dispatch(findNewEvents(contacts)) : [];
  const now = services.clock.now();
  const changed = [...relinked.map((event) => completeEvent(event, now)), ...added];
  if (changed.length === 0) return;

  const stored = await services.database.transaction(async (sql) => {
    // Writing now would overwrite whatever the owner changed while photos were being copied.
    if (selectEvents(getState()) !== input.events) return false;
    await writeEvents(sql, changed, now);
    return true;
  });
  await dispatch(stored ? eventsStored(changed) : refreshContacts());
};
