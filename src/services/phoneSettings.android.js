// The Android settings that can stop an alert, and the way to each.
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid, Platform } from 'react-native';
import engine from '../../modules/alert-engine';

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

const EXTRA_PACKAGE = 'android.provider.extra.APP_PACKAGE';
const EXTRA_CHANNEL = 'android.provider.extra.CHANNEL_ID';

const isAtLeast = (version) => Platform.Version >= version;

function isBatteryFine({ isBackgroundRestricted, isBatteryUnrestricted }) {
  // Android 12 cuts a long-unused app down to one alarm a day. From 13, alarm apps are exempt.
  const mustBeUnrestricted = isAtLeast(ANDROID_12) && !isAtLeast(ANDROID_13);
  return !isBackgroundRestricted && (isBatteryUnrestricted || !mustBeUnrestricted);
}

function checksOf(settings) {
  const checks = {
    notifications: settings.allowsNotifications,
    channels: !settings.blockedChannel,
    battery: isBatteryFine(settings),
    alarmVolume: settings.alarmVolume > 0,
    doNotDisturb: !settings.silencesAlarms,
  };
  if (isAtLeast(ANDROID_12)) {
    checks.exactAlarms = settings.allowsExactAlarms;
    checks.hibernation = !settings.mayHibernate;
  }
  if (isAtLeast(ANDROID_14)) checks.fullScreen = settings.allowsFullScreen;
  return checks;
}

function pagesOf({ packageName, blockedChannel }) {
  const data = `package:${packageName}`;
  const extra = { [EXTRA_PACKAGE]: packageName };
  const app = { action: ActivityAction.APPLICATION_DETAILS_SETTINGS, data };
  const notifications = { action: ActivityAction.APP_NOTIFICATION_SETTINGS, extra };
  const channel = {
    action: ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
    extra: { ...extra, [EXTRA_CHANNEL]: blockedChannel },
  };
  return {
    app,
    notifications,
    channels: blockedChannel ? channel : notifications,
    exactAlarms: { action: ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, data },
    fullScreen: { action: ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT, data },
    battery: app,
    hibernation: app,
    alarmVolume: { action: ActivityAction.SOUND_SETTINGS },
    doNotDisturb: { action: ActivityAction.ZEN_MODE_PRIORITY_SETTINGS },
  };
}

const launch = ({ action, ...params }) => startActivityAsync(action, params);

async function openPage(name) {
  const pages = pagesOf(await engine.readSettings());
  try {
    await launch(pages[name]);
  } catch (error) {
    if (pages[name] === pages.app) throw error;
    // Some makers leave a page out. The app's own page is on every phone.
    await launch(pages.app);
  }
}

/** Returns whether Android could still show its prompt. */
async function promptForNotifications() {
  if (!isAtLeast(ANDROID_13)) return false;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  if (await PermissionsAndroid.check(PERMISSIONS.POST_NOTIFICATIONS)) return false;
  const answer = await PermissionsAndroid.request(PERMISSIONS.POST_NOTIFICATIONS);
  return answer !== RESULTS.NEVER_ASK_AGAIN;
}

export const phoneSettings = {
  async read() {
    const settings = await engine.readSettings();
    const maker = settings.maker.toLowerCase();
    return { checks: checksOf(settings), maker, hasSystemAlarms: true };
  },
  async fix(check) {
    const prompted = check === 'notifications' && (await promptForNotifications());
    if (!prompted) await openPage(check);
  },
  async askForNotifications() {
    await promptForNotifications();
  },
  openAppSettings: () => openPage('app'),
};
