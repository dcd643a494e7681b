// The way in for "Import from file": CSV or a calendar, told apart by content.
import { FileError } from './FileError';
import { checkDecoded, readText } from './fileText';
import { readCalendar } from './readCalendar';
import { readCsv } from './readCsv';

const CALENDAR_START = /^\s*BEGIN:VCALENDAR/i;
const OTHER_FORMATS = /\.(xlsx?|ods|numbers|docx?|pdf|zip|json|vcf|jpe?g|png)$/i;

function readEntries(bytes, dateOrder) {
  const text = readText(bytes);
  if (CALENDAR_START.test(text)) return readCalendar(text);
  checkDecoded(bytes, text);
  return readCsv(text, dateOrder);
}

/**
 * `{ events, skipped }`, where each skipped entry is `{ line, label, cause }`.
 * Throws FileError. After 'ambiguousDates', ask the owner and call again with `dateOrder`.
 */
export function readEventsFile(bytes, fileName, { dateOrder = null } = {}) {
  if (OTHER_FORMATS.test(fileName)) throw new FileError('unknownFormat');
  const entries = readEntries(bytes, dateOrder);
  if (entries.length === 0) throw new FileError('emptyFile');
  return {
    events: entries.filter((entry) => entry.event).map((entry) => entry.event),
    skipped: entries.filter((entry) => entry.cause),
  };
}
