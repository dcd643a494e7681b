// A stand-in for every service but the database.
import { createFakeAlertScheduler } from './alertScheduler';
import { createFakeClock } from './clock';
import { createFakeContacts } from './contacts';
import {
  createFakeAppearance,
  createFakeFiles,
  createFakeHaptics,
  createFakeLinks,
  createFakePhotos,
  createFakeTones,
} from './devices';
import { createFakeLifecycle } from './lifecycle';
import { createFakePhoneSettings } from './phoneSettings';

const BRITISH = { languages: ['en'], region: 'GB', uses24Hours: true, firstWeekday: 1 };

export function createFakePhone({ now, capacity, people, locale, health } = {}) {
  const clock = createFakeClock(now);
  const lifecycle = createFakeLifecycle();
  const phoneSettings = createFakePhoneSettings(health);
  return {
    clock,
    lifecycle,
    phoneSettings,
    alertScheduler: createFakeAlertScheduler({ clock, lifecycle, phoneSettings, capacity }),
    phoneLocale: { read: () => ({ ...BRITISH, ...locale }) },
    contacts: createFakeContacts(people),
    photos: createFakePhotos(),
    links: createFakeLinks(),
    files: createFakeFiles(),
    tones: createFakeTones(),
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
  };
}
