export { eventRemoved, eventsLoaded, eventsSlice, eventsStored, selectEvents } from './eventsSlice';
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
export { relink } from './relink';
