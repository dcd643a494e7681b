// What iOS tells a running app: a notification came while it was on screen, or was tapped.
import { createListeners } from '../../domain/listeners';
import { standsForAlarm } from './notificationContent';

/** Calls `onSeen(notification)` for both. Returns the scheduler's `onOpened`. */
export function listenToNotifications(notifications, onSeen) {
  const opened = createListeners();
  let unheardTap = null;
  let lastTapKey = null;

  function takeResponse({ notification, actionIdentifier }) {
    const { identifier, content } = notification.request;
    // The tap that launched the app can come both as the last response and as an event.
    const key = `${identifier} ${notification.date}`;
    if (key === lastTapKey) return;
    lastTapKey = key;
    notifications.clearLastNotificationResponse();
    onSeen(notification);
    // An alarm opens the Alarm screen through its record, not its event.
    if (standsForAlarm(notification)) return;

    const isButton = actionIdentifier !== notifications.DEFAULT_ACTION_IDENTIFIER;
    const tap = {
      eventId: content.data?.eventId ?? null,
      action: isButton ? actionIdentifier : 'open',
    };
    if (opened.isEmpty()) unheardTap = tap;
    else opened.notify(tap);
  }

  function showAgain({ request }) {
    const { title, body, data, categoryIdentifier } = request.content;
    const content = { title, body, data, categoryIdentifier, sound: true };
    notifications
      .scheduleNotificationAsync({ identifier: request.identifier, content, trigger: null })
      .catch((error) => console.error('A notification could not be shown again', error));
  }

  notifications.setNotificationHandler({
    async handleNotification(notification) {
      // The Alarm screen rings instead; a banner with the tone would be a second alarm.
      const show = !standsForAlarm(notification);
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
    handleError(id, error) {
      console.error(`Notification ${id} could not be shown`, error);
      // The library drops a notification when the app is too busy to answer in three seconds.
      const dropped = error.code === 'ERR_NOTIFICATION_TIMEOUT' ? error.info.notification : null;
      if (dropped && !standsForAlarm(dropped)) showAgain(dropped);
    },
  });
  notifications.addNotificationReceivedListener(onSeen);
  notifications.addNotificationResponseReceivedListener(takeResponse);
  const launchResponse = notifications.getLastNotificationResponse();
  if (launchResponse) takeResponse(launchResponse);

  return function onOpened(listener) {
    if (unheardTap) listener(unheardTap);
    unheardTap = null;
    return opened.add(listener);
  };
}
