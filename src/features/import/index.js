export { importEvents } from './importEvents';
export { findCandidates, refreshContacts } from './refreshContacts';
