// The calendar (.ics) export, built as jCal: `[name, properties, subcomponents]`.
import ICAL from 'ical.js';
import { dateExists, toDay } from '../days';
import { isCelebration } from '../eventSchema';
import { MIDNIGHT, OWN, triggerOf } from './calendarFormat';
import { writeRule } from './calendarRules';

const A_PAST_LEAP_YEAR = 2024;

const property = (name, valueType, value) => [name, {}, valueType, value];
const ownProperty = (name, value) => property(name, 'unknown', String(value));

// ical.js escapes LF but not CR, which other apps would take as the end of the property.
const textProperty = (name, text) => property(name, 'text', text.replace(/\r\n?/g, '\n'));

/** An entry needs a start, so an unknown year becomes this one, if it has the date. */
function firstDay({ year, month, day }, now) {
  const firstYear = year ?? new Date(now).getFullYear();
  const hasTheDate = dateExists({ year: firstYear, month, day });
  return toDay(hasTheDate ? firstYear : A_PAST_LEAP_YEAR, month, day);
}

function toAlarm(reminder, title, startTime) {
  const trigger = ICAL.Duration.fromSeconds(triggerOf(reminder, startTime));
  const properties = [
    textProperty('action', 'DISPLAY'),
    textProperty('description', title),
    property('trigger', 'duration', trigger.toString()),
    ownProperty(OWN.offsetUnit, reminder.offsetUnit),
    ownProperty(OWN.mode, reminder.mode),
  ];
  return ['valarm', properties, []];
}

function toEntry(event, now) {
  const isAllDay = isCelebration(event.type);
  const day = firstDay(event, now);
  const properties = [
    textProperty('uid', `${event.id}@chimeday`),
    property('dtstamp', 'date-time', new Date(now).toISOString().replace(/\.\d+/, '')),
    // With no zone, 09:00 stays 09:00 wherever the owner is, as it does in the app.
    isAllDay
      ? property('dtstart', 'date', day)
      : property('dtstart', 'date-time', `${day}T${event.time}:00`),
    textProperty('summary', event.title),
    textProperty('transp', 'TRANSPARENT'),
    ownProperty(OWN.type, event.type),
  ];
  if (isAllDay) properties.push(ownProperty(OWN.time, event.time));
  if (event.year !== null) properties.push(ownProperty(OWN.year, event.year));
  if (event.recurrence !== 'none') properties.push(property('rrule', 'recur', writeRule(event)));
  if (event.notes !== '') properties.push(textProperty('description', event.notes));

  const startTime = isAllDay ? MIDNIGHT : event.time;
  return ['vevent', properties, event.reminders.map((it) => toAlarm(it, event.title, startTime))];
}

export function writeCalendar(events, now) {
  const properties = [
    textProperty('version', '2.0'),
    textProperty('prodid', '-//Chimeday//Chimeday//EN'),
  ];
  return ICAL.stringify(['vcalendar', properties, events.map((event) => toEntry(event, now))]);
}
