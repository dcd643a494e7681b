// The backup file: everything the owner chose, as JSON.
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { MAX_FILE_MEGABYTES } from '../limits';
import { FORMAT_VERSION, parseBackup } from './backupSchema';
import { FileError, MAX_FILE_BYTES } from './FileError';
import { readText, UNDECODED } from './fileText';

/** Throws FileError rather than return a file that `readBackup` would refuse. */
export function writeBackup({ events, settings, exclusions }, now) {
  const file = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(now).toISOString(),
    events: events.map(({ reminders, ...event }) => ({ ...event, contactPhotoUri: null })),
    reminders: events.flatMap(({ id, reminders }) =>
      reminders.map((it) => ({ ...it, eventId: id })),
    ),
    settings,
    exclusions,
  };
  parseBackup(file);
  // Written as an escape, this character in someone's notes cannot be taken for damage.
  const text = JSON.stringify(file).replaceAll(UNDECODED, '\\ufffd');
  if (new TextEncoder().encode(text).length > MAX_FILE_BYTES) {
    throw new FileError('backupTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
  return text;
}

function parseJson(text) {
  const unreadable = () => new FileError(/^\s*\{/.test(text) ? 'backupDamaged' : 'notBackup');
  if (text.includes(UNDECODED)) throw unreadable();
  try {
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof SyntaxError ? unreadable() : error;
  }
}

/** `{ exportedAt, events, settings, exclusions }`, checked in full. Throws FileError. */
export const readBackup = (bytes) => parseBackup(parseJson(readText(bytes)));
