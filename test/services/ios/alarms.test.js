import { MINUTE } from '../../../src/domain/days';
import { instantOf } from '../../../src/domain/wallTime';
import {
  alarm,
  catchLoggedErrors,
  handOver,
  idsOnAlarmScreen,
  iphoneHolding,
  NINE,
  notification,
  PRESENTATION,
  recordOf,
  stayClosedUntil,
} from './handOver';

const BEFORE_IOS_26 = { alarmAccess: 'unavailable' };
const YESTERDAY = '2027-01-06T09:00';

const at = (time) => instantOf(`2027-01-07T${time}`);
const alertIds = (alarms) => alarms.map(({ alertId }) => alertId);

async function dueWhileClosed(options) {
  const phone = await iphoneHolding([alarm('tax')], options);
  await stayClosedUntil(phone, NINE);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('with AlarmKit', () => {
  test('an alarm goes to AlarmKit alone, with its text, buttons and tone', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    expect(phone.alarmKit.list()).toMatchObject([
      {
        at: at('09:00'),
        title: 'tax · Today',
        stopLabel: 'Dismiss',
        snoozeLabel: 'Snooze 10 min',
        sound: 'marimba.wav',
      },
    ]);
    expect(phone.notifications.pending.size).toBe(0);
  });

  test('a new tone reaches the alarms that are already armed', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    await handOver(phone, [], { presentation: { ...PRESENTATION, tone: 'beacon' } });
    expect(phone.alarmKit.list()).toMatchObject([{ sound: 'beacon.wav' }]);
  });

  test('a new tone reaches the alarms of a full AlarmKit', async () => {
    const phone = await iphoneHolding([alarm('tax'), alarm('rent')]);
    phone.alarmKit.limit = 2;
    await handOver(phone, [], { presentation: { ...PRESENTATION, tone: 'beacon' } });
    expect(phone.alarmKit.list()).toMatchObject([{ sound: 'beacon.wav' }, { sound: 'beacon.wav' }]);
  });

  test('an alarm still rings when the app is stopped while replacing it', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    const neverReturns = new Promise(() => {});
    jest.spyOn(phone.alarmKit.module, 'scheduleAlarm').mockReturnValue(neverReturns);
    phone.scheduler.commit({ presentation: { ...PRESENTATION, tone: 'beacon' }, readThrough: 0 });
    await phone.wait(0);
    await stayClosedUntil(phone, NINE);
    expect(alertIds(phone.alarmKit.alerting())).toEqual(['tax']);
  });

  test('an alarm that AlarmKit will not cancel holds up no notification', async () => {
    catchLoggedErrors();
    const phone = await iphoneHolding([alarm('tax')]);
    jest.spyOn(phone.alarmKit.module, 'cancelAlarm').mockRejectedValue(new Error('Not cancelled'));
    phone.scheduler.cancel('tax');
    await expect(handOver(phone, [notification('mum')])).rejects.toThrow('Not cancelled');
    expect([...phone.notifications.pending.keys()]).toEqual(['mum']);
  });

  test('a stopped alarm never rings again', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressStop();
    phone.switchOffUntil('2027-01-08T12:00');
    await phone.openApp();
    expect(await recordOf(phone, 'tax')).toMatchObject({
      status: 'dismissed',
      missed: false,
      deliveredAt: at('09:00'),
    });
    expect(phone.alarmKit.list()).toEqual([]);
  });

  test('an answer is kept until it has been saved', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressStop();
    phone.storage.failing = true;
    await expect(phone.openApp()).rejects.toThrow('disk is full');
    phone.storage.failing = false;
    await phone.openApp();
    expect((await recordOf(phone, 'tax')).status).toBe('dismissed');
    expect(phone.alarmKit.answers.size).toBe(0);
  });

  test('opening the app during a snooze keeps the alarm that Snooze scheduled', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressSnooze();
    const scheduled = phone.alarmKit.list();
    await phone.wait(MINUTE);
    await phone.openApp();
    expect(phone.alarmKit.list()).toEqual(scheduled);
    expect(await recordOf(phone, 'tax')).toMatchObject({ status: 'snoozed', ringAt: at('09:10') });
  });

  test('two snoozes and a stop with the app closed end as dismissed', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressSnooze();
    await phone.wait(10 * MINUTE);
    phone.alarmKit.pressSnooze();
    await phone.wait(10 * MINUTE);
    phone.alarmKit.pressStop();
    await phone.openApp();
    expect(await recordOf(phone, 'tax')).toMatchObject({
      status: 'dismissed',
      missed: false,
      deliveredAt: at('09:00'),
    });
  });

  test('a Stop reported for an alarm that was snoozed does not end the snooze', async () => {
    const phone = await dueWhileClosed();
    const [first] = phone.alarmKit.alerting();
    phone.alarmKit.pressSnooze();
    await phone.openApp();
    phone.alarmKit.pressStop(first);
    await phone.wait(10 * MINUTE);
    expect(alertIds(phone.alarmKit.alerting())).toEqual(['tax']);
  });

  test('cancelling an alert ends its snooze', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressSnooze();
    await phone.openApp();
    phone.scheduler.cancel('tax');
    await handOver(phone, []);
    expect(phone.alarmKit.list()).toEqual([]);
  });

  test('cancelling an alert ends its ringing', async () => {
    const phone = await dueWhileClosed();
    await phone.openApp();
    phone.scheduler.cancelAll();
    await handOver(phone, []);
    expect(phone.alarmKit.list()).toEqual([]);
  });

  test('a test alarm rings through AlarmKit after ten seconds', async () => {
    const resume = { ringAt: at('08:00') + 10_000, missed: false };
    const phone = await iphoneHolding([
      alarm('test', '2027-01-07T08:00', { eventId: null, resume }),
    ]);
    await phone.wait(10_000);
    expect(alertIds(phone.alarmKit.alerting())).toEqual(['test']);
    expect(await idsOnAlarmScreen(phone)).toEqual([]);
  });

  test('after travel an alarm moves to the local time at the next opening', async () => {
    const phone = await iphoneHolding([alarm('tax', '2027-01-09T09:00')]);
    phone.closeApp();
    phone.travelTo('Asia/Tokyo');
    await phone.openApp();
    expect(phone.alarmKit.list()).toMatchObject([{ at: Date.parse('2027-01-09T09:00+09:00') }]);
  });

  test('one that rang unanswered too early after travel west comes at its local time', async () => {
    const phone = await dueWhileClosed();
    phone.travelTo('America/New_York');
    await phone.wait(30 * MINUTE);
    await phone.openApp();
    expect(phone.alarmKit.list()).toMatchObject([{ at: Date.parse('2027-01-07T09:00-05:00') }]);
  });
});

