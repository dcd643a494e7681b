import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { personKey } from '../../../domain/contacts/people';
import { useWording } from '../../../i18n/WordingProvider';
import { agendaOf, selectEvents } from '../../events';

function groupByPerson(entries) {
  const people = new Map();
  for (const entry of entries) {
    const { event } = entry;
    const key = personKey(event);
    if (key === null) continue;
    if (!people.has(key))
      people.set(key, { key, name: event.contactName ?? event.contactPhone, entries: [] });
    people.get(key).entries.push(entry);
  }
  return [...people.values()];
}

/** Linked people by name, as `{ key, name, entries }` with each one's soonest event first. */
export function usePeople(today) {
  const { compareNames } = useWording();
  const events = useSelector(selectEvents);
  return useMemo(
    () => groupByPerson(agendaOf(events, today)).sort((a, b) => compareNames(a.name, b.name)),
    [compareNames, events, today],
  );
}
