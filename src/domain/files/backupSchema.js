// What a valid backup holds, and the cause to give for one that is not valid.
import { z } from 'zod/v3';
import { eventSchema, idSchema, reminderSchema } from '../eventSchema';
import { DEFAULT_SETTINGS, settingsSchema } from '../settingsSchema';
import { checkEventCount, FileError } from './FileError';

export const FORMAT_VERSION = 1;

const timestampSchema = z.string().datetime({ offset: true, local: true });

const exclusionSchema = z.object({
  type: z.enum(['birthday', 'anniversary']),
  name: z.string(),
  phone: z.string().nullable(),
  month: z.number().int().min(1).max(12),
  day: z.number().int().min(1).max(31),
});

const fileSchema = z.object({
  exportedAt: timestampSchema,
  settings: settingsSchema.extend({
    // A sound that this release lacks is no reason to refuse someone's events.
    alarmSound: settingsSchema.shape.alarmSound.catch(DEFAULT_SETTINGS.alarmSound),
  }),
  exclusions: z.array(exclusionSchema).default([]),
});

/** What the app records about an event, beside what its owner chooses. */
const recordSchema = z.object({
  id: idSchema,
  source: z.enum(['manual', 'import']),
  importedDate: z.string().nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const linkSchema = z.object({ id: idSchema, eventId: idSchema });

function parseAt(path, schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (issue.message === 'date') throw new FileError('backupBadDate', { title: value.title });
  throw new FileError('backupBadValue', { field: [...path, ...issue.path].join('.') });
}

function checkIdsDiffer(items) {
  const seen = new Set();
  for (const { id } of items) {
    if (seen.has(id)) throw new FileError('backupRepeatedId', { id });
    seen.add(id);
  }
}

function checkOutline(file) {
  const version = file?.formatVersion;
  if (!Number.isInteger(version) || version < 1) throw new FileError('notBackup');
  if (version > FORMAT_VERSION) throw new FileError('backupTooNew');
  for (const field of ['events', 'reminders']) {
    if (!Array.isArray(file[field])) throw new FileError('backupBadValue', { field });
  }
  checkEventCount(file.events.length);
}

function remindersByEvent(reminders, records) {
  const links = reminders.map((it, index) => parseAt(['reminders', index], linkSchema, it));
  checkIdsDiffer(links);
  const byEvent = new Map(records.map(({ id }) => [id, []]));
  links.forEach(({ eventId }, index) => {
    if (!byEvent.has(eventId)) throw new FileError('backupOrphanReminder');
    byEvent.get(eventId).push(parseAt(['reminders', index], reminderSchema, reminders[index]));
  });
  return byEvent;
}

/** A backup's JSON value as the app's data, with reminders nested. Throws FileError. */
export function parseBackup(file) {
  checkOutline(file);
  const { exportedAt, settings, exclusions } = parseAt([], fileSchema, file);
  const records = file.events.map((it, index) => parseAt(['events', index], recordSchema, it));
  checkIdsDiffer(records);
  const reminders = remindersByEvent(file.reminders, records);
  const events = records.map((record, index) => ({
    ...record,
    ...parseAt(['events', index], eventSchema, {
      ...file.events[index],
      // A backup holds no photos, and an address from a file must never be opened.
      contactPhotoUri: null,
      reminders: reminders.get(record.id),
    }),
  }));
  return { exportedAt, events, settings, exclusions };
}
