// The current time, for screens that must turn over while they are open.
import { useCallback, useSyncExternalStore } from 'react';
import { dayOf, wallTimeAt, wallTimeReached } from '../domain/wallTime';
import { useServices } from './useServices';

/** Renders again only when `read(now)` gives another value. */
export function useClock(read) {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      const subscriptions = [clock.onTick(onChange), lifecycle.onForeground(onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

export const useToday = () => useClock((now) => dayOf(wallTimeAt(now)));

/** The wall time after which a reminder can still fire. */
export const useTimeReached = () => useClock(wallTimeReached);
