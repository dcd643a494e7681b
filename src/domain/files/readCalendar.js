// Turns the entries of a calendar (.ics) into events.
import ICAL from 'ical.js';
import { dateExists, dayParts } from '../days';
import { EVENT_TYPES, isCelebration } from '../eventSchema';
import { MAX_REMINDERS } from '../limits';
import { firesTogether } from '../reminders';
import { dayOf, timeOf, wallTimeAt } from '../wallTime';
import { findEntries, rawValue } from './calendarEntries';
import { MIDNIGHT, OWN, readTrigger } from './calendarFormat';
import { readRule } from './calendarRules';
import { checkDraft } from './checkDraft';
import { UNDECODED } from './fileText';
import { typeMentionedIn } from './words';

const START = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):\d*(Z)?)?/;

const textOf = (component, name) => component.getFirstPropertyValue(name) ?? '';

// The value before ical.js interprets it, which would turn 30 February into a day of March.
const writtenValue = (property) => property.toJSON()[3];

function typeOf(entry) {
  const ownType = textOf(entry, OWN.type);
  if (EVENT_TYPES.includes(ownType)) return ownType;
  const mentioned =
    typeMentionedIn(textOf(entry, 'categories')) ?? typeMentionedIn(textOf(entry, 'summary'));
  // "Birthday party", on one day only, is not a birthday.
  const repeats = entry.hasProperty('rrule') || entry.hasProperty('recurrence-id');
  return mentioned && (repeats || !isCelebration(mentioned)) ? mentioned : 'other';
}

/** `{ writtenDay, day, time }`, the last two on the phone's clock. All-day has a null time. */
function readStart(property, type, zoneNamed) {
  const [, writtenDay, time = null, isUtc] = writtenValue(property).match(START) ?? [];
  if (!writtenDay || !dateExists(dayParts(writtenDay))) return null;
  const asWritten = { writtenDay, day: writtenDay, time };
  // A birthday entered in Tokyo is not a day earlier in Lisbon.
  if (time === null || (isCelebration(type) && !isUtc)) return asWritten;

  const zone = isUtc ? ICAL.Timezone.utcTimezone : zoneNamed(property.getParameter('tzid'));
  if (zone === null) return asWritten;
  const start = ICAL.Time.fromDateTimeString(`${writtenDay}T${time}:00`);
  start.zone = zone;
  const local = wallTimeAt(start.toUnixTime() * 1000);
  return { writtenDay, day: dayOf(local), time: timeOf(local) };
}

function recurrenceOf(entry, type, start) {
  const rules = entry.getAllProperties('rrule');
  const hasExceptions = ['rdate', 'exdate', 'exrule'].some((name) => entry.hasProperty(name));
  if (hasExceptions || rules.length > 1) return null;
  if (rules.length === 0) return 'none';
  const recurrence = readRule(writtenValue(rules[0]), { type, ...dayParts(start.writtenDay) });
  // The 1st of each month in another zone can be the 28th, 30th or 31st here.
  const leavesItsMonth = dayParts(start.day).month !== dayParts(start.writtenDay).month;
  return recurrence === 'monthly' && leavesItsMonth ? null : recurrence;
}

function readAlarm(alarm, startTime) {
  const trigger = alarm.getFirstProperty('trigger');
  if (trigger?.type !== 'duration' || trigger.getParameter('related') === 'END') return null;
  const lead = readTrigger(trigger.getFirstValue().toSeconds(), startTime);
  if (lead === null) return null;
  const inWeeks = textOf(alarm, OWN.offsetUnit) === 'weeks' && lead.days % 7 === 0;
  return {
    offsetValue: inWeeks ? lead.days / 7 : lead.days,
    offsetUnit: inWeeks ? 'weeks' : 'days',
    time: lead.time,
    mode: textOf(alarm, OWN.mode) || 'notification',
  };
}

/** The first alarms that we can hold. Only in our own export does having none say so. */
function remindersOf(entry, startTime) {
  const reminders = [];
  for (const alarm of entry.getAllSubcomponents('valarm')) {
    const reminder = readAlarm(alarm, startTime);
    if (reminder && !reminders.some((it) => firesTogether(it, reminder))) reminders.push(reminder);
    if (reminders.length === MAX_REMINDERS) break;
  }
  return reminders.length > 0 || entry.hasProperty(OWN.type) ? reminders : null;
}

/** Another app's yearly entry starts when it was made, which is no birth year. */
function yearOf(entry, recurrence, start) {
  if (recurrence !== 'yearly') return dayParts(start.day).year;
  return entry.hasProperty(OWN.year) ? Number(textOf(entry, OWN.year)) : null;
}

function readEntry(source, zoneNamed, knownSeries) {
  const entry = ICAL.Component.fromString(source);
  if (source.includes(UNDECODED) && !entry.hasProperty(OWN.type)) return { cause: 'brokenEntry' };
  if (entry.name !== 'vevent' || textOf(entry, 'status').toUpperCase() === 'CANCELLED') {
    return { cause: 'notAnEvent' };
  }
  if (!entry.hasProperty('dtstart')) return { cause: 'noDate' };

  const type = typeOf(entry);
  const start = readStart(entry.getFirstProperty('dtstart'), type, zoneNamed);
  if (start === null) return { cause: 'badDate' };

  // Google lists a contact's birthday year by year, with no series. The first stands for them all.
  const isOccurrence = entry.hasProperty('recurrence-id');
  if (isOccurrence) {
    const uid = rawValue(source, 'UID');
    const isAllDayCelebration = isCelebration(type) && start.time === null;
    if (!isAllDayCelebration || knownSeries.has(uid)) return { cause: 'partOfSeries' };
    knownSeries.add(uid);
  }
  const recurrence = isOccurrence ? 'yearly' : recurrenceOf(entry, type, start);
  if (recurrence === null) return { cause: 'repeatRule' };

  return checkDraft({
    ...dayParts(start.day),
    title: textOf(entry, 'summary'),
    type,
    year: yearOf(entry, recurrence, start),
    time: start.time ?? entry.getFirstPropertyValue(OWN.time),
    recurrence,
    notes: textOf(entry, 'description'),
    reminders: remindersOf(entry, start.time ?? MIDNIGHT),
  });
}

/** One `{ line, label, event }` or `{ line, label, cause }` for each entry. */
export function readCalendar(text) {
  const { entries, zoneNamed, endsEarly } = findEntries(text);
  const knownSeries = new Set(
    entries
      .filter(({ source }) => rawValue(source, 'RECURRENCE-ID') === '')
      .map(({ source }) => rawValue(source, 'UID')),
  );
  const results = entries.map(({ line, source }) => {
    const place = { line, label: rawValue(source, 'SUMMARY') };
    try {
      return { ...place, ...readEntry(source, zoneNamed, knownSeries) };
    } catch {
      // ical.js has no one class of error for bad input. The owner sees the entry as skipped.
      return { ...place, cause: 'brokenEntry' };
    }
  });
  return endsEarly ? [...results, { line: null, label: '', cause: 'brokenEntry' }] : results;
}