describe('an AlarmKit alarm with no answer', () => {
  test('is missed, and rings in the app alone at the next opening', async () => {
    const phone = await dueWhileClosed();
    await phone.wait(6 * MINUTE);
    await phone.openApp();
    expect(await recordOf(phone, 'tax')).toMatchObject({ status: 'ringing', missed: true });
    expect(phone.alarmKit.alerting()).toEqual([]);
  });

  test('is missed after a snooze too', async () => {
    const phone = await dueWhileClosed();
    phone.alarmKit.pressSnooze();
    await phone.waitUntil(at('12:00'));
    await phone.openApp();
    expect(await recordOf(phone, 'tax')).toMatchObject({ status: 'ringing', missed: true });
  });

  test("stands for its reminder's earlier ones", async () => {
    const daily = ['07', '08', '09'].map((day) =>
      alarm(day, `2027-01-${day}T09:00`, { reminderId: 'pills' }),
    );
    const phone = await iphoneHolding(daily);
    await stayClosedUntil(phone, '2027-01-09T12:00');
    await phone.openApp();
    expect(await idsOnAlarmScreen(phone)).toEqual(['09']);
  });

  test('leaves one missed notice from the background, and rings at the next opening', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    phone.switchOffUntil(at('12:00'));
    await phone.wait(MINUTE);
    await phone.runInBackground();
    await phone.runInBackground();
    expect(phone.notifications.shown).toMatchObject([{ title: 'Missed: tax', sound: true }]);
    await phone.openApp();
    expect(await idsOnAlarmScreen(phone)).toEqual(['tax']);
  });

  test('rings in the open app when AlarmKit stays silent', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    phone.alarmKit.stalled = true;
    await phone.waitUntil(at('09:01'));
    expect(await idsOnAlarmScreen(phone)).toEqual(['tax']);
  });
});

