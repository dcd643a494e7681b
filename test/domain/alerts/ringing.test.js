// Each ringing rule, on single wake-ups with no sync and no fake phone around them.
import { EMPTY_JOURNAL, EMPTY_MIRROR } from '../../../src/domain/alerts/mirror';
import { wake } from '../../../src/domain/alerts/ringing';

const at = (time, day = '07') => Date.parse(`2027-01-${day}T${time}+01:00`);

const notification = (changes) => ({
  id: 'a',
  reminderId: 'r1',
  eventId: 'e1',
  fireAt: '2027-01-07T09:00',
  mode: 'notification',
  ...changes,
});
const alarm = (changes) => notification({ mode: 'alarm', ...changes });

const HEALTHY_PHONE = {
  bootedAt: 0,
  zone: 'Europe/Berlin',
  appOpen: false,
  canNotify: true,
  canShowAlarms: true,
  canRing: true,
};
const BLOCKED = { canNotify: false, canShowAlarms: false };
const SNOOZE = { action: { type: 'snooze', id: 'a' } };
const DISMISS = { action: { type: 'dismiss', id: 'a' } };

const describeAll = (shown) =>
  shown.map(({ alert, missed }) => `${alert.id} ${missed ? 'missed' : 'on time'}`);

/** Returns `wakeAt(now, changes)`, which carries the journal from one wake-up to the next. */
function holding(...alerts) {
  let journal = EMPTY_JOURNAL;
  return function wakeAt(now, { action, ...phone } = {}) {
    const result = wake(
      { ...EMPTY_MIRROR, alerts },
      journal,
      { ...HEALTHY_PHONE, now, ...phone },
      action,
    );
    journal = result.journal;
    return {
      ...result,
      notices: describeAll(result.notices),
      ringing: describeAll(result.ringing),
    };
  };
}

describe('on time or missed', () => {
  test('before its time, an alert only sets the next wake-up', () => {
    expect(holding(notification())(at('08:59'))).toMatchObject({
      notices: [],
      nextWakeAt: at('09:00'),
    });
  });

  test('15 minutes late is still on time', () => {
    expect(holding(notification())(at('09:15')).notices).toEqual(['a on time']);
  });

  test('any later is missed', () => {
    expect(holding(notification())(at('09:15:01')).notices).toEqual(['a missed']);
  });

  test('an alert that fell due while the phone was off is missed, however briefly', () => {
    const wakeAt = holding(notification());

    expect(wakeAt(at('09:01'), { bootedAt: at('09:01') }).notices).toEqual(['a missed']);
  });

  test('a time jumped over by travel is missed, however narrowly', () => {
    const wakeAt = holding(notification());
    wakeAt(at('08:05'));
    setTimeZone('Europe/Athens');

    expect(wakeAt(at('08:05'), { zone: 'Europe/Athens' }).notices).toEqual(['a missed']);
  });

  test('a reminder’s latest miss stands for its earlier ones', () => {
    const wakeAt = holding(notification(), notification({ id: 'b', fireAt: '2027-01-08T09:00' }));

    expect(wakeAt(at('12:00', '08')).notices).toEqual(['b missed']);
  });

  test('a miss never stands for that of another reminder', () => {
    const wakeAt = holding(notification(), notification({ id: 'b', reminderId: 'r2' }));

    expect(wakeAt(at('12:00')).notices).toEqual(['a missed', 'b missed']);
  });

  test('an alert on time never stands for a miss', () => {
    const wakeAt = holding(notification(), notification({ id: 'b', fireAt: '2027-01-08T09:00' }));

    expect(wakeAt(at('09:00', '08')).notices).toEqual(['a missed', 'b on time']);
  });

  test('waking again changes nothing', () => {
    const wakeAt = holding(notification());
    const { journal } = wakeAt(at('09:00'));

    expect(wakeAt(at('12:00'))).toMatchObject({ journal, notices: [] });
  });
});

describe('alarms', () => {
  test('answering the first of two alarms shows the second', () => {
    const wakeAt = holding(alarm(), alarm({ id: 'b', reminderId: 'r2' }));
    wakeAt(at('09:00'));

    expect(wakeAt(at('09:01'), DISMISS).ringing).toEqual(['b on time']);
  });

  test('an alarm waits for half a minute after a restart', () => {
    expect(holding(alarm())(at('12:00'), { bootedAt: at('12:00') })).toMatchObject({
      ringing: [],
      nextWakeAt: at('12:00:30'),
    });
  });

  test('an alarm cut off by a restart rings again, and is not called missed', () => {
    const wakeAt = holding(alarm());
    wakeAt(at('09:00'));

    expect(wakeAt(at('12:01'), { bootedAt: at('12:00') }).ringing).toEqual(['a on time']);
  });
});

