// The system settings that can stop an alert. A check is true while it is no obstacle.
import { createListeners } from '../../src/domain/listeners';

export const HEALTHY_ANDROID = {
  notifications: true,
  channels: true,
  exactAlarms: true,
  fullScreen: true,
  battery: true,
  hibernation: true,
  alarmVolume: true,
  doNotDisturb: true,
};

export function createFakePhoneSettings({
  checks = HEALTHY_ANDROID,
  maker = 'google',
  hasSystemAlarms = true,
} = {}) {
  const changes = createListeners();
  const fake = {
    read: async () => ({
      checks: { ...fake.checks },
      maker: fake.maker,
      hasSystemAlarms: fake.hasSystemAlarms,
    }),
    askForNotifications: () => fake.fix('notifications'),
    async fix(check) {
      fake.asked.push(check);
      if (fake.ownerAgrees) fake.set({ [check]: true });
    },
    async openAppSettings() {
      fake.asked.push('appSettings');
    },

    checks: { ...checks },
    maker,
    hasSystemAlarms,
    ownerAgrees: true,
    asked: [],
    onChange: changes.add,
    set(changed) {
      Object.assign(fake.checks, changed);
      changes.notify();
    },
  };
  return fake;
}
