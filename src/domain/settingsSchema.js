// The owner's settings, with their defaults.
import { z } from 'zod/v3';
import { DEFAULT_TIME, reminderSchema, timeSchema } from './eventSchema';
import { MAX_REMINDERS } from './limits';

export const THEMES = ['system', 'light', 'dark'];
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'pl', 'pt', 'ru', 'zh'];
export const ALARM_SOUNDS = ['morning_bells', 'marimba', 'beacon'];

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  // null follows the phone's language.
  language: z.enum(LANGUAGES).nullable(),
  defaultTime: timeSchema,
  alarmSound: z.enum(ALARM_SOUNDS),
  autoImport: z.boolean(),
  // What auto-import gives a new birthday; null is one notification on the day.
  importReminders: z.array(reminderSchema).max(MAX_REMINDERS).nullable().default(null),
  onboarded: z.boolean(),
  lastRescheduleAt: z.string().nullable(),
});

export const DEFAULT_SETTINGS = {
  theme: 'system',
  language: null,
  defaultTime: DEFAULT_TIME,
  alarmSound: 'morning_bells',
  autoImport: false,
  importReminders: null,
  onboarded: false,
  lastRescheduleAt: null,
};
