// Brings linked events up to date with the phone's contacts.
import { relinkEvents } from '../../domain/contacts/relink';
import { keepPhotos } from '../contact-link';

/** Returns the events that changed. `found` is as `relinkEvents` takes it. */
export async function relink(found, services) {
  const before = new Set(found.events);
  const withPhotos = await keepPhotos(relinkEvents(found), services);
  return withPhotos.filter((event) => !before.has(event));
}
