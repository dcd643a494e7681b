// Seeded stories: an owner's first events, and the steps of their luck from then on.
import * as fc from 'fast-check';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// The first meets the most mishaps, and the second has the most alerts.
export const RESTLESS_OWNER = { name: 'restless', eventCount: 4, longestUsualPause: 12 * DAY };
export const QUIET_OWNER = { name: 'quiet', eventCount: 30, longestUsualPause: 180 * DAY };

// More than two years can hold. A story ends when its time is up.
const STEP_COUNT = 600;

// Both ends of the date line, half hours, and clocks that change at midnight or by 30 minutes.
const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const between = (min, max) => fc.integer({ min, max });
const upTo = (max, unit) => between(1, max).map((count) => count * unit);
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const oneTimeIn = (count) => between(1, count).map((drawn) => drawn === 1);
const twoDigits = (number) => String(number).padStart(2, '0');

const zone = fc.constantFrom(...ZONES);

const time = weighted(
  [9, fc.constantFrom('00:00', '02:00', '02:30', '03:00', '09:00', '09:05', '23:55')],
  [1, fc.tuple(between(0, 23), between(0, 59)).map((parts) => parts.map(twoDigits).join(':'))],
);

const offset = weighted(
  [4, fc.constant({ offsetValue: 0, offsetUnit: 'days' })],
  [4, fc.record({ offsetValue: between(1, 7), offsetUnit: fc.constant('days') })],
  [1, fc.record({ offsetValue: between(8, 365), offsetUnit: fc.constant('days') })],
  [1, fc.record({ offsetValue: between(1, 52), offsetUnit: fc.constant('weeks') })],
);

const reminder = fc
  .tuple(offset, time, oneTimeIn(4))
  .map(([lead, at, isAlarm]) => ({ ...lead, time: at, mode: isAlarm ? 'alarm' : 'notification' }));

const reminders = fc.uniqueArray(reminder, {
  minLength: 1,
  maxLength: 5,
  selector: (it) => `${it.offsetValue * (it.offsetUnit === 'weeks' ? 7 : 1)} ${it.time}`,
});

const date = weighted(
  [4, fc.record({ year: between(2025, 2027), month: between(1, 12), day: between(1, 28) })],
  [1, fc.constantFrom({ year: 2024, month: 2, day: 29 }, { year: 2026, month: 12, day: 31 })],
);

const recurrence = fc.constantFrom('none', 'daily', 'weekly', 'monthly', 'yearly');

const timing = fc.tuple(date, recurrence, fc.boolean()).map(([start, repeats, knowsYear]) => ({
  ...start,
  year: repeats === 'yearly' && !knowsYear ? null : start.year,
  recurrence: repeats,
}));

const event = fc.record({ timing, reminders });

// Races live in the seconds around an alert, so many pauses end there.
const pause = (longestUsualPause) =>
  weighted(
    [50, fc.record({ pastNextAlert: between(-12, 2).map((seconds) => seconds * SECOND) })],
    [20, fc.record({ pastNextAlert: upTo(40, MINUTE) })],
    [40, fc.record({ length: upTo(1200, SECOND) })],
    [55, fc.record({ length: upTo(36 * 60, MINUTE) })],
    [33, fc.record({ length: upTo(longestUsualPause / HOUR, HOUR) })],
    [2, fc.record({ length: upTo(6, 30 * DAY) })],
  );

const timeOff = fc.oneof(upTo(300, SECOND), upTo(12 * 60, MINUTE), upTo(6 * 24, HOUR));

const clockError = fc
  .tuple(fc.constantFrom(1, -1), fc.oneof(upTo(180, MINUTE), upTo(72, HOUR), upTo(400, DAY)))
  .map(([sign, size]) => sign * size);

const doing = (type, details) => fc.record({ type: fc.constant(type), ...details });
const which = fc.nat();

const action = weighted(
  [10, doing('open')],
  [4, doing('leave')],
  [10, doing('close')],
  [4, doing('add', { event })],
  [3, doing('rename', { which })],
  [3, doing('redate', { which, timing })],
  [4, doing('changeReminders', { which, reminders })],
  [2, doing('swapModes', { which })],
  [6, doing('remove', { which, undo: fc.boolean() })],
  [2, doing('backUp')],
  [2, doing('restore')],
  [3, doing('readMissedCard')],
  [5, doing('switchOff', { length: timeOff })],
  [2, doing('fly', { length: timeOff, zone })],
  [3, doing('travel', { zone })],
  [1, doing('setClockWrong', { error: clockError })],
  [8, doing('correctClock')],
  [7, doing('setPermissions', { noNotifications: oneTimeIn(5), noExactAlarms: oneTimeIn(5) })],
  [7, doing('setSchedulerFailing', { failing: oneTimeIn(6) })],
  [1, doing('loseAlerts')],
);

const step = (longestUsualPause) =>
  fc.record({
    pause: pause(longestUsualPause),
    // What the owner does about alarms that ring during the pause.
    habit: weighted([3, fc.constant('dismiss')], [2, fc.constantFrom('snooze', 'ignore')]),
    action,
    // How many writes the app gets through before it is killed.
    writesLeft: weighted([4, fc.constant(Infinity)], [1, between(0, 16)]),
  });

/** The same seed and owner always give the same story. */
export function storyOf(seed, { eventCount, longestUsualPause }) {
  const story = fc.record({
    events: fc.array(event, { minLength: eventCount, maxLength: eventCount }),
    steps: fc.array(step(longestUsualPause), { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  });
  return fc.sample(story, { seed, numRuns: 1, unbiased: true })[0];
}
