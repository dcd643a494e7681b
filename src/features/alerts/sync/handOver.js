// Gives the scheduler the difference between what it holds and what it should hold.
import { beginHandover, finishHandover } from '../../../database/handover';
import { updateSettings } from '../../../database/settings';
import { isSounding } from '../../../domain/alerts/outcomes';
import { hasComeBy } from '../../../domain/wallTime';
import { coverNotice, isTestAlert, presentationOf } from './alertContent';

/** Rows that the scheduler lacks, or holds in the words of an older edit or another language. */
function rowsToHand({ wantedIds, heldIds, ledger, eventsById, wording }) {
  const style = `${wording.locale.tag}/${wording.locale.uses24Hours ? 24 : 12}`;
  return [...wantedIds].flatMap((id) => {
    const row = ledger.get(id);
    const edition = `${eventsById.get(row.eventId).revision}/${style}`;
    return heldIds.has(id) && row.edition === edition ? [] : [{ ...row, edition }];
  });
}

function noticesFor({ plan, wording, now }) {
  const isAhead = plan.noticeAt !== null && !hasComeBy(now)(plan.noticeAt);
  return isAhead ? [coverNotice(wording, plan.noticeAt)] : [];
}

function idsToCancel({ heldIds, wantedIds, outcomes }, notices) {
  const ended = new Set(outcomes.filter(({ status }) => !isSounding(status)).map(({ id }) => id));
  const isRunningTest = (id) => isTestAlert(id) && !ended.has(id);
  const isNotice = (id) => notices.some((notice) => notice.id === id);
  return [...heldIds].filter((id) => !wantedIds.has(id) && !isNotice(id) && !isRunningTest(id));
}

export async function handOver({ alertScheduler: scheduler, database }, run) {
  const { heldIds, outcomes, eventsById, alertFor, now } = run;
  const rows = rowsToHand(run);
  const notices = noticesFor(run);
  const newNotices = notices.filter(({ id }) => !heldIds.has(id));
  const cancelled = idsToCancel(run, notices);
  const finished = outcomes.filter(({ id }) => !heldIds.has(id));
  const presentation = presentationOf(run.wording, run.settings);

  const nothingDiffers = [rows, newNotices, cancelled, finished].every((list) => list.length === 0);
  if (nothingDiffers && JSON.stringify(presentation) === run.handedPresentation) return;

  // If the app dies before the last step, the next run cannot mistake these for up to date.
  const rewordedIds = rows.map(({ id }) => id).filter((id) => heldIds.has(id));
  await database.transaction((sql) => beginHandover(sql, rewordedIds));

  for (const id of cancelled) scheduler.cancel(id);
  const handed = rows.map((row) => ({
    id: row.id,
    edition: row.edition,
    osNotificationId: scheduler.schedule(alertFor(row, eventsById.get(row.eventId))),
  }));
  for (const notice of newNotices) scheduler.schedule(notice);
  const readThrough = outcomes.reduce((highest, { seq }) => Math.max(highest, seq), 0);
  await scheduler.commit({ presentation, readThrough });

  await database.transaction(async (sql) => {
    await finishHandover(sql, handed, JSON.stringify(presentation));
    await updateSettings(sql, { lastRescheduleAt: new Date(now).toISOString() });
  });
}
