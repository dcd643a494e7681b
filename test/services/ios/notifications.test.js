import { HOUR, MINUTE } from '../../../src/domain/days';
import { instantOf, wallTimeAt } from '../../../src/domain/wallTime';
import {
  catchLoggedErrors,
  handOver,
  iphoneHolding,
  NINE,
  notification,
  PRESENTATION,
  recordOf,
  stayClosedUntil,
} from './handOver';

const MUM = { phone: '+447700900123', whatsapp: '447700900123' };

const shownTitles = (phone) => phone.notifications.shown.map(({ title }) => title);

function buttonsOf(phone, id) {
  const { categoryIdentifier } = phone.notifications.pending.get(id).content;
  const actions = phone.notifications.categories.get(categoryIdentifier) ?? [];
  return actions.map(({ buttonTitle }) => buttonTitle);
}

async function shownWhileClosed(alert = notification('mum')) {
  const phone = await iphoneHolding([alert]);
  await stayClosedUntil(phone, '2027-01-07T12:00');
  return phone;
}

async function swipedAwayWhileClosed() {
  const phone = await shownWhileClosed();
  phone.notifications.tray.clear();
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('arming', () => {
  test('a notification is asked for by local date and time, with no zone', async () => {
    const phone = await iphoneHolding([notification('mum', '2027-05-14T09:30')]);
    expect(phone.notifications.pending.get('mum').trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 5,
      day: 14,
      hour: 9,
      minute: 30,
      second: 0,
    });
  });

  test('a 02:30 that daylight saving skips is asked for as 03:30', async () => {
    const phone = await iphoneHolding([notification('mum', '2027-03-28T02:30')]);
    expect(phone.notifications.pending.get('mum').trigger).toMatchObject({ hour: 3, minute: 30 });
  });

  test('an alert that is moments away gets a trigger that cannot pass on the way', async () => {
    const phone = await iphoneHolding([notification('mum')], { now: instantOf(NINE) - 20 });
    expect(phone.notifications.pending.get('mum').trigger).toEqual({
      type: 'timeInterval',
      seconds: 1,
    });
  });

  test('opening the app again adds nothing that iOS already holds', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.closeApp();
    await phone.openApp();
    expect(phone.notifications.additions).toBe(1);
  });

  test('a request that iOS lost is armed again at the next opening', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.pending.clear();
    await phone.openApp();
    await stayClosedUntil(phone, NINE);
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('new wording replaces the pending request', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    await handOver(phone, [notification('mum', NINE, { title: 'Mama' })]);
    await stayClosedUntil(phone, NINE);
    expect(shownTitles(phone)).toEqual(['Mama']);
  });

  test('a cancelled alert never comes', async () => {
    const phone = await iphoneHolding([notification('mum'), notification('dad')]);
    phone.scheduler.cancel('mum');
    await handOver(phone, []);
    await stayClosedUntil(phone, NINE);
    expect(shownTitles(phone)).toEqual(['dad']);
  });

  test('with more than iOS holds, the soonest come and then a call to open the app', async () => {
    const hourly = Array.from({ length: 80 }, (_, n) =>
      notification(`n${n}`, wallTimeAt(instantOf(NINE) + n * HOUR)),
    );
    const phone = await iphoneHolding(hourly);
    await stayClosedUntil(phone, '2027-02-01T00:00');
    expect(shownTitles(phone)).toEqual([
      ...hourly.slice(0, 62).map(({ title }) => title),
      PRESENTATION.labels.repairTitle,
    ]);
  });

  test('a test notification comes after ten seconds with the app closed', async () => {
    const resume = { ringAt: instantOf('2027-01-07T08:00') + 10_000, missed: false };
    const phone = await shownWhileClosed(
      notification('test', '2027-01-07T08:00', { eventId: null, resume }),
    );
    await phone.openApp();
    expect(phone.notifications.shown).toMatchObject([{ id: 'test', at: resume.ringAt }]);
  });
});

