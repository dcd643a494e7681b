// Keeps iOS's pending notifications equal to the soonest requests, and reads what it has shown.
import { categoriesFor, contentFor, noticeContent, triggerFor } from './notificationContent';
import { showsNotifications } from './permission';

// iOS holds 64 and silently drops the oldest. One place stays free for a notice posted at once.
const PLACES = 63;

/** Evidence that a notification was shown. On iOS its date is in seconds. */
export const traceOf = ({ date, request }) => ({
  id: request.identifier,
  armedFor: request.content.data?.armedFor,
  at: Math.round(date * 1000),
});

/** Snoozes and alarms that AlarmKit refused can end the cover before sync's own notice comes. */
function fitInto(places, requests, labels) {
  if (requests.length <= places) return requests;
  if (places === 0) return [];
  const firstLeftOut = requests[places - 1];
  const alert = { id: 'out-of-places', title: labels.repairTitle, body: labels.repairBody };
  return [...requests.slice(0, places - 1), { ...firstLeftOut, alert, missed: false }];
}

export function createNotificationCentre(notifications, clock) {
  let registeredButtons = null;

  async function read() {
    const permission = await notifications.getPermissionsAsync();
    // In this order, one that is delivered meanwhile is in both lists rather than in neither.
    const pending = await notifications.getAllScheduledNotificationsAsync();
    const shown = await notifications.getPresentedNotificationsAsync();
    // One with no trigger is a notice on its way to the screen, which must not be tidied away.
    const timed = pending.filter(({ trigger }) => trigger);
    return {
      canNotify: showsNotifications(permission),
      pending: new Set(timed.map(({ identifier }) => identifier)),
      traces: shown.map(traceOf),
    };
  }

  async function labelButtons(labels) {
    const categories = categoriesFor(labels);
    if (JSON.stringify(categories) === registeredButtons) return;
    for (const { id, actions } of categories) {
      await notifications.setNotificationCategoryAsync(id, actions);
    }
    registeredButtons = JSON.stringify(categories);
  }

  // A request replaces any other with its identifier, pending or shown.
  const add = (identifier, content, trigger) =>
    notifications.scheduleNotificationAsync({ identifier, content, trigger });

  /** Returns the entries that iOS now holds, and the errors for those it refused. */
  async function arm(requests, { armed, underWay, presentation, phone }) {
    const replaceable = [...phone.pending].filter((id) => !underWay.has(id));
    const places = PLACES - (phone.pending.size - replaceable.length);
    const fitting = fitInto(places, requests, presentation.labels);
    const wanted = new Set(fitting.map(({ alert }) => alert.id));
    for (const id of replaceable) {
      if (!wanted.has(id)) await notifications.cancelScheduledNotificationAsync(id);
    }

    const entries = {};
    const refusals = [];
    for (const request of fitting) {
      const { alert, at, followsZone } = request;
      const content = contentFor(request, presentation);
      const details = JSON.stringify(content);
      const held = phone.pending.has(alert.id) ? armed[alert.id] : undefined;
      if (!phone.canNotify) {
        // It stays, because the owner may allow notifications again without opening the app.
        if (held) entries[alert.id] = { ...held, lostAuthorisation: true };
        continue;
      }
      try {
        const isCurrent = held?.at === at && held.details === details;
        if (!isCurrent) await add(alert.id, content, triggerFor(request, clock.now()));
        entries[alert.id] = { via: 'notification', at, followsZone, details };
      } catch (error) {
        if (held) entries[alert.id] = held;
        refusals.push(error);
      }
    }
    return { entries, refusals };
  }

  return {
    read,
    labelButtons,
    arm,
    post: (notice) => add(notice.alert.id, noticeContent(notice), null),
    withdraw: (id) => notifications.dismissNotificationAsync(id),
  };
}
