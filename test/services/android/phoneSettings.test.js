import { startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid, Platform } from 'react-native';
import engine from '../../../modules/alert-engine';
import { phoneSettings } from '../../../src/services/phoneSettings.android';
import { HEALTHY_ANDROID } from '../../fakes/phoneSettings';
import { namesInKotlin } from './engineDouble';

jest.mock('../../../modules/alert-engine', () => require('./engineDouble').createEngineDouble());

// The library's real list of actions, without its native half.
jest.mock('../../../node_modules/expo-intent-launcher/src/ExpoIntentLauncher', () => ({}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('../../../node_modules/expo-intent-launcher/src/IntentLauncher'),
  startActivityAsync: jest.fn(),
}));

const HEALTHY = {
  packageName: 'app.chimeday',
  maker: 'Xiaomi',
  allowsNotifications: true,
  blockedChannel: null,
  allowsExactAlarms: true,
  allowsFullScreen: true,
  isBackgroundRestricted: false,
  isBatteryUnrestricted: false,
  mayHibernate: false,
  alarmVolume: 5,
  silencesAlarms: false,
};
const API_LEVELS = { 9: 28, 12: 31, 13: 33, 14: 34 };
const BY_URI = { data: 'package:app.chimeday' };
const BY_EXTRA = { extra: { 'android.provider.extra.APP_PACKAGE': 'app.chimeday' } };
const APP_PAGE = ['android.settings.APPLICATION_DETAILS_SETTINGS', BY_URI];
const NOTIFICATIONS_PAGE = ['android.settings.APP_NOTIFICATION_SETTINGS', BY_EXTRA];

function setPhone({ android = 14, promptAnswer = 'granted', ...changes } = {}) {
  const settings = { ...HEALTHY, ...changes };
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(API_LEVELS[android]);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(settings.allowsNotifications);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(promptAnswer);
  engine.readSettings.mockResolvedValue(settings);
}

const readChecks = async () => (await phoneSettings.read()).checks;
const openedPages = () => startActivityAsync.mock.calls;

beforeEach(() => {
  jest.resetAllMocks();
  setPhone();
});

test('these tests use the fields that the Kotlin side sends', () => {
  expect(Object.keys(HEALTHY)).toEqual(namesInKotlin('PhoneSettings.kt', /"(\w+)" to /g));
});

test('a healthy phone passes every check and names its maker in lower case', async () => {
  expect(await phoneSettings.read()).toStrictEqual({
    checks: HEALTHY_ANDROID,
    maker: 'xiaomi',
    hasSystemAlarms: true,
  });
});

test.each([
  [{ allowsNotifications: false }, 'notifications'],
  [{ blockedChannel: 'alarms' }, 'channels'],
  [{ allowsExactAlarms: false }, 'exactAlarms'],
  [{ allowsFullScreen: false }, 'fullScreen'],
  [{ isBackgroundRestricted: true }, 'battery'],
  [{ mayHibernate: true }, 'hibernation'],
  [{ alarmVolume: 0 }, 'alarmVolume'],
  [{ silencesAlarms: true }, 'doNotDisturb'],
])('%j fails only the %s check', async (change, check) => {
  setPhone(change);
  expect(await readChecks()).toEqual({ ...HEALTHY_ANDROID, [check]: false });
});

test.each([
  [9, ['exactAlarms', 'fullScreen', 'hibernation']],
  [13, ['fullScreen']],
])('Android %i leaves out the checks that it has no setting for', async (android, absent) => {
  setPhone({ android });
  const checks = await readChecks();
  expect(Object.keys(HEALTHY_ANDROID).filter((check) => !(check in checks))).toEqual(absent);
});

test.each([true, false])(
  'on Android 12 the battery check follows "Unrestricted" being %s',
  async (isBatteryUnrestricted) => {
    setPhone({ android: 12, isBatteryUnrestricted });
    expect((await readChecks()).battery).toBe(isBatteryUnrestricted);
  },
);

test.each([
  ['exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM', BY_URI],
  ['fullScreen', 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT', BY_URI],
  ['channels', ...NOTIFICATIONS_PAGE],
  ['notifications', ...NOTIFICATIONS_PAGE],
  ['battery', ...APP_PAGE],
  ['hibernation', ...APP_PAGE],
  ['alarmVolume', 'android.settings.SOUND_SETTINGS', {}],
  ['doNotDisturb', 'android.settings.ZEN_MODE_PRIORITY_SETTINGS', {}],
])('the %s check leads to %s', async (check, action, params) => {
  await phoneSettings.fix(check);
  expect(openedPages()).toEqual([[action, params]]);
});

test('a blocked channel leads to its own page', async () => {
  setPhone({ blockedChannel: 'missed' });
  await phoneSettings.fix('channels');
  const extra = { ...BY_EXTRA.extra, 'android.provider.extra.CHANNEL_ID': 'missed' };
  expect(openedPages()).toEqual([['android.settings.CHANNEL_NOTIFICATION_SETTINGS', { extra }]]);
});

test("a page that the maker left out leads to the app's page", async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await phoneSettings.fix('fullScreen');
  expect(openedPages().at(-1)).toEqual(APP_PAGE);
});

test("a failure to open the app's page is passed on", async () => {
  startActivityAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  await expect(phoneSettings.openAppSettings()).rejects.toThrow('no longer available');
});

test.each([
  ['granted', []],
  ['denied', []],
  ['never_ask_again', [NOTIFICATIONS_PAGE]],
])('settings open only if the prompt can no longer show: %s', async (promptAnswer, pages) => {
  setPhone({ allowsNotifications: false, promptAnswer });
  await phoneSettings.fix('notifications');
  expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  expect(openedPages()).toEqual(pages);
});

test('Android 12 has no prompt, so notifications are fixed in settings', async () => {
  setPhone({ android: 12, allowsNotifications: false });
  await phoneSettings.fix('notifications');
  expect(openedPages()).toEqual([NOTIFICATIONS_PAGE]);
});

test('asking for notifications never leaves the app', async () => {
  setPhone({ allowsNotifications: false, promptAnswer: 'never_ask_again' });
  await phoneSettings.askForNotifications();
  expect(openedPages()).toEqual([]);
});
