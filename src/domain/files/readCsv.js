// Turns the rows of a spreadsheet, an address book or our own export into events.
import { dateOrderOf, hasShortYear, isAmbiguousDate, readDate, readTime } from '../dateText';
import { EVENT_TYPES, isCelebration } from '../eventSchema';
import { checkDraft } from './checkDraft';
import { readRemindersCell } from './csvFormat';
import { readTable } from './csvTable';
import { checkEventCount, FileError } from './FileError';
import { recurrenceNamed, typeMentionedIn, typeNamed } from './words';

const GOOGLE_VALUE_SEPARATOR = ' ::: ';

// A number that a spreadsheet rounded to 4.47701E+11 would call a stranger.
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;

// Address books have several columns for these, most of them empty.
const ANY_ONE_WILL_DO = ['mobile', 'phone', 'otherName'];

const joinWords = (...words) => words.filter(Boolean).join(' ');

/** The filled cells by what their columns mean. Of two with one meaning, the first counts. */
function fieldsOf(columns, cells) {
  const fields = {};
  columns.forEach((column, index) => {
    if (!column || cells[index] === '') return;
    if (index === columns.indexOf(column) || ANY_ONE_WILL_DO.includes(column)) {
      fields[column] ??= cells[index];
    }
  });
  return fields;
}

/** Beside "Vorname", "Name" is the last name; beside "Surname", it is the first. */
function personOf({ name, firstName, middleName, lastName }) {
  if (!name) return joinWords(firstName, middleName, lastName);
  if (firstName && lastName) return name;
  const unlessInName = (part) => (` ${name} `.includes(` ${part} `) ? '' : part);
  if (firstName) return joinWords(unlessInName(firstName), unlessInName(middleName), name);
  return joinWords(name, unlessInName(middleName), unlessInName(lastName));
}

function titleOf(fields, columns) {
  // In a list of people, "Title" holds Mr or Dr.
  const listsPeople = columns.includes('birthday') || columns.includes('firstName');
  const person = personOf(fields);
  const choices = listsPeople ? [person, fields.title] : [fields.title, person];
  return [...choices, fields.occasion, fields.contact, fields.otherName].find(Boolean) ?? '';
}

// Outlook writes 0/0/00 for no date, and people write a dash.
const isFilled = ({ text = '' }) => !/^[0/.-]*$/.test(text);

/** A row's dates as `{ text }`, with the `type`, `order` or `isYearly` that their columns give. */
function datesOf(columns, cells, fields) {
  const types = EVENT_TYPES.filter((type) => columns.includes(type));
  // Beside a "Birthday" column, a plain "Date" is something else, such as when the row was added.
  const main =
    types.length > 0
      ? types.map((type) => ({ text: fields[type], type }))
      : [{ text: fields.date }];
  const extra = columns.flatMap((column, index) => {
    if (column !== 'extraDate' || columns[index - 1] !== 'extraLabel') return [];
    return { text: cells[index], type: typeNamed(cells[index - 1]) ?? 'other', isYearly: true };
  });
  const dates = [...main, ...extra].filter(isFilled);
  if (dates.length > 0 || !(fields.day && fields.month)) return dates;
  return [{ text: `${fields.day} ${fields.month}`, order: 'dayFirst' }];
}

/** The order that the file's own dates prove. Where one is needed and they prove none, we ask. */
function findDateOrder(dates) {
  const texts = dates.filter((date) => !date.order).map((date) => date.text);
  const example = texts.find(isAmbiguousDate);
  if (example === undefined) return null;
  const orders = [...new Set(texts.map(dateOrderOf))].filter(Boolean);
  if (orders.length !== 1) throw new FileError('ambiguousDates', { example });
  return orders[0];
}

/** With nothing else to go by, a person's name and a date are a birthday. */
function typeOf(fields, title, columnType) {
  const stated = fields.type ?? fields.occasion;
  if (stated) return typeNamed(stated) ?? columnType ?? typeMentionedIn(stated) ?? 'other';
  return columnType ?? typeMentionedIn(title) ?? (title === fields.title ? 'other' : 'birthday');
}

/** `{ date }` from a date's text and the row's year column, or `{ cause }`. */
function readFullDate(fields, text, order) {
  const date = readDate(text, order);
  if (!date) return { cause: hasShortYear(text) ? 'needsYear' : 'badDate' };
  if (fields.yearIsKnown?.toLowerCase() === 'false') return { date: { ...date, year: null } };
  if (!fields.year) return { date };
  if (!/^\d{4}(\.0)?$/.test(fields.year)) return { cause: 'needsYear' };
  const year = Number(fields.year);
  return (date.year ?? year) === year ? { date: { ...date, year } } : { cause: 'twoYears' };
}

/** Spreadsheets add midnight to a plain date, so only a time column can mean 00:00. */
function timeOf(fields, dateText) {
  if (fields.time) return readTime(fields.time);
  const time = readTime(dateText);
  return time === '00:00' ? null : time;
}

function contactOf(fields) {
  const phone = (fields.mobile ?? fields.phone)?.split(GOOGLE_VALUE_SEPARATOR)[0];
  const contactPhone = phone && !ROUNDED_NUMBER.test(phone) ? phone : null;
  const owner = contactPhone === null ? null : personOf(fields) || null;
  return { contactName: fields.contact ?? owner, contactPhone };
}

function readEvent({ fields, title }, written, dateOrder) {
  const { date, cause } = readFullDate(fields, written.text, written.order ?? dateOrder);
  if (cause) return { cause };

  const time = timeOf(fields, written.text);
  if (fields.time && time === null) return { cause: 'badDate' };

  const type = typeOf(fields, title, written.type);
  // Birday has no other kind of event than a yearly one.
  const isYearly =
    isCelebration(type) || date.year === null || written.isYearly || 'yearIsKnown' in fields;
  const recurrence = recurrenceNamed(fields.recurrence ?? (isYearly ? 'yearly' : 'none'));
  if (!recurrence) return { cause: 'repeatRule' };

  const reminders = 'reminders' in fields ? readRemindersCell(fields.reminders) : null;
  if (fields.reminders && reminders === null) return { cause: 'badReminders' };

  const notes = fields.notes ?? '';
  return checkDraft({
    ...date,
    ...contactOf(fields),
    title,
    type,
    time,
    recurrence,
    notes,
    reminders,
  });
}

/** One `{ line, label, event }` or `{ line, label, cause }` for each date of each row. */
export function readCsv(text, dateOrder) {
  const { columns, rows } = readTable(text);
  const records = rows.map(({ line, cells, isBroken }) => {
    const fields = fieldsOf(columns, cells);
    // An empty cell says "no reminders", which is more than a missing column says.
    if (columns.includes('reminders')) fields.reminders ??= '';
    const dates = isBroken ? [] : datesOf(columns, cells, fields);
    return { line, isBroken, fields, dates, title: titleOf(fields, columns) };
  });
  const order = dateOrder ?? findDateOrder(records.flatMap((record) => record.dates));

  const entries = [];
  for (const record of records) {
    const place = { line: record.line, label: record.title };
    if (record.dates.length === 0) {
      entries.push({ ...place, cause: record.isBroken ? 'brokenRow' : 'noDate' });
    }
    for (const date of record.dates) entries.push({ ...place, ...readEvent(record, date, order) });
    checkEventCount(entries.length);
  }
  return entries;
}
