// Opens the event of a tapped notification, and greets its person if that was the button tapped.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { useGreeting } from '../features/contact-link';
import { selectEventsById } from '../features/events';
import { useServices } from '../hooks/useServices';

export function useNotificationTaps() {
  const { alertScheduler } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const greet = useGreeting();

  const open = useEffectEvent(({ eventId, action }) => {
    if (eventId === null) return;
    navigation.navigate('EventDetail', { eventId });
    const phone = selectEventsById(store.getState())[eventId]?.contactPhone;
    if (action !== 'open' && phone) greet(action, phone);
  });

  useEffect(() => alertScheduler.onOpened((tap) => open(tap)), [alertScheduler]);
}
