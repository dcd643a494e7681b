// Keeps AlarmKit's alarms equal to the soonest alarm requests, and reads the owner's answers.
import { textOf } from '../../domain/alerts/missed';
import { SNOOZE_FOR } from '../../domain/alerts/timings';
import { toneFileOf } from './requests';

// The date must still be ahead when it reaches AlarmKit.
const LEAD = 2000;

/** The JSON that AlarmDetails.swift decodes. */
function detailsOf(request, presentation) {
  const { title, body } = textOf(request);
  return JSON.stringify({
    alertId: request.alert.id,
    // An alarm has one line, and without the body an early alert would read as today's.
    title: `${title} · ${body}`,
    stopLabel: presentation.labels.dismiss,
    snoozeLabel: presentation.labels.snooze,
    sound: toneFileOf(presentation),
    snoozeSeconds: SNOOZE_FOR / 1000,
  });
}

export function createSystemAlarms(engine, clock) {
  const isAllowed = async () => (await engine.alarmAccess()) === 'granted';

  async function read() {
    const canUseAlarmKit = await isAllowed();
    // In this order, an alarm that is stopped meanwhile comes with its answer.
    const alarms = canUseAlarmKit ? await engine.listAlarms() : [];
    const answers = await engine.readAnswers();
    return { canUseAlarmKit, alarms, answers: answers.sort((a, b) => a.at - b.at) };
  }

  async function forget(answers) {
    for (const { alarmId } of answers) await engine.forgetAnswer(alarmId);
  }

  /**
   * Adds to `entries` until AlarmKit is full. An alarm then takes the place of one in `outdated`,
   * or else of the latest one after it.
   */
  async function fill(entries, wanted, outdated) {
    const schedule = ({ details, at }) =>
      engine.scheduleAlarm(details, Math.max(at, clock.now() + LEAD));

    async function makeRoomFor({ at }) {
      if (outdated.length > 0) {
        await engine.cancelAlarm(outdated[0]);
        outdated.shift();
        return true;
      }
      const latest = wanted.filter((other) => entries[other.id] && other.at > at).pop();
      if (!latest) return false;
      await engine.cancelAlarm(entries[latest.id].alarmId);
      delete entries[latest.id];
      return true;
    }

    for (const { id, ...alarm } of wanted) {
      if (entries[id]) continue;
      let alarmId = await schedule(alarm);
      if (!alarmId && (await makeRoomFor(alarm))) alarmId = await schedule(alarm);
      if (!alarmId) return;
      entries[id] = { via: 'alarmKit', ...alarm, alarmId };
    }
  }

  /** Returns the entries that AlarmKit now holds, and the errors for alarms it would not cancel. */
  async function arm(requests, { armed, underWay, presentation, phone }) {
    if (!phone.canUseAlarmKit) return { entries: {}, refusals: [] };
    const wanted = requests.map((request) => ({
      id: request.alert.id,
      at: request.at,
      details: detailsOf(request, presentation),
    }));
    const listed = new Set(phone.alarms.map(({ id }) => id));
    const entries = {};
    for (const { id, at, details } of wanted) {
      const held = armed[id];
      if (listed.has(held?.alarmId) && held.at === at && held.details === details) {
        entries[id] = held;
      }
    }

    const staying = [...Object.keys(entries), ...underWay.keys()].map((id) => armed[id].alarmId);
    const outdated = [...listed].filter((alarmId) => !staying.includes(alarmId));
    try {
      await fill(entries, wanted, outdated);
    } catch (error) {
      console.error('AlarmKit refused an alarm, so a notification stands in for it', error);
    }

    // Cancelling comes last: if iOS stops the app halfway, an alarm is doubled rather than lost.
    const refusals = [];
    for (const alarmId of outdated) {
      await engine.cancelAlarm(alarmId).catch((error) => refusals.push(error));
    }
    return { entries, refusals };
  }

  return { isAllowed, read, forget, arm };
}
