// The Swift module in modules/alert-engine/ios, over an AlarmKit that a test controls.
import { createListeners } from '../../../../src/domain/listeners';

export function createEngineDouble({ clock, access }) {
  let answered = createListeners();
  let lastId = 0;

  function add(details, at) {
    lastId += 1;
    const id = `uuid-${lastId}`;
    system.alarms.set(id, { ...details, id, at, alerting: false });
    return id;
  }

  function requireAccess() {
    if (system.access !== 'granted') throw new Error(`AlarmKit is ${system.access}`);
  }

  function answer(alarm, fields) {
    const { id: alarmId, alertId } = alarm;
    system.alarms.delete(alarmId);
    if (!system.answers.has(alarmId)) {
      system.answers.set(alarmId, { ...fields, alarmId, alertId, at: clock.now() });
    }
    answered.notify();
  }

  const module = {
    bootedAt: async () => system.bootedAt,
    alarmAccess: async () => system.access,
    async listAlarms() {
      requireAccess();
      return system.list().map(({ id, alerting }) => ({ id, alerting }));
    },
    async scheduleAlarm(details, at) {
      requireAccess();
      if (system.refusing || at <= clock.now()) throw new Error('AlarmKit refused the alarm');
      return system.alarms.size < system.limit ? add(JSON.parse(details), at) : null;
    },
    cancelAlarm: async (id) => void system.alarms.delete(id),
    readAnswers: async () => [...system.answers.values()].reverse(),
    forgetAnswer: async (id) => void system.answers.delete(id),
    addListener: (_event, listener) => ({ remove: answered.add(listener) }),
  };

  const waiting = () => system.list().filter(({ alerting }) => !alerting);
  const due = () => waiting().filter(({ at }) => at <= clock.now());

  const system = {
    module,
    access,
    bootedAt: 0,
    limit: Infinity,
    refusing: false,
    // While stalled, due alarms never alert, as for a hidden or locked app.
    stalled: false,
    alarms: new Map(),
    answers: new Map(),

    list: () => [...system.alarms.values()].sort((a, b) => a.at - b.at),
    alerting: () => system.list().filter(({ alerting }) => alerting),
    nextDueAt: () => (system.stalled ? Infinity : Math.min(...waiting().map(({ at }) => at))),
    fireDue() {
      if (system.stalled) return;
      for (const alarm of due()) alarm.alerting = true;
    },
    dropDue() {
      for (const { id } of [...due(), ...system.alerting()]) system.alarms.delete(id);
    },
    pressStop: (alarm = system.alerting()[0]) => answer(alarm, { type: 'dismiss' }),
    pressSnooze(alarm = system.alerting()[0]) {
      const nextAlarmId = add(alarm, clock.now() + alarm.snoozeSeconds * 1000);
      answer(alarm, { type: 'snooze', nextAlarmId });
    },
    revoke() {
      system.access = 'denied';
      system.alarms.clear();
    },
    forgetApp() {
      answered = createListeners();
    },
  };
  return system;
}
