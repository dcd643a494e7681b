// One linked person and their events.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { Card, SectionTitle } from '../../../components/Section';
import { TopBar } from '../../../components/TopBar';
import { useToday } from '../../../hooks/useClock';
import { ContactRow, GreetingStrip } from '../../contact-link';
import { EventRow } from '../../events';
import { usePeople } from '../hooks/usePeople';

export function PersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const person = usePeople(today).find(({ key }) => key === route.params.personKey);

  // Their last event can be deleted or unlinked on a screen above this one.
  useFocusEffect(
    useCallback(() => {
      if (!person) navigation.goBack();
    }, [navigation, person]),
  );
  if (!person) return <Screen />;

  const [{ event }] = person.entries;
  return (
    <Screen>
      <TopBar title={person.name} onBack={navigation.goBack} />
      <List
        data={person.entries}
        keyExtractor={(entry) => entry.event.id}
        renderItem={({ item }) => <EventRow {...item} today={today} />}
        ListHeaderComponent={
          <>
            <Card>
              <ContactRow event={event} />
            </Card>
            <GreetingStrip event={event} />
            <SectionTitle>{t('people.events', { count: person.entries.length })}</SectionTitle>
          </>
        }
      />
    </Screen>
  );
}
