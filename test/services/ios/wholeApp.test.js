// The real store, SQLite, sync and iOS scheduler together, over doubles of the iPhone alone.
import { readAlertHistory } from '../../../src/database/alerts';
import { addDays, dayParts, MINUTE } from '../../../src/domain/days';
import { answerAlarm, createAlertSync } from '../../../src/features/alerts';
import { sendTestAlert } from '../../../src/features/alerts/alertsSlice';
import {
  completeEvent,
  deleteEvent,
  saveEvent,
  selectEvents,
  storeEvents,
  undoDelete,
} from '../../../src/features/events';
import en from '../../../src/i18n/locales/en.json';
import { aBirthday, aDeadline, anAlarm, aReminder } from '../../support/builders';
import { createPhone, servicesOf, startHeadless } from '../../support/headlessApp';
import { createIphone } from './doubles/iphone';

let iphone;
let phone;
let app;

async function openApp() {
  iphone.launch({ inForeground: true });
  app = await startHeadless({ ...phone, alertScheduler: iphone.scheduler });
  await iphone.wait(0);
}

function closeApp() {
  app.close();
  iphone.closeApp();
}

async function install(events, options) {
  iphone = createIphone(options);
  phone = { ...(await createPhone()), clock: iphone.clock };
  await openApp();
  await app.run(storeEvents(events.map((event) => completeEvent(event, iphone.clock.now()))));
}

/** One a day from 10 January, saved latest first so that the order of saving cannot help. */
const deadlines = (count, reminder = aReminder()) =>
  Array.from({ length: count }, (_, n) =>
    aDeadline({ title: `Day ${n}`, ...dayParts(addDays('2027-01-10', n)), reminders: [reminder] }),
  ).reverse();

const days = (from, to) => Array.from({ length: to - from }, (_, n) => `Day ${from + n}`);
const alerts = () => app.store.getState().alerts;
const history = () =>
  servicesOf(phone).database.transaction((sql) => readAlertHistory(sql, '2027'));

function pendingTitles() {
  const contents = [...iphone.notifications.pending.values()].map(({ content }) => content);
  return new Set(contents.filter(({ data }) => data.eventId).map(({ title }) => title));
}

afterEach(() => expect(phone.errors).toEqual([]));

describe('with 600 events', () => {
  beforeEach(() => install(deadlines(600)));

  test('the soonest 60 are the ones pending', () => {
    expect(pendingTitles()).toEqual(new Set(days(0, 60)));
    expect(iphone.notifications.pending.size).toBe(61);
  });

  test('saving a sooner event displaces the latest', async () => {
    await app.run(saveEvent(aDeadline({ title: 'Sooner', day: 8 })));
    expect(pendingTitles()).toEqual(new Set(['Sooner', ...days(0, 59)]));
  });

  test('an owner who never opens the app is last asked to open it', async () => {
    closeApp();
    await iphone.waitUntil('2027-06-01T00:00');
    const { shown } = iphone.notifications;
    const notices = shown.filter(({ title }) => title === en.alert.coverTitle);
    expect(shown).toHaveLength(61);
    expect(notices).toMatchObject([{ at: shown.at(-1).at }]);
  });

  test('opening the app refills the window', async () => {
    closeApp();
    await iphone.waitUntil('2027-01-19T12:00');
    await openApp();
    expect(pendingTitles()).toEqual(new Set(days(10, 70)));
    expect(alerts().missed).toEqual([]);
  });

  test('one sync in the background refills the window', async () => {
    closeApp();
    await iphone.waitUntil('2027-01-19T12:00');
    iphone.launch({ inForeground: false });
    await createAlertSync(servicesOf({ ...phone, alertScheduler: iphone.scheduler })).run();
    expect(pendingTitles()).toEqual(new Set(days(10, 70)));
  });

  test('those that never fitted come as missed, and cost the window nothing', async () => {
    closeApp();
    await iphone.waitUntil(`${addDays('2027-01-10', 69)}T12:00`);
    await openApp();
    expect(iphone.notifications.shown.slice(61).map(({ title }) => title)).toEqual(
      days(60, 70).map((title) => `Missed reminder: ${title}`),
    );
    expect(pendingTitles()).toEqual(new Set(days(70, 130)));
  });
});

