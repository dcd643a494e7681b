import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import engine from '../../../modules/alert-engine';
import { phoneSettings } from '../../../src/services/phoneSettings.ios';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../../../modules/alert-engine', () => ({
  alarmAccess: jest.fn(),
  requestAlarmAccess: jest.fn(),
}));

const NOWHERE = {
  allowsAlert: false,
  allowsDisplayOnLockScreen: false,
  allowsDisplayInNotificationCenter: false,
};

function setPhone({
  notifications = 'granted',
  alarmAccess = 'granted',
  places = { allowsAlert: true },
}) {
  getPermissionsAsync.mockResolvedValue({
    status: notifications,
    granted: notifications === 'granted',
    ios: { ...NOWHERE, ...places },
  });
  engine.alarmAccess.mockResolvedValue(alarmAccess);
}

beforeEach(() => jest.resetAllMocks());

test('before iOS 26 there is no alarm check', async () => {
  setPhone({ alarmAccess: 'unavailable' });
  expect(await phoneSettings.read()).toStrictEqual({
    checks: { notifications: true },
    maker: 'apple',
    hasSystemAlarms: false,
  });
});

describe.each([
  ['notifications', requestPermissionsAsync],
  ['alarmAccess', engine.requestAlarmAccess],
])('the %s check', (check, prompt) => {
  test.each(['denied', 'undetermined'])('fails alone while it is %s', async (status) => {
    setPhone({ [check]: status });
    const { checks } = await phoneSettings.read();
    expect(checks).toEqual({ notifications: true, alarmAccess: true, [check]: false });
  });

  test('is fixed by the prompt while iOS has not asked', async () => {
    setPhone({ [check]: 'undetermined' });
    await phoneSettings.fix(check);
    expect(prompt).toHaveBeenCalledTimes(1);
    expect(openSettings).not.toHaveBeenCalled();
  });

  test('is fixed in Settings after a refusal', async () => {
    setPhone({ [check]: 'denied' });
    await phoneSettings.fix(check);
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(prompt).not.toHaveBeenCalled();
  });
});

test('notifications that are allowed but may appear nowhere fail the check', async () => {
  setPhone({ places: NOWHERE });
  expect((await phoneSettings.read()).checks.notifications).toBe(false);
});

test.each(Object.keys(NOWHERE))('%s alone passes the notifications check', async (place) => {
  setPhone({ places: { [place]: true } });
  expect((await phoneSettings.read()).checks.notifications).toBe(true);
});

test('asking for notifications never leaves the app', async () => {
  setPhone({ notifications: 'denied' });
  await phoneSettings.askForNotifications();
  expect(openSettings).not.toHaveBeenCalled();
});