describe('with the app open', () => {
  test('a notification shows once and is recorded', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    await phone.waitUntil('2027-01-07T10:00');
    expect(shownTitles(phone)).toEqual(['mum']);
    expect(await recordOf(phone, 'mum')).toMatchObject({
      status: 'shown',
      missed: false,
      deliveredAt: instantOf(NINE),
    });
  });

  test('a notification that the app was too busy to show is shown afterwards', async () => {
    catchLoggedErrors();
    const phone = await iphoneHolding([notification('mum', NINE, { contact: MUM })]);
    const { content } = phone.notifications.pending.get('mum');
    phone.notifications.appTooBusyOnce = true;
    await phone.waitUntil('2027-01-07T10:00');
    expect(phone.notifications.shown).toMatchObject([content]);
  });

  test('a notification that came while the app was still loading is shown afterwards', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.closeApp();
    phone.clock.set(instantOf(NINE) + 1000);
    phone.notifications.dropDue();
    await phone.openApp();
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('listeners hear only of wake-ups that recorded something', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    const listener = jest.fn();
    phone.scheduler.onFired(listener);
    await phone.waitUntil('2027-01-07T12:00');
    await phone.scheduler.catchUp();
    await phone.scheduler.pendingIds();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an overdue alert is shown at once as missed', async () => {
    const phone = await iphoneHolding([notification('mum', '2027-01-06T09:00')]);
    expect(shownTitles(phone)).toEqual(['Missed: mum']);
  });

  test('an alert leaves the scheduler once the app has stored its record', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    await phone.waitUntil(NINE);
    await handOver(phone, [], { readThrough: (await recordOf(phone, 'mum')).seq });
    expect([...phone.storage.items.values()].join()).not.toContain('mum');
  });
});

describe('what became of a notification', () => {
  test('one that was swiped away counts as shown on time', async () => {
    const phone = await swipedAwayWhileClosed();
    await phone.openApp();
    expect(await recordOf(phone, 'mum')).toMatchObject({
      status: 'shown',
      missed: false,
      deliveredAt: instantOf(NINE),
    });
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('one with no trace is unconfirmed after a restart', async () => {
    const phone = await swipedAwayWhileClosed();
    phone.switchOffUntil('2027-01-07T13:00');
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('unconfirmed');
  });

  test('a restart before its time casts no doubt', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.switchOffUntil('2027-01-07T08:30');
    await phone.waitUntil('2027-01-07T12:00');
    phone.notifications.tray.clear();
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('shown');
  });

  test('one still in Notification Centre counts as shown after a restart', async () => {
    const phone = await shownWhileClosed();
    phone.switchOffUntil('2027-01-07T13:00');
    await phone.openApp();
    expect(await recordOf(phone, 'mum')).toMatchObject({
      status: 'shown',
      deliveredAt: instantOf(NINE),
    });
  });

  test('one that launched the app counts as shown after a restart', async () => {
    const phone = await shownWhileClosed();
    phone.switchOffUntil('2027-01-07T13:00');
    phone.notifications.tap('mum');
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('shown');
  });

  test('one whose time was crossed by travel east is unconfirmed', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.closeApp();
    phone.travelTo('Asia/Tokyo');
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('unconfirmed');
  });

  test('one shown before travel west does not come again there', async () => {
    const phone = await swipedAwayWhileClosed();
    phone.travelTo('America/New_York');
    await phone.openApp();
    await phone.waitUntil('2027-01-07T10:00');
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('one with no trace is unconfirmed when authorisation was lost', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.status = 'denied';
    await stayClosedUntil(phone, '2027-01-07T12:00');
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('unconfirmed');
  });

  test('one that iOS still holds long after its time is shown as missed, once', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.stalled = true;
    await stayClosedUntil(phone, '2027-01-07T12:00');
    await phone.openApp();
    phone.notifications.stalled = false;
    await phone.wait(MINUTE);
    expect(shownTitles(phone)).toEqual(['Missed: mum']);
  });
});

describe('authorisation', () => {
  async function heldWithoutAuthorisation() {
    const phone = await iphoneHolding([]);
    phone.notifications.status = 'denied';
    await handOver(phone, [notification('mum')]);
    return phone;
  }

  test('alerts held without it are armed once it is given', async () => {
    const phone = await heldWithoutAuthorisation();
    phone.notifications.status = 'granted';
    await phone.openApp();
    await stayClosedUntil(phone, NINE);
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('an alert that fell due without it comes as missed once it is given', async () => {
    const phone = await heldWithoutAuthorisation();
    await phone.waitUntil(NINE);
    phone.notifications.status = 'granted';
    await phone.openApp();
    expect(shownTitles(phone)).toEqual(['Missed: mum']);
  });

  test('an alert with nowhere to appear does not count as shown', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.showsNowhere = true;
    await stayClosedUntil(phone, '2027-01-07T12:00');
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('unconfirmed');
  });

  test('an alert still comes when it is given back without opening the app', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.status = 'denied';
    await phone.openApp();
    phone.notifications.status = 'granted';
    await stayClosedUntil(phone, NINE);
    expect(shownTitles(phone)).toEqual(['mum']);
  });

  test('a loss that the app saw leaves an alert unconfirmed after it is given back', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.notifications.status = 'denied';
    await phone.openApp();
    await stayClosedUntil(phone, '2027-01-07T12:00');
    phone.notifications.status = 'granted';
    await phone.openApp();
    expect((await recordOf(phone, 'mum')).status).toBe('unconfirmed');
  });
});

