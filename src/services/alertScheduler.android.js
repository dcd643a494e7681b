// The AlertScheduler on Android. The Kotlin engine holds and delivers the alerts.
import engine from '../../modules/alert-engine';
import { stageChanges } from '../domain/alerts/stagedChanges';

const CAPACITY = { alerts: 50_000, separateAlarms: 0 };

function subscribe(event, listener) {
  const subscription = engine.addListener(event, () => listener());
  return () => subscription.remove();
}

export const alertScheduler = {
  // One string, so that the bridge does not convert thousands of objects one by one.
  ...stageChanges((changes) => engine.commit(JSON.stringify(changes))),
  hasOwnAlarmScreen: true,
  capacity: async () => CAPACITY,
  pendingIds: async () => JSON.parse(await engine.pendingIds()),
  readOutcomes: async () => JSON.parse(await engine.readOutcomes()),
  catchUp: () => engine.wake('open', null),
  dismiss: (id) => engine.wake('dismiss', id),
  snooze: (id) => engine.wake('snooze', id),
  onFired: (listener) => subscribe('onRecorded', listener),

  /** Greeting buttons open the other app directly, so the only action here is "open". */
  onOpened(listener) {
    function passOnTap() {
      const eventId = engine.takeTappedEventId();
      if (eventId) listener({ eventId, action: 'open' });
    }
    const unsubscribe = subscribe('onTapped', passOnTap);
    passOnTap();
    return unsubscribe;
  },
};
