// One sync: SQLite is brought up to date first, then the scheduler is given the difference.
// It reads the database, not the store, so it also runs with no screen mounted.
import { readAlerts, removeAlerts, writeAlerts } from '../../../database/alerts';
import { readStoredEvents, writeStoredReminders } from '../../../database/events';
import { readHandedPresentation } from '../../../database/handover';
import { readSettings } from '../../../database/settings';
import { createLedger } from '../../../domain/alerts/ledger';
import { textOf } from '../../../domain/alerts/missed';
import { belongsOnMissedCard } from '../../../domain/alerts/outcomes';
import { reconcile } from '../../../domain/alerts/reconcile';
import { byQueueOrder } from '../../../domain/alerts/ringing';
import { resolveLocale } from '../../../i18n/locale';
import { wordingFor } from '../../../i18n/wording';
import { createAlertWriter, isTestAlert, testAlert } from './alertContent';
import { handOver } from './handOver';

const NEXT_ALERTS_SHOWN = 5;

export const currentWording = ({ phoneLocale }, settings) =>
  wordingFor(resolveLocale(settings.language, phoneLocale.read()));

async function readScheduler(scheduler) {
  // In this order an alert that fires meanwhile is in both lists, and never in neither.
  const heldIds = new Set(await scheduler.pendingIds());
  const outcomes = await scheduler.readOutcomes();
  return { heldIds, outcomes, capacity: await scheduler.capacity() };
}

async function updateDatabase(sql, schedulerState, now) {
  const storedEvents = await readStoredEvents(sql);
  const ledger = createLedger(await readAlerts(sql));
  const { plan, wantedIds, movedReminders } = reconcile(ledger, {
    ...schedulerState,
    storedEvents,
    now,
  });
  await removeAlerts(sql, ledger.removedIds());
  await writeAlerts(sql, ledger.changedRows());
  await writeStoredReminders(sql, movedReminders);
  return {
    ledger,
    plan,
    wantedIds,
    eventsById: new Map(storedEvents.map((event) => [event.id, event])),
    settings: await readSettings(sql),
    handedPresentation: await readHandedPresentation(sql),
  };
}

function ringingAlarms({ outcomes, wantedIds, ledger, eventsById, alertFor, wording, now }) {
  return outcomes
    .filter(({ id, status }) => status === 'ringing' && (wantedIds.has(id) || isTestAlert(id)))
    .sort(byQueueOrder)
    .map(({ id, eventId, seq, missed }) => {
      const alert = isTestAlert(id)
        ? testAlert(wording, 'alarm', now)
        : alertFor(ledger.get(id), eventsById.get(eventId));
      return { id, eventId, seq, ...textOf({ alert, missed }) };
    });
}

/** A deleted event's misses stay off the card, so that an undo finds them unread. */
const missedAlerts = ({ ledger, eventsById }) =>
  ledger.rows().filter((row) => belongsOnMissedCard(row) && !eventsById.get(row.eventId).deleted);

/** Returns what the screens show. A failed handover is reported, and retried by the next run. */
export async function runSync(services) {
  const now = services.clock.now();
  const schedulerState = await readScheduler(services.alertScheduler);
  const stored = await services.database.transaction((sql) =>
    updateDatabase(sql, schedulerState, now),
  );
  const wording = currentWording(services, stored.settings);
  const alertFor = createAlertWriter(wording, services.photos);
  const run = { ...schedulerState, ...stored, wording, alertFor, now };

  let syncFailed = false;
  try {
    await handOver(services, run);
  } catch (error) {
    services.reportError(error);
    syncFailed = true;
  }

  return {
    syncFailed,
    ringing: ringingAlarms(run),
    missed: missedAlerts(run),
    next: run.plan.rows.slice(0, NEXT_ALERTS_SHOWN),
    coveredUntil: run.plan.coveredUntil,
  };
}
