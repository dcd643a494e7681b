// AlertScheduler on expo-notifications and AlarmKit. Every call that can change something is one
// wake-up: read the phone, advance the journal, save it, and arm iOS for whatever comes next.
import { applyChanges, outcomesOf, pendingIdsOf } from '../../domain/alerts/mirror';
import { stageChanges } from '../../domain/alerts/stagedChanges';
import { HOUR, MINUTE } from '../../domain/days';
import { createListeners } from '../../domain/listeners';
import { createQueue } from '../../domain/queue';
import { advance } from './advance';
import { createNotificationCentre, traceOf } from './notificationCentre';
import { listenToNotifications } from './notificationEvents';
import { requestsFor } from './requests';
import { createSavedState } from './savedState';
import { createSystemAlarms } from './systemAlarms';

// The rest of iOS's 64 places are for the "open the app" notice, snoozes and test alerts.
const NOTIFICATION_CAPACITY = 60;
// AlarmKit publishes no limit. Alarms that it has no room for become notifications.
const ALARM_CAPACITY = 50;

export function createIosScheduler({
  notifications,
  engine,
  storage,
  clock,
  lifecycle,
  startTimer,
  reloadApp,
}) {
  const saved = createSavedState(storage);
  const centre = createNotificationCentre(notifications, clock);
  const systemAlarms = createSystemAlarms(engine, clock);
  const enqueue = createQueue();
  const fired = createListeners();
  // A tapped notification is no longer in Notification Centre, so its trace is kept here.
  const seen = new Map();
  const launchedAt = clock.now();
  const zoneAtLaunch = clock.zone();
  let reloading = null;
  let stopTimer = null;

  /** Hermes keeps the time zone it started in, so after travel every local time would be wrong. */
  async function reloadAfterTravel() {
    if (clock.zone() === zoneAtLaunch) return;
    reloading ??= reloadApp();
    await reloading;
    throw new Error('The time zone has changed, so alerts wait for the app to reload');
  }

  async function readPhone() {
    const [notified, alarmed, bootedAt] = await Promise.all([
      centre.read(),
      systemAlarms.read(),
      engine.bootedAt(),
    ]);
    return {
      ...notified,
      ...alarmed,
      traces: [...notified.traces, ...seen.values()],
      bootedAt,
      launchedAt,
      now: clock.now(),
      zone: clock.zone(),
      appOpen: lifecycle.isInForeground(),
    };
  }

  async function show({ notices, journal }, phone) {
    for (const notice of notices) {
      await centre.post(notice);
      // It has replaced any pending request, and cancelling that now would cancel the notice.
      phone.pending.delete(notice.alert.id);
    }
    for (const { id, status } of journal.records) {
      if (status === 'ringing') await centre.withdraw(id);
    }
  }

  async function arm(mirror, { journal, armed, underWay }, phone) {
    const context = { armed, underWay, phone, presentation: mirror.presentation };
    const requests = requestsFor(mirror, journal).filter(({ alert }) => !underWay.has(alert.id));
    const alarms = requests.filter(({ alert }) => alert.mode === 'alarm');
    const inAlarmKit = await systemAlarms.arm(alarms, context);
    const others = requests.filter(({ alert }) => !inAlarmKit.entries[alert.id]);
    const inCentre = await centre.arm(others, context);
    const untouched = Object.fromEntries([...underWay.keys()].map((id) => [id, armed[id]]));
    await saved.update({ armed: { ...untouched, ...inAlarmKit.entries, ...inCentre.entries } });
    const refusals = [...inAlarmKit.refusals, ...inCentre.refusals];
    if (refusals.length > 0) console.error('iOS refused a request', refusals[0]);
    return refusals;
  }

  /** Returns the errors of requests that iOS refused. Each later wake-up offers those again. */
  async function wakeUp(action = null) {
    // The retry, should anything below fail.
    wakeAgainIn(MINUTE);
    await reloadAfterTravel();
    const state = await saved.read();
    const { mirror } = state;
    if (mirror.presentation === null) return [];
    await centre.labelButtons(mirror.presentation.labels);
    const phone = await readPhone();
    const step = advance(state, phone, action);

    // Showing comes before saving: after a crash a notice is replaced, rather than lost.
    await show(step, phone);
    await saved.update({ journal: step.journal, armed: step.armed });
    try {
      await systemAlarms.forget(phone.answers);
      const refusals = await arm(mirror, step, phone);
      wakeAgainIn(Math.min(step.nextWakeAt - clock.now(), refusals.length > 0 ? MINUTE : HOUR));
      return refusals;
    } finally {
      // After arming, so that a system alarm is silent before the Alarm screen starts its tone.
      if (step.journal.lastSeq > state.journal.lastSeq) fired.notify();
    }
  }

  function wakeUnprompted() {
    enqueue(() => wakeUp()).catch((error) => console.error('Alerts could not be updated', error));
  }

  function wakeAgainIn(delay) {
    stopTimer?.();
    stopTimer = startTimer(wakeUnprompted, Math.max(0, delay));
  }

  async function write(changes) {
    const { mirror, journal } = await saved.read();
    await saved.update({
      mirror: applyChanges(mirror, journal, changes, clock.now()),
      // After a lost journal, new records must still be numbered above those the app has read.
      journal: { ...journal, lastSeq: Math.max(journal.lastSeq, changes.readThrough) },
    });
    const refusals = await wakeUp();
    if (refusals.length > 0) throw refusals[0];
  }

  async function select(selector) {
    const { mirror, journal } = await saved.read();
    return selector(mirror, journal);
  }

  async function act(action) {
    await enqueue(() => wakeUp(action));
  }

  engine.addListener('onAlarmAnswered', wakeUnprompted);
  const onOpened = listenToNotifications(notifications, (notification) => {
    seen.set(notification.request.identifier, traceOf(notification));
    wakeUnprompted();
  });

  return {
    ...stageChanges((changes) => enqueue(() => write(changes))),
    hasOwnAlarmScreen: false,
    async capacity() {
      const separateAlarms = (await systemAlarms.isAllowed()) ? ALARM_CAPACITY : 0;
      return { alerts: NOTIFICATION_CAPACITY, separateAlarms };
    },
    async pendingIds() {
      // Every sync starts here, also one in the background or one with nothing to commit.
      await act(null);
      return enqueue(() => select(pendingIdsOf));
    },
    readOutcomes: () => enqueue(() => select(outcomesOf)),
    // iOS also starts the app unseen, for a refill or an alarm's button. That is no opening.
    catchUp: () => act(lifecycle.isInForeground() ? { type: 'open' } : null),
    dismiss: (id) => act({ type: 'dismiss', id }),
    snooze: (id) => act({ type: 'snooze', id }),
    onFired: fired.add,
    onOpened,
  };
}
