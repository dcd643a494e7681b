// Contacts in the language's alphabetical order, under a search field.
import { useMemo, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { List } from '../../../components/List';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { createSearch } from '../../../domain/search';
import { useWording } from '../../../i18n/WordingProvider';

const textOf = ({ name, phones }) => [name, ...phones.map((phone) => phone.number)].join(' ');

export function ContactList({ people, onChoose }) {
  const { t, compareNames } = useWording();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      createSearch(
        [...people].sort((a, b) => compareNames(a.name, b.name)),
        textOf,
      ),
    [compareNames, people],
  );
  const found = useMemo(() => search(query), [query, search]);

  return (
    <>
      <SearchField label={t('contact.search')} value={query} onChange={setQuery} />
      {found.length === 0 ? (
        <Message
          icon="account-search-outline"
          title={t('contact.noneTitle')}
          body={t('contact.noneBody')}
        />
      ) : (
        <List
          data={found}
          keyExtractor={(person) => person.id}
          renderItem={({ item: person }) => (
            <Row
              avatar={<Avatar name={person.name} photoUri={person.photoUri} />}
              title={person.name}
              description={person.phones[0]?.number ?? t('contact.noNumber')}
              onPress={() => onChoose(person)}
            />
          )}
        />
      )}
    </>
  );
}
