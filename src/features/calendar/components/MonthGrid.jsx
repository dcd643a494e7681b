// A month of days, with a dot on each that has an event. A sideways swipe turns the month.
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { dayParts } from '../../../domain/days';
import { useWording } from '../../../i18n/WordingProvider';
import { radius, space, TOUCH_TARGET } from '../../../theme/tokens';
import { weeksOf } from '../domain/month';

const SWIPE_DISTANCE = 40;

function Day({ day, isToday, isChosen, hasEvents, onPress }) {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const date = format.longDay(day);
  const plainColor = isToday ? colors.primary : colors.onSurface;

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={hasEvents ? t('calendar.dayWithEvents', { date }) : date}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderColor: colors.primary },
          isChosen && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant="bodyLarge"
          maxFontSizeMultiplier={1.3}
          style={{ color: isChosen ? colors.onPrimary : plainColor }}
        >
          {dayParts(day).day}
        </Text>
        {hasEvents && (
          <View
            style={[styles.dot, { backgroundColor: isChosen ? colors.onPrimary : colors.tertiary }]}
          />
        )}
      </View>
    </TouchableRipple>
  );
}

export function MonthGrid({ chosenDay, today, eventsByDay, onChoose, onTurn }) {
  const { format, locale } = useWording();
  const { colors } = useTheme();
  const weeks = weeksOf(dayParts(chosenDay), locale.firstWeekday);
  const aFullWeek = weeks[1];

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onTurn(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {aFullWeek.map((day) => (
            <Text
              key={day}
              variant="bodyMedium"
              maxFontSizeMultiplier={1.3}
              style={[styles.weekday, { color: colors.onSurfaceVariant }]}
            >
              {format.weekdayLetter(day)}
            </Text>
          ))}
        </View>
        {weeks.map((week, line) => (
          <View key={line} style={styles.week}>
            {week.map((day, column) =>
              day === null ? (
                <View key={column} style={styles.cell} />
              ) : (
                <Day
                  key={column}
                  day={day}
                  isToday={day === today}
                  isChosen={day === chosenDay}
                  hasEvents={eventsByDay.has(day)}
                  onPress={() => onChoose(day)}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingVertical: space.sm },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: 42,
    height: 42,
    borderRadius: 21,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: radius.pill },
});
