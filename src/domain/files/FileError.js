// Why a whole file is refused. Each code is a key under "fileError" in the locale files.
import { MAX_EVENTS, MAX_FILE_MEGABYTES } from '../limits';

export const FILE_ERROR_CODES = [
  'fileTooLarge',
  'tooManyEvents',
  'emptyFile',
  'unknownFormat',
  'notUnicode',
  'noColumns',
  'ambiguousDates',
  'notBackup',
  'backupDamaged',
  'backupTooNew',
  'backupBadDate',
  'backupRepeatedId',
  'backupOrphanReminder',
  'backupBadValue',
  'backupTooLarge',
];

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export class FileError extends Error {
  /** `details` holds the values that the code's message names. */
  constructor(code, details = {}) {
    super(code);
    this.name = 'FileError';
    this.code = code;
    this.details = details;
  }
}

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

export function checkEventCount(count) {
  if (count > MAX_EVENTS) throw new FileError('tooManyEvents', { limit: MAX_EVENTS });
}