describe('a restart around 23:55', () => {
  const lateEvent = (reminder) =>
    aBirthday({ month: 1, day: 7, reminders: [reminder({ time: '23:55' })] });

  test('a notification comes on time when the phone is back just before', async () => {
    await install([lateEvent(aReminder)]);
    closeApp();
    iphone.switchOffUntil('2027-01-07T23:54');
    await iphone.waitUntil('2027-01-08T00:05');
    await openApp();
    expect(iphone.notifications.shown).toMatchObject([{ title: "Mum's birthday" }]);
    expect(alerts().missed).toEqual([]);
  });

  test('a notification that fell due meanwhile is listed as perhaps missed', async () => {
    await install([lateEvent(aReminder)]);
    closeApp();
    iphone.switchOffUntil('2027-01-08T00:05');
    await openApp();
    expect(alerts().missed).toMatchObject([{ fireAt: '2027-01-07T23:55', outcome: 'unconfirmed' }]);
  });

  test('an alarm that fell due meanwhile rings as missed', async () => {
    await install([lateEvent(anAlarm)]);
    closeApp();
    iphone.switchOffUntil('2027-01-08T00:05');
    await openApp();
    expect(alerts().ringing).toMatchObject([{ title: "Missed reminder: Mum's birthday" }]);
  });
});

test.each(['granted', 'unavailable'])(
  'an alarm due while the phone was off rings, is missed, then acknowledged (AlarmKit %s)',
  async (alarmAccess) => {
    await install([aDeadline({ reminders: [anAlarm()] })], { alarmAccess });
    closeApp();
    iphone.switchOffUntil('2027-01-07T09:02');
    await openApp();
    expect(alerts().ringing).toHaveLength(1);
    expect(await history()).toMatchObject([{ state: 'missed' }]);

    await app.run(answerAlarm(alerts().ringing[0].id, 'dismiss'));
    expect(alerts().ringing).toEqual([]);
    expect(await history()).toMatchObject([{ state: 'acknowledged' }]);
  },
);

test('an alarm stopped on the lock screen is acknowledged and stays silent', async () => {
  await install([aDeadline({ reminders: [anAlarm()] })]);
  closeApp();
  await iphone.waitUntil('2027-01-07T09:01');
  iphone.alarmKit.pressStop();
  await iphone.waitUntil('2027-01-09T12:00');
  await openApp();
  expect(await history()).toMatchObject([{ state: 'acknowledged', missed: false }]);
  expect(alerts().ringing).toEqual([]);
});

test('undoing a delete brings back a snooze made in AlarmKit', async () => {
  await install([aDeadline({ reminders: [anAlarm()] })]);
  const [event] = selectEvents(app.store.getState());
  await iphone.waitUntil('2027-01-07T09:01');
  iphone.alarmKit.pressSnooze();
  const [{ at }] = iphone.alarmKit.list();
  await iphone.wait(MINUTE);
  await app.run(deleteEvent(event));
  expect(iphone.alarmKit.list()).toEqual([]);
  await app.run(undoDelete(event));
  expect(iphone.alarmKit.list()).toMatchObject([{ at }]);
});

test('losing AlarmKit makes alarms share the window, soonest first', async () => {
  await install([...deadlines(70), ...deadlines(70, anAlarm())]);
  closeApp();
  iphone.alarmKit.revoke();
  await openApp();
  expect(pendingTitles()).toEqual(new Set(days(0, 30)));
  expect(iphone.notifications.pending.size).toBe(61);
});

test('a test notification comes once and leaves nothing behind', async () => {
  await install([]);
  await app.run(sendTestAlert('notification'));
  await iphone.wait(MINUTE);
  expect(iphone.notifications.shown).toHaveLength(1);
  expect(await iphone.scheduler.readOutcomes()).toEqual([]);
});

test('a test alarm that is stopped leaves nothing behind', async () => {
  await install([]);
  await app.run(sendTestAlert('alarm'));
  await iphone.wait(MINUTE);
  iphone.alarmKit.pressStop();
  await iphone.wait(MINUTE);
  expect(await iphone.scheduler.pendingIds()).toEqual([]);
  expect(iphone.alarmKit.list()).toEqual([]);
});
