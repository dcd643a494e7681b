// An entry of Upcoming, deleted by a swipe to the left or by a screen reader's action.
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, useTheme } from 'react-native-paper';
import { space } from '../../../theme/tokens';
import { useDeleteEvent } from '../hooks/useDeleteEvent';
import { EventRow } from './EventRow';
import { TodayCard } from './TodayCard';

const SWIPE_DISTANCE = 120;

export const UpcomingEntry = memo(function UpcomingEntry({ event, day, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deleteEvent = useDeleteEvent();
  const swipeable = useRef(null);

  async function remove() {
    const swiped = swipeable.current;
    await deleteEvent(event);
    // The entry is still on screen if the delete failed.
    swiped.close();
  }

  const deleteAction = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: remove,
  };

  return (
    // The list reuses rows, and the key keeps one event's swipe from passing to the next.
    <Swipeable
      key={event.id}
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableOpen={remove}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.behind, { backgroundColor: colors.errorContainer }]}>
          <Icon source="trash-can-outline" size={24} color={colors.onErrorContainer} />
        </View>
      )}
    >
      {day === today ? (
        <TodayCard event={event} today={today} {...deleteAction} />
      ) : (
        <EventRow event={event} day={day} today={today} {...deleteAction} />
      )}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xl },
});
