// The iPhone's settings that can stop an alert, and the way to each.
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import engine from '../../modules/alert-engine';
import { showsNotifications } from './ios/permission';

async function askForNotifications() {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

// iOS shows each prompt once. After that, only the app's page in Settings changes the answer.
const fixes = {
  async notifications() {
    const { status } = await getPermissionsAsync();
    await (status === 'undetermined' ? askForNotifications() : openSettings());
  },
  async alarmAccess() {
    const access = await engine.alarmAccess();
    await (access === 'undetermined' ? engine.requestAlarmAccess() : openSettings());
  },
};

export const phoneSettings = {
  async read() {
    const [permission, access] = await Promise.all([getPermissionsAsync(), engine.alarmAccess()]);
    const hasSystemAlarms = access !== 'unavailable';
    const checks = { notifications: showsNotifications(permission) };
    if (hasSystemAlarms) checks.alarmAccess = access === 'granted';
    return { checks, maker: 'apple', hasSystemAlarms };
  },
  fix: (check) => fixes[check](),
  askForNotifications,
  openAppSettings: () => openSettings(),
};
