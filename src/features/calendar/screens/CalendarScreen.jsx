// A month, and the events of the chosen day.
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { AddButton } from '../../../components/AddButton';
import { IconAction } from '../../../components/IconAction';
import { List } from '../../../components/List';
import { TabScreen } from '../../../components/Screen';
import { Hint, SectionTitle } from '../../../components/Section';
import { addMonths, dayParts } from '../../../domain/days';
import { useToday } from '../../../hooks/useClock';
import { capitalised } from '../../../i18n/phrases';
import { useWording } from '../../../i18n/WordingProvider';
import { radius, space, TOUCH_TARGET } from '../../../theme/tokens';
import { byTimeOfDay, EventRow, selectEvents } from '../../events';
import { MonthGrid } from '../components/MonthGrid';
import { MonthSheet } from '../components/MonthSheet';
import { eventsByDay, openingDay } from '../domain/month';

export function CalendarScreen({ navigation }) {
  const { t, format } = useWording();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < 380;
  const events = useSelector(selectEvents);
  // Null follows today, also past midnight.
  const [tappedDay, setTappedDay] = useState(null);
  const [jumping, setJumping] = useState(false);

  const day = tappedDay ?? today;
  const { year, month } = dayParts(day);
  const byDay = useMemo(() => eventsByDay(events, { year, month }), [events, month, year]);
  const dayEvents = useMemo(() => [...(byDay.get(day) ?? [])].sort(byTimeOfDay), [byDay, day]);

  const openMonth = (chosen) => setTappedDay(openingDay(chosen, today));
  const turn = (months) => openMonth(addMonths({ year, month }, months));
  const title = capitalised(format.monthAndYear(day));

  return (
    <TabScreen>
      <View style={styles.bar}>
        <TouchableRipple
          borderless
          accessibilityRole="button"
          accessibilityLabel={`${title}, ${t('calendar.jump')}`}
          onPress={() => setJumping(true)}
          style={styles.monthButton}
        >
          <View style={styles.month}>
            <Text
              variant={isNarrow ? 'titleMedium' : 'titleLarge'}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
            <Icon source="menu-down" size={22} />
          </View>
        </TouchableRipple>
        <IconAction
          icon="calendar-today"
          label={t('calendar.today')}
          onPress={() => setTappedDay(null)}
        />
        <IconAction icon="chevron-left" label={t('calendar.previous')} onPress={() => turn(-1)} />
        <IconAction icon="chevron-right" label={t('calendar.next')} onPress={() => turn(1)} />
      </View>
      <List
        data={dayEvents}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <EventRow event={item} day={day} today={today} />}
        ListHeaderComponent={
          <>
            <MonthGrid
              chosenDay={day}
              today={today}
              eventsByDay={byDay}
              onChoose={setTappedDay}
              onTurn={turn}
            />
            <SectionTitle>{capitalised(format.longDay(day))}</SectionTitle>
          </>
        }
        ListEmptyComponent={<Hint>{t('calendar.nothing')}</Hint>}
      />
      <AddButton onPress={() => navigation.navigate('EventEditor', { day })} />
      {jumping && (
        <MonthSheet
          shown={{ year, month }}
          onChoose={openMonth}
          onClose={() => setJumping(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  monthButton: { flex: 1, borderRadius: radius.field },
  month: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  title: { flexShrink: 1 },
});
