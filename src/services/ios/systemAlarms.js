// Keeps AlarmKit's alarms equal to the soonest alarm requests, and reads the owner's answers.
import { SNOOZE_FOR } from '../../domain/alerts/timings';
import { textOf, toneFileOf } from './requests';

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

  /** Adds to `entries` until AlarmKit is full. A sooner alarm then takes the latest one's place. */
  async function fill(entries, wanted) {
    const schedule = ({ details, at }) =>
      engine.scheduleAlarm(details, Math.max(at, clock.now() + LEAD));
    for (const { id, ...alarm } of wanted) {
      if (entries[id]) continue;
      let alarmId = await schedule(alarm);
      if (!alarmId) {
        const latest = wanted.filter((other) => entries[other.id] && other.at > alarm.at).pop();
        if (!latest) return;
        await engine.cancelAlarm(entries[latest.id].alarmId);
        delete entries[latest.id];
        alarmId = await schedule(alarm);
      }
      if (!alarmId) return;
      entries[id] = { via: 'alarmKit', ...alarm, alarmId };
    }
  }

  /** Returns the entries that AlarmKit now holds. */
  async function arm(requests, { armed, underWay, presentation, phone }) {
    if (!phone.canUseAlarmKit) return {};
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
    for (const alarmId of listed) {
      if (!staying.includes(alarmId)) await engine.cancelAlarm(alarmId);
    }
    try {
      await fill(entries, wanted);
    } catch (error) {
      console.error('AlarmKit refused an alarm, so a notification stands in for it', error);
    }
    return entries;
  }

  return { isAllowed, read, forget, arm };
}
