// An event that is today, with its greeting buttons.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Card } from '../../../components/Section';
import { announcement } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';
import { EventAvatar, GreetingButtons } from '../../contact-link';

export function TodayCard({ event, today, ...props }) {
  const wording = useWording();
  const navigation = useNavigation();
  const { tertiaryContainer: backgroundColor, onTertiaryContainer: color } = useTheme().colors;
  const description = announcement(wording, event, today, today);

  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityLabel={`${event.title}, ${description}`}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        {...props}
      >
        <View style={styles.heading}>
          <EventAvatar event={event} tone="primary" size={56} />
          <View style={styles.text}>
            <Text variant="titleMedium" numberOfLines={3} style={[styles.title, { color }]}>
              {event.title}
            </Text>
            <Text variant="bodyMedium" style={{ color }}>
              {description}
            </Text>
          </View>
        </View>
      </TouchableRipple>
      <GreetingButtons event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.md,
  },
  text: { flex: 1 },
  title: { fontSize: 18 },
});
