// The grouped events, under the search field and the type filter.
import { useMemo, useState } from 'react';
import { AddButton } from '../../../components/AddButton';
import { Chips } from '../../../components/Chips';
import { List } from '../../../components/List';
import { Message } from '../../../components/Message';
import { SearchField } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/Section';
import { EVENT_TYPES } from '../../../domain/eventSchema';
import { createSearch } from '../../../domain/search';
import { useToday } from '../../../hooks/useClock';
import { useWording } from '../../../i18n/WordingProvider';
import { agendaOf, withGroupNames } from '../domain/agenda';
import { UpcomingEntry } from './UpcomingEntry';

const textOf = ({ event }) => `${event.title} ${event.contactName ?? ''} ${event.notes}`;
const isGroupName = (item) => typeof item === 'string';

export function UpcomingList({ events, header, onAdd }) {
  const { t, locale } = useWording();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [type, setType] = useState('all');

  const search = useMemo(() => createSearch(agendaOf(events, today), textOf), [events, today]);
  const items = useMemo(() => {
    const found = search(query).filter(({ event }) => type === 'all' || event.type === type);
    return withGroupNames(found, today, locale.firstWeekday);
  }, [locale.firstWeekday, query, search, today, type]);

  function showAll() {
    setQuery('');
    setType('all');
  }

  const filters = ['all', ...EVENT_TYPES].map((value) => ({
    value,
    label: t(`typeFilter.${value}`),
  }));
  return (
    <>
      <SearchField label={t('upcoming.search')} value={query} onChange={setQuery} />
      <Chips options={filters} value={type} onChange={setType} />
      {items.length === 0 ? (
        <Message
          icon="magnify"
          title={t('upcoming.noMatchTitle')}
          body={t('upcoming.noMatchBody')}
          actions={[
            { label: t('upcoming.showAll'), onPress: showAll },
            { label: t('upcoming.add'), onPress: onAdd },
          ]}
        />
      ) : (
        <List
          data={items}
          keyExtractor={(item) => (isGroupName(item) ? `group:${item}` : item.event.id)}
          getItemType={(item) => (isGroupName(item) ? 'group' : 'entry')}
          ListHeaderComponent={header}
          renderItem={({ item }) =>
            isGroupName(item) ? (
              <SectionTitle>{t(`upcoming.${item}`)}</SectionTitle>
            ) : (
              <UpcomingEntry {...item} today={today} />
            )
          }
        />
      )}
      {items.length > 0 && <AddButton onPress={onAdd} />}
    </>
  );
}
