// What a valid event is, for the editor, restore and import alike.
// Each message is a key under "invalid" in the locale files.
import { z } from 'zod/v3';
import { dateExists } from './days';
import {
  MAX_NOTES_LENGTH,
  MAX_OFFSET,
  MAX_REMINDERS,
  MAX_TITLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from './limits';
import { momentOf } from './reminders';

export const EVENT_TYPES = ['birthday', 'anniversary', 'name_day', 'obligation', 'other'];
export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'yearly'];
export const REMINDER_MODES = ['notification', 'alarm'];

export const DEFAULT_TIME = '09:00';

export const NO_CONTACT = {
  contactId: null,
  contactName: null,
  contactPhone: null,
  contactPhotoUri: null,
};

/** Celebrations last all day and come round yearly; the other types happen at a time. */
export const isCelebration = (type) => ['birthday', 'anniversary', 'name_day'].includes(type);

const wholeNumber = (min, max, message) =>
  z.number({ message }).int(message).min(min, message).max(max, message);

// Counts an emoji as one character, where String.length counts two.
const fitsIn = (limit) => (text) => text.length <= limit || [...text].length <= limit;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');

/** A reminder has no id until it is first saved. */
export const reminderSchema = z
  .object({
    id: idSchema.optional(),
    offsetValue: wholeNumber(0, MAX_OFFSET.days, 'offset'),
    offsetUnit: z.enum(['days', 'weeks']),
    time: timeSchema,
    mode: z.enum(REMINDER_MODES),
  })
  .refine((reminder) => reminder.offsetValue <= MAX_OFFSET[reminder.offsetUnit], {
    path: ['offsetValue'],
    message: 'offset',
  });

const allDiffer = (reminders) => new Set(reminders.map(momentOf)).size === reminders.length;

/** The part of an event that its owner chooses. */
export const eventSchema = z
  .object({
    title: z.string().trim().min(1, 'titleMissing').refine(fitsIn(MAX_TITLE_LENGTH), 'titleLength'),
    type: z.enum(EVENT_TYPES),
    year: wholeNumber(MIN_YEAR, MAX_YEAR, 'year').nullable(),
    month: wholeNumber(1, 12, 'date'),
    day: wholeNumber(1, 31, 'date'),
    time: timeSchema,
    recurrence: z.enum(RECURRENCES),
    contactId: z.string().nullable(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    contactPhotoUri: z.string().nullable(),
    notes: z.string().refine(fitsIn(MAX_NOTES_LENGTH), 'notesLength'),
    reminders: z
      .array(reminderSchema)
      .max(MAX_REMINDERS, 'reminderCount')
      .refine(allDiffer, 'reminderRepeated'),
  })
  .refine(dateExists, { path: ['day'], message: 'date' })
  .refine((event) => event.year !== null || event.recurrence === 'yearly', {
    path: ['year'],
    message: 'yearMissing',
  });

/** Whether occurrences can be worked out, whatever else is still wrong with the event. */
export function hasValidDate(event) {
  const issues = eventSchema.safeParse(event).error?.issues ?? [];
  return !issues.some(({ path }) => ['year', 'month', 'day'].includes(path[0]));
}
