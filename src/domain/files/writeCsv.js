// The CSV export.
import Papa from 'papaparse';
import { writeDate } from '../dateText';
import { CSV_COLUMNS, NEEDS_APOSTROPHE, writeRemindersCell } from './csvFormat';

const toRow = (event) => [
  event.title,
  event.type,
  writeDate(event),
  event.year,
  event.recurrence,
  event.contactName,
  event.contactPhone,
  event.notes,
  writeRemindersCell(event.reminders),
];

/** Starts with a byte-order mark, without which Excel does not take the file as UTF-8. */
export function writeCsv(events) {
  const rows = [CSV_COLUMNS, ...events.map(toRow)];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: NEEDS_APOSTROPHE })}\r\n`;
}