describe('one sound at a time', () => {
  test('the open app stays quiet while AlarmKit rings, and hears the answer', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    await phone.waitUntil(at('09:04'));
    expect(await idsOnAlarmScreen(phone)).toEqual([]);
    phone.alarmKit.pressStop();
    await phone.wait(0);
    expect((await recordOf(phone, 'tax')).status).toBe('dismissed');
  });

  test('the app waits a moment for the answer of an alarm that has just ended', async () => {
    const phone = await dueWhileClosed();
    await phone.wait(MINUTE);
    const [ended] = phone.alarmKit.alerting();
    phone.alarmKit.dropDue();
    await phone.openApp();
    phone.alarmKit.pressStop(ended);
    await phone.wait(MINUTE);
    expect(await recordOf(phone, 'tax')).toMatchObject({ status: 'dismissed', missed: false });
  });

  test('an alarm that falls due while the app rings joins its queue', async () => {
    const phone = await iphoneHolding([alarm('old', YESTERDAY), alarm('tax', '2027-01-07T08:02')]);
    await phone.waitUntil(at('08:02'));
    expect(await idsOnAlarmScreen(phone)).toEqual(['old', 'tax']);
    expect(phone.alarmKit.alerting()).toEqual([]);
  });

  test('AlarmKit is silent by the time the app is told to ring', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    const alertingWhenTold = [];
    phone.scheduler.onFired(() => alertingWhenTold.push(phone.alarmKit.alerting().length));
    await phone.waitUntil(at('09:06'));
    expect(alertingWhenTold).toEqual([0]);
  });
});

describe('on the Alarm screen', () => {
  test('Dismiss leaves nothing armed', async () => {
    const phone = await iphoneHolding([alarm('tax', YESTERDAY)]);
    await phone.scheduler.dismiss('tax');
    expect(phone.alarmKit.list()).toEqual([]);
    expect(await phone.scheduler.pendingIds()).toEqual([]);
  });

  test('Snooze reaches the owner ten minutes later with the app closed', async () => {
    const phone = await iphoneHolding([alarm('tax', YESTERDAY)]);
    await phone.scheduler.snooze('tax');
    await stayClosedUntil(phone, at('08:30'));
    expect(phone.alarmKit.alerting()).toMatchObject([
      { at: at('08:10'), title: 'Missed: tax · On Thursday' },
    ]);
  });

  test('an alarm left ringing comes back although the app was closed', async () => {
    const phone = await iphoneHolding([alarm('tax', YESTERDAY)]);
    await stayClosedUntil(phone, at('08:15'));
    expect(alertIds(phone.alarmKit.alerting())).toEqual(['tax']);
  });

  test('the app stays quiet when it is opened as that alarm comes back', async () => {
    const phone = await iphoneHolding([alarm('tax', YESTERDAY)]);
    await stayClosedUntil(phone, at('08:16'));
    await phone.openApp();
    expect(alertIds(phone.alarmKit.alerting())).toEqual(['tax']);
    expect(await idsOnAlarmScreen(phone)).toEqual([]);
  });

  test('an alarm left ringing that iOS did not bring back rings at the next opening', async () => {
    const phone = await iphoneHolding([], BEFORE_IOS_26);
    phone.notifications.status = 'denied';
    await handOver(phone, [alarm('tax', YESTERDAY)]);
    await stayClosedUntil(phone, at('12:00'));
    await phone.openApp();
    expect(await idsOnAlarmScreen(phone)).toEqual(['tax']);
  });
});