describe('a snooze', () => {
  function snoozedAtNine() {
    const wakeAt = holding(alarm());
    wakeAt(at('09:00'));
    wakeAt(at('09:00'), SNOOZE);
    return wakeAt;
  }

  test('is silent for ten minutes', () => {
    expect(snoozedAtNine()(at('09:09'))).toMatchObject({ ringing: [], nextWakeAt: at('09:10') });
  });

  test('ends at the same instant after travel', () => {
    const wakeAt = snoozedAtNine();
    setTimeZone('Europe/London');

    expect(wakeAt(at('09:10'), { zone: 'Europe/London' }).ringing).toEqual(['a on time']);
  });

  test('grows no longer when the clock is set back', () => {
    expect(snoozedAtNine()(at('07:00')).nextWakeAt).toBe(at('07:10'));
  });

  test('can be handed over with the alert', () => {
    const resume = { ringAt: at('09:10'), missed: false, deliveredAt: at('09:00') };

    expect(holding(alarm({ resume }))(at('09:05'))).toMatchObject({
      ringing: [],
      nextWakeAt: at('09:10'),
    });
  });
});

describe('an unanswered alarm', () => {
  function ignoredAt(times) {
    const wakeAt = holding(alarm());
    for (const time of times) wakeAt(at(time));
    return wakeAt;
  }
  const THREE_RINGS = ['09:00', '09:05', '09:15', '09:20', '09:30'];

  test('snoozes itself after five minutes', () => {
    expect(ignoredAt(['09:00'])(at('09:05'))).toMatchObject({
      ringing: [],
      nextWakeAt: at('09:15'),
    });
  });

  test('leaves a missed notice after its third ring', () => {
    expect(ignoredAt(THREE_RINGS)(at('09:35'))).toMatchObject({
      ringing: [],
      notices: ['a missed'],
      nextWakeAt: Infinity,
    });
  });

  test('rings again when the app is opened', () => {
    const wakeAt = ignoredAt([...THREE_RINGS, '09:35']);

    expect(wakeAt(at('18:00'), { action: { type: 'open' } }).ringing).toEqual(['a missed']);
  });
});

describe('permissions', () => {
  test('a blocked alert comes as missed once it can be shown', () => {
    const wakeAt = holding(notification());
    wakeAt(at('09:00'), BLOCKED);

    expect(wakeAt(at('09:01')).notices).toEqual(['a missed']);
  });

  test('waking again changes nothing after a second alert is blocked', () => {
    const wakeAt = holding(notification(), notification({ id: 'b', fireAt: '2027-01-08T09:00' }));
    wakeAt(at('09:00'), BLOCKED);
    const { journal } = wakeAt(at('09:00', '08'), BLOCKED);

    expect(wakeAt(at('09:00', '08'), BLOCKED).journal).toEqual(journal);
  });

  test('with notifications blocked, an alarm still rings in the open app', () => {
    expect(holding(alarm())(at('09:00'), { ...BLOCKED, appOpen: true }).ringing).toEqual([
      'a on time',
    ]);
  });

  test('an alarm that may not ring comes as a notification', () => {
    expect(holding(alarm())(at('09:00'), { canRing: false })).toMatchObject({
      ringing: [],
      notices: ['a on time'],
    });
  });
});

describe('clocks', () => {
  test('a skipped 02:30 does not hold up an alert at 03:00', () => {
    const wakeAt = holding(
      notification({ fireAt: '2027-03-28T02:30' }),
      notification({ id: 'b', fireAt: '2027-03-28T03:00' }),
    );

    expect(wakeAt(at('08:00')).nextWakeAt).toBe(Date.parse('2027-03-28T03:00+02:00'));
  });

  test('a shown alert that is again 48 hours ahead stays shown', () => {
    const wakeAt = holding(notification());
    wakeAt(at('09:00'));

    expect(wakeAt(at('09:00', '05')).nextWakeAt).toBe(Infinity);
  });

  test('a shown alert that is again further ahead than that is scheduled again', () => {
    const wakeAt = holding(notification());
    wakeAt(at('09:00'));

    expect(wakeAt(at('08:59', '05')).nextWakeAt).toBe(at('09:00'));
  });
});

describe('when its time is ahead again', () => {
  test('a blocked alert comes on time', () => {
    const wakeAt = holding(notification());
    wakeAt(at('09:00'), BLOCKED);

    const { nextWakeAt } = wakeAt(at('08:00'));

    expect(wakeAt(nextWakeAt).notices).toEqual(['a on time']);
  });

  test('a superseded alert is scheduled again', () => {
    const wakeAt = holding(notification(), notification({ id: 'b', fireAt: '2027-01-14T09:00' }));
    wakeAt(at('12:00', '14'));

    expect(wakeAt(at('08:00')).nextWakeAt).toBe(at('09:00'));
  });

  test('a blocked snooze rings as soon as it can', () => {
    const wakeAt = holding(alarm());
    wakeAt(at('09:00'));
    wakeAt(at('09:00'), SNOOZE);
    wakeAt(at('09:10'), BLOCKED);

    expect(wakeAt(at('08:00')).ringing).toEqual(['a missed']);
  });
});
