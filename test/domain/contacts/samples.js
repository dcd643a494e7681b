// People and short calls shared by the tests of the contact rules.
import { findImportCandidates } from '../../../src/domain/contacts/importCandidates';
import { relinkEvents } from '../../../src/domain/contacts/relink';
import { NO_CONTACT } from '../../../src/domain/eventSchema';

export const today = '2027-01-07';

export const mobile = (number) => ({ label: 'mobile', number });
export const landline = { label: 'home', number: '020 7946 0000' };
export const birthday = (text) => ({ type: 'birthday', text });
export const anniversary = (text) => ({ type: 'anniversary', text });

export const ana = {
  id: '1',
  name: 'Ana Silva',
  phones: [mobile('07700 900123')],
  photoUri: 'content://photos/ana',
  dates: [birthday('1990-05-14')],
};

export const ben = {
  id: '2',
  name: 'Ben Okafor',
  phones: [mobile('07700 900456')],
  photoUri: null,
  dates: [birthday('--12-24')],
};

export const twins = [
  { ...ana, phones: [landline] },
  { ...ana, id: '3', name: 'Bea Silva', phones: [landline], photoUri: null },
];

export const preview = (contacts, { events = [], exclusions = [] } = {}) =>
  findImportCandidates({ contacts, events, exclusions, regionCode: 'GB', today });

/** The events that auto-import would add. */
export const newEvents = (contacts, stored) =>
  preview(contacts, stored)
    .candidates.filter(({ present, excluded }) => !present && !excluded)
    .map(({ event }) => event);

export const relink = (contacts, events, options) =>
  relinkEvents({ contacts, events, regionCode: 'GB', today, followDates: true, ...options });

export const typedIn = (fields) => ({
  ...newEvents([ana])[0],
  ...NO_CONTACT,
  importedDate: null,
  ...fields,
});
