// An event on one of its days. A screen reader hears the whole row as one sentence.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { Row } from '../../../components/Row';
import { hasAlarm } from '../../../domain/reminders';
import { listFacts, relativeDay, timePhrase, yearsPhrase } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { EventAvatar } from '../../contact-link';

export function EventRow({ event, day, today, ...props }) {
  const wording = useWording();
  const { colors } = useTheme();
  const navigation = useNavigation();
  // Large text leaves no room for a second column.
  const isLargeText = useWindowDimensions().fontScale > 1.4;
  const facts = [yearsPhrase(wording, event, day, today), timePhrase(wording, event)];
  const when = relativeDay(wording, day, today);
  const alarm = hasAlarm(event) && wording.t('upcoming.hasAlarm');
  const sentence = [event.title, wording.format.longDay(day), when, ...facts, alarm];

  return (
    <Row
      avatar={<EventAvatar event={event} />}
      title={event.title}
      description={listFacts(wording.format.nearDay(day, today), ...facts, isLargeText && when)}
      end={
        <View style={styles.end}>
          {!isLargeText && (
            <Text
              variant="labelLarge"
              style={[
                styles.when,
                { color: day < today ? colors.onSurfaceVariant : colors.primary },
              ]}
            >
              {when}
            </Text>
          )}
          {alarm && <Icon source="alarm" size={16} color={colors.onSurfaceVariant} />}
        </View>
      }
      accessibilityLabel={sentence.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', maxWidth: '30%' },
  when: { fontSize: 13, textAlign: 'right' },
});
