export { EventRow } from './components/EventRow';
export { ReminderList } from './components/ReminderList';
export { agendaOf, byTimeOfDay } from './domain/agenda';
export {
  eventRemoved,
  eventsLoaded,
  eventsSlice,
  eventsStored,
  selectEvents,
  selectEventsById,
} from './eventsSlice';
export {
  completeEvent,
  deleteEvent,
  excludeFromImport,
  finishDelete,
  saveEvent,
  storeEvents,
  TooManyEventsError,
  undoDelete,
} from './eventWrites';
export { useAttemptSave } from './hooks/useAttemptSave';
export { relink } from './relink';
export { EventDetailScreen } from './screens/EventDetailScreen';
export { EventEditorScreen } from './screens/EventEditorScreen';
export { UpcomingScreen } from './screens/UpcomingScreen';