describe('without AlarmKit', () => {
  test.each(['unavailable', 'denied', 'undetermined'])(
    'an alarm is a time-sensitive notification with the tone when access is %s',
    async (alarmAccess) => {
      const phone = await dueWhileClosed({ alarmAccess });
      expect(phone.notifications.shown).toMatchObject([
        { title: 'tax', sound: 'marimba.wav', interruptionLevel: 'timeSensitive' },
      ]);
    },
  );

  test('tapping it opens the Alarm screen, not the event', async () => {
    const phone = await dueWhileClosed(BEFORE_IOS_26);
    phone.notifications.tap('tax');
    await phone.openApp();
    const onOpened = jest.fn();
    phone.scheduler.onOpened(onOpened);
    expect(await recordOf(phone, 'tax')).toMatchObject({ status: 'ringing', missed: false });
    expect(onOpened).not.toHaveBeenCalled();
  });

  test('opening the app takes the notification away', async () => {
    const phone = await dueWhileClosed(BEFORE_IOS_26);
    await phone.openApp();
    expect(phone.notifications.tray.size).toBe(0);
  });

  test('a background run just after it came does not call it missed', async () => {
    const phone = await dueWhileClosed(BEFORE_IOS_26);
    await phone.runInBackground();
    expect(phone.notifications.shown).toMatchObject([{ title: 'tax' }]);
  });

  test('with the app open only the Alarm screen rings', async () => {
    const phone = await iphoneHolding([alarm('tax')], BEFORE_IOS_26);
    // iOS is quicker than the app's timer here.
    phone.clock.set(NINE);
    await phone.notifications.fireDue();
    expect(await idsOnAlarmScreen(phone)).toEqual(['tax']);
    expect(phone.notifications.shown).toEqual([]);
  });

  test('left alone in the open app, it rings three times and leaves a missed notice', async () => {
    const phone = await iphoneHolding([alarm('tax')], BEFORE_IOS_26);
    const statuses = [];
    for (const time of ['09:00', '09:05', '09:15', '09:20', '09:30', '09:35']) {
      await phone.waitUntil(at(time));
      statuses.push((await recordOf(phone, 'tax')).status);
    }
    expect(statuses).toEqual(['ringing', 'snoozed', 'ringing', 'snoozed', 'ringing', 'unanswered']);
    expect(phone.notifications.shown).toMatchObject([{ title: 'Missed: tax' }]);
  });

  test('the notification for an alarm left ringing opens the Alarm screen again', async () => {
    const phone = await iphoneHolding([alarm('tax', YESTERDAY)], BEFORE_IOS_26);
    await stayClosedUntil(phone, at('08:16'));
    phone.notifications.tap('tax');
    await phone.openApp();
    expect(await idsOnAlarmScreen(phone)).toEqual(['tax']);
  });
});

describe('when AlarmKit comes and goes', () => {
  test('alarms count apart only while AlarmKit is allowed', async () => {
    const phone = await iphoneHolding([]);
    expect(await phone.scheduler.capacity()).toEqual({ alerts: 60, separateAlarms: 50 });
    phone.alarmKit.revoke();
    expect(await phone.scheduler.capacity()).toEqual({ alerts: 60, separateAlarms: 0 });
  });

  test('granting access moves held alarms from notifications to AlarmKit', async () => {
    const phone = await iphoneHolding([alarm('tax')], { alarmAccess: 'undetermined' });
    phone.alarmKit.access = 'granted';
    await phone.openApp();
    expect(alertIds(phone.alarmKit.list())).toEqual(['tax']);
    expect(phone.notifications.pending.size).toBe(0);
  });

  test('losing access moves held alarms to notifications', async () => {
    const phone = await iphoneHolding([alarm('tax')]);
    phone.alarmKit.revoke();
    await phone.openApp();
    expect([...phone.notifications.pending.keys()]).toEqual(['tax']);
  });

  test('a full AlarmKit keeps the soonest alarm, and the later one becomes a notification', async () => {
    const phone = await iphoneHolding([alarm('later', '2027-02-01T09:00')]);
    phone.alarmKit.limit = 1;
    await handOver(phone, [alarm('sooner')]);
    expect(alertIds(phone.alarmKit.list())).toEqual(['sooner']);
    expect([...phone.notifications.pending.keys()]).toEqual(['later']);
  });

  test('an alarm that AlarmKit refuses is reported and becomes a notification', async () => {
    const logged = catchLoggedErrors();
    const phone = await iphoneHolding([]);
    phone.alarmKit.refusing = true;
    await handOver(phone, [alarm('tax')]);
    expect([...phone.notifications.pending.keys()]).toEqual(['tax']);
    expect(logged).toHaveBeenCalled();
  });
});
