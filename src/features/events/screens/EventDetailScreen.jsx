// Everything about one event, with the ways to greet its person.
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { HeroScreen } from '../../../components/HeroScreen';
import { Message } from '../../../components/Message';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { nextOccurrences, startDay } from '../../../domain/occurrences';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { countdown, enteredDate, listFacts, relativeDay } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { ContactRow, GreetingStrip, pictureOf } from '../../contact-link';
import { NextDates } from '../components/NextDates';
import { ReminderRow } from '../components/ReminderRow';
import { selectEventsById } from '../eventsSlice';
import { useDeleteEvent } from '../hooks/useDeleteEvent';

const DATES_SHOWN = 3;

function EventDetail({ event, navigation }) {
  const wording = useWording();
  const { t, format } = wording;
  const { photos } = useServices();
  const today = useToday();
  const deleteEvent = useDeleteEvent();
  const days = nextOccurrences(event, today, DATES_SHOWN);
  const when =
    days.length > 0
      ? countdown(wording, event, days[0], today)
      : relativeDay(wording, startDay(event), today);

  function remove() {
    navigation.goBack();
    deleteEvent(event);
  }

  return (
    <HeroScreen
      picture={pictureOf(event, photos)}
      title={event.title}
      subtitle={listFacts(when, t(`repeats.${event.recurrence}`))}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EventEditor', { eventId: event.id }),
        },
        { icon: 'trash-can-outline', label: t('common.delete'), onPress: remove },
      ]}
    >
      <GreetingStrip event={event} />
      {days.length > 0 && <NextDates event={event} days={days} />}
      <Section title={t('detail.reminders')}>
        {event.reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} event={event} />
        ))}
        {event.reminders.length === 0 && (
          <Row icon="bell-off-outline" title={t('detail.noReminders')} />
        )}
      </Section>
      {event.notes !== '' && (
        <Section title={t('editor.notes')}>
          <Text selectable variant="bodyLarge" style={styles.notes}>
            {event.notes}
          </Text>
        </Section>
      )}
      <Section title={t('detail.details')}>
        <Row
          icon="calendar-outline"
          title={t(`type.${event.type}`)}
          description={listFacts(enteredDate(wording, event), format.time(event.time))}
        />
        {Boolean(event.contactName ?? event.contactPhone) && <ContactRow event={event} />}
      </Section>
    </HeroScreen>
  );
}

export function EventDetailScreen({ navigation, route }) {
  const { t } = useWording();
  const event = useSelector(selectEventsById)[route.params.eventId];
  if (event) return <EventDetail event={event} navigation={navigation} />;

  // An old notification can still point here. After Delete, the screen is only sliding away.
  return (
    <Screen>
      {navigation.isFocused() && (
        <Message
          icon="calendar-remove-outline"
          title={t('detail.goneTitle')}
          body={t('detail.goneBody')}
          actions={[{ label: t('common.back'), onPress: navigation.goBack }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
