// What the writer and the reader of our own CSV agree on.

export const CSV_COLUMNS = [
  'title',
  'type',
  'date',
  'year',
  'recurrence',
  'contact',
  'phone',
  'notes',
  'reminders',
];

const FORMULA = /[\t\r]|\s*[=+\-@＝＋－＠]/;
const ISO_DATE = /\d{4}-\d\d-\d\d$/;
const NUMBER = /[\d(][\d\s.,:/()%eE+-]*$/;

/**
 * Text that a spreadsheet would run, or turn into a number (07700900123 would lose its zero).
 * It gets an apostrophe in front. So does such text that already has one, to tell the two apart.
 */
export const NEEDS_APOSTROPHE = new RegExp(
  `^'*(?:${FORMULA.source}|(?!${ISO_DATE.source})${NUMBER.source})`,
);

export const withoutApostrophe = (cell) =>
  cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell) ? cell.slice(1) : cell;

const REMINDER = /^(\d+) (day|week)s? before at (\d\d:\d\d) \((\w+)\)$/;

function writeReminder({ offsetValue, offsetUnit, time, mode }) {
  const unit = offsetValue === 1 ? offsetUnit.replace(/s$/, '') : offsetUnit;
  return `${offsetValue} ${unit} before at ${time} (${mode})`;
}

export const writeRemindersCell = (reminders) => reminders.map(writeReminder).join(' | ');

/** The reminders in a cell, or null when it holds something else. */
export function readRemindersCell(cell) {
  if (cell === '') return [];
  const matches = cell.split('|').map((part) => part.trim().toLowerCase().match(REMINDER));
  if (matches.includes(null)) return null;
  return matches.map(([, count, unit, time, mode]) => ({
    offsetValue: Number(count),
    offsetUnit: `${unit}s`,
    time,
    mode,
  }));
}
