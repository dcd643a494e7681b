// An event's coming days, each with the age reached or the time due.
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Section } from '../../../components/Section';
import { timePhrase, yearsPhrase } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { space } from '../../../theme/tokens';

export function NextDates({ event, days }) {
  const wording = useWording();
  const { colors } = useTheme();
  return (
    <Section title={wording.t('detail.nextDates')}>
      <View style={styles.days}>
        {days.map((day) => (
          <View key={day} accessible style={styles.day}>
            <Text variant="bodyLarge">{wording.format.fullDay(day)}</Text>
            <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
              {yearsPhrase(wording, event, day) ?? timePhrase(wording, event)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.md },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