describe('travel while the app stays in memory', () => {
  test('reloads the app once', async () => {
    const phone = await iphoneHolding([]);
    phone.travelTo('Asia/Tokyo');
    await Promise.allSettled([phone.scheduler.catchUp(), phone.scheduler.pendingIds()]);
    expect(phone.reloads).toBe(1);
  });

  test('settles nothing before the reload', async () => {
    const phone = await iphoneHolding([notification('mum')]);
    phone.travelTo('Asia/Tokyo');
    await expect(phone.scheduler.pendingIds()).rejects.toThrow('time zone has changed');
    expect(await phone.scheduler.readOutcomes()).toEqual([]);
  });
});

describe('buttons and taps', () => {
  test.each([
    ['a number on WhatsApp', MUM, ['WhatsApp', 'Call', 'SMS']],
    ['only a number', { ...MUM, whatsapp: null }, ['Call', 'SMS']],
    ['no number', { phone: null, whatsapp: null }, []],
  ])('a person with %s gets the buttons that can work', async (_, contact, buttons) => {
    const phone = await iphoneHolding([notification('mum', NINE, { contact })]);
    expect(buttonsOf(phone, 'mum')).toEqual(buttons);
  });

  test('buttons follow a change of language', async () => {
    const phone = await iphoneHolding([notification('mum', NINE, { contact: MUM })]);
    const labels = { ...PRESENTATION.labels, call: 'Anrufen' };
    await handOver(phone, [], { presentation: { ...PRESENTATION, labels } });
    expect(buttonsOf(phone, 'mum')).toContain('Anrufen');
  });

  test('a button reports its event and its action', async () => {
    const phone = await iphoneHolding([notification('mum', NINE, { contact: MUM })]);
    const listener = jest.fn();
    phone.scheduler.onOpened(listener);
    await phone.waitUntil(NINE);
    phone.notifications.tap('mum', 'call');
    expect(listener.mock.calls).toEqual([[{ eventId: 'event-mum', action: 'call' }]]);
  });

  test('the tap that launched the app is reported once, however often iOS tells it', async () => {
    const phone = await shownWhileClosed();
    const response = phone.notifications.tap('mum');
    await phone.openApp();
    const listener = jest.fn();
    phone.scheduler.onOpened(listener);
    phone.notifications.report(response);
    expect(listener.mock.calls).toEqual([[{ eventId: 'event-mum', action: 'open' }]]);
  });
});

describe('failures', () => {
  test('a commit that cannot be saved throws and keeps nothing', async () => {
    const phone = await iphoneHolding([]);
    phone.storage.failing = true;
    await expect(handOver(phone, [notification('mum')])).rejects.toThrow('disk is full');
    expect(await phone.scheduler.pendingIds()).toEqual([]);
    expect(phone.notifications.pending.size).toBe(0);
  });

  test('a request that iOS refuses fails the commit and is offered again', async () => {
    catchLoggedErrors();
    const phone = await iphoneHolding([]);
    phone.notifications.refusing = true;
    await expect(handOver(phone, [notification('mum')])).rejects.toThrow('Failed to schedule');
    phone.notifications.refusing = false;
    await phone.wait(MINUTE);
    expect([...phone.notifications.pending.keys()]).toEqual(['mum']);
  });

  test('damaged saved state is reported and read as holding nothing', async () => {
    const logged = catchLoggedErrors();
    const phone = await iphoneHolding([notification('mum')]);
    phone.closeApp();
    for (const key of phone.storage.items.keys()) phone.storage.items.set(key, '{"mirr');
    await phone.openApp();
    expect(await phone.scheduler.pendingIds()).toEqual([]);
    expect(logged).toHaveBeenCalledTimes(1);
  });
});
