import { personKey } from '../../../src/domain/contacts/people';

const ana = { contactId: '1', contactName: 'Ana Silva', contactPhone: '+447700900123' };

test('events that use different numbers of one person share a key', () => {
  expect(personKey({ ...ana, contactPhone: '+442079460000' })).toBe(personKey(ana));
});

test('case, accents and word order do not split a person', () => {
  expect(personKey({ ...ana, contactName: 'SILVA, Aná' })).toBe(personKey(ana));
});

test('a stale id does not merge two people', () => {
  expect(personKey({ ...ana, contactName: 'Ben Okafor' })).not.toBe(personKey(ana));
});

test('namesakes from a file are told apart by their numbers', () => {
  const fromFile = { ...ana, contactId: null };
  expect(personKey({ ...fromFile, contactPhone: '+447700900456' })).not.toBe(personKey(fromFile));
});

test('an event with no name and no number has no person', () => {
  expect(personKey({ contactId: '1', contactName: null, contactPhone: null })).toBeNull();
});
