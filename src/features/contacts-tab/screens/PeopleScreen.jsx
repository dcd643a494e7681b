// The Contacts tab: everyone who is linked to an event.
import { StyleSheet } from 'react-native';
import { List } from '../../../components/List';
import { Message } from '../../../components/Message';
import { PillButton } from '../../../components/PillButton';
import { TabScreen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useToday } from '../../../hooks/useClock';
import { listFacts } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { ContactRow } from '../../contact-link';
import { usePeople } from '../hooks/usePeople';

function PersonRow({ person, today, onPress }) {
  const { t, format } = useWording();
  const [{ event, day }] = person.entries;
  const description = listFacts(
    t('people.events', { count: person.entries.length }),
    day >= today && t('people.next', { date: format.nearDay(day, today) }),
  );
  return <ContactRow event={event} description={description} onPress={onPress} />;
}

export function PeopleScreen({ navigation }) {
  const { t } = useWording();
  const today = useToday();
  const people = usePeople(today);
  const importAction = {
    label: t('import.fromContacts'),
    onPress: () => navigation.navigate('ContactImport'),
  };

  return (
    <TabScreen>
      <TopBar title={t('tabs.contacts')} />
      {people.length === 0 ? (
        <Message
          icon="account-heart-outline"
          title={t('people.emptyTitle')}
          body={t('people.emptyBody')}
          actions={[importAction]}
        />
      ) : (
        <List
          data={people}
          keyExtractor={(person) => person.key}
          renderItem={({ item }) => (
            <PersonRow
              person={item}
              today={today}
              onPress={() => navigation.navigate('Person', { personKey: item.key })}
            />
          )}
          ListHeaderComponent={
            <PillButton
              mode="tonal"
              icon="account-arrow-down-outline"
              style={styles.import}
              {...importAction}
            />
          }
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  import: { marginHorizontal: space.lg, marginBottom: space.sm },
});
