// expo-notifications on an iPhone. Shapes, units and defaults follow the library's Swift source;
// the limit of 64, which drops the oldest request, follows reports of how iOS behaves.
import { createListeners } from '../../../../src/domain/listeners';

const LIMIT = 64;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

function dueAt({ trigger, addedAt }) {
  if (trigger === null) return addedAt;
  if (trigger.type === 'timeInterval') return addedAt + trigger.seconds * 1000;
  const { year, month, day, hour, minute, second } = trigger;
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

export function createNotificationsDouble({ clock, lifecycle }) {
  let app;

  async function present({ addedAt, ...request }) {
    system.pending.delete(request.identifier);
    if (system.status !== 'granted' || system.showsNowhere) return;
    const notification = { request, date: clock.now() / 1000 };
    if (lifecycle.isInForeground()) {
      app.received.notify(notification);
      if (system.appTooBusyOnce) {
        system.appTooBusyOnce = false;
        const error = { code: 'ERR_NOTIFICATION_TIMEOUT', info: { notification } };
        app.handler.handleError(request.identifier, error);
        return;
      }
      const behaviour = await app.handler?.handleNotification(notification);
      if (!behaviour?.shouldShowBanner && !behaviour?.shouldPlaySound) return;
    }
    system.tray.set(request.identifier, notification);
    system.shown.push({ id: request.identifier, at: clock.now(), ...request.content });
  }

  const permission = () => ({
    status: system.status,
    granted: system.status === 'granted',
    canAskAgain: system.status !== 'denied',
    ios: {
      allowsAlert: !system.showsNowhere,
      allowsDisplayOnLockScreen: !system.showsNowhere,
      allowsDisplayInNotificationCenter: !system.showsNowhere,
    },
  });

  const library = {
    DEFAULT_ACTION_IDENTIFIER,
    getPermissionsAsync: async () => permission(),
    async scheduleNotificationAsync({ identifier, content, trigger }) {
      if (system.status !== 'granted' || system.refusing) {
        throw new Error('Failed to schedule notification');
      }
      if (trigger?.seconds <= 0) throw new Error('The time interval must be above 0');
      if (Object.values(content.data).includes(null)) throw new Error('Not a property list');
      system.additions += 1;
      const request = { identifier, content, trigger, addedAt: clock.now() };
      system.pending.delete(identifier);
      if (dueAt(request) >= clock.now()) system.pending.set(identifier, request);
      const timed = [...system.pending.values()].filter((it) => it.trigger !== null);
      if (timed.length > LIMIT) system.pending.delete(timed[0].identifier);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    getPresentedNotificationsAsync: async () => [...system.tray.values()],
    dismissNotificationAsync: async (id) => void system.tray.delete(id),
    setNotificationCategoryAsync: async (id, actions) => void system.categories.set(id, actions),
    setNotificationHandler(handler) {
      app.handler = handler;
    },
    addNotificationReceivedListener: (listener) => ({ remove: app.received.add(listener) }),
    addNotificationResponseReceivedListener: (listener) => ({
      remove: app.responses.add(listener),
    }),
    getLastNotificationResponse: () => app.lastResponse,
    clearLastNotificationResponse() {
      app.lastResponse = null;
    },
  };

  const due = () => [...system.pending.values()].filter((it) => dueAt(it) <= clock.now());

  const system = {
    library,
    status: 'granted',
    showsNowhere: false,
    refusing: false,
    // The app's handler misses the library's three seconds for the next notification.
    appTooBusyOnce: false,
    // While stalled, due requests stay pending.
    stalled: false,
    additions: 0,
    pending: new Map(),
    tray: new Map(),
    categories: new Map(),
    shown: [],

    nextDueAt: () =>
      system.stalled ? Infinity : Math.min(...[...system.pending.values()].map(dueAt)),
    async fireDue() {
      if (system.stalled) return;
      for (const request of due()) await present(request);
    },
    dropDue() {
      for (const { identifier } of due()) system.pending.delete(identifier);
    },
    tap(id, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
      const response = { notification: system.tray.get(id), actionIdentifier };
      system.tray.delete(id);
      system.report(response);
      return response;
    },
    report(response) {
      app.lastResponse = response;
      app.responses.notify(response);
    },
    forgetApp() {
      app = {
        handler: null,
        lastResponse: null,
        received: createListeners(),
        responses: createListeners(),
      };
    },
  };
  system.forgetApp();
  return system;
}
