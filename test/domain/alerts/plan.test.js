// Which alerts the plan holds, and where it says that cover ends.
import { planAlerts } from '../../../src/domain/alerts/plan';
import { ANDROID_CAPACITY } from '../../fakes/alertScheduler';
import { aBirthday, aDeadline, aReminder } from '../../support/builders';

const sourceOf = (id, event, reminder) => ({
  event: { ...event, id },
  reminder: aReminder({ ...reminder, id }),
  after: '2027-01-07T08:00',
});
const daily = (id, reminder) => sourceOf(id, aDeadline({ recurrence: 'daily' }), reminder);
const birthday = sourceOf('mum', aBirthday());

const plan = (sources, changes) =>
  planAlerts({
    sources,
    today: '2027-01-07',
    capacity: ANDROID_CAPACITY,
    isSettled: () => false,
    ...changes,
  });
const roomFor = (alerts, separateAlarms = 0) => ({ capacity: { alerts, separateAlarms } });
const timesOf = ({ rows }) => rows.map((row) => row.fireAt);

test('a reminder has its next two alerts, however far off they are', () => {
  expect(timesOf(plan([birthday]))).toEqual(['2027-05-14T09:00', '2028-05-14T09:00']);
});

test('further alerts are planned through the 400th day', () => {
  expect(timesOf(plan([daily('pills')])).at(-1)).toBe('2028-02-11T09:00');
});

test('an id names the reminder, the occasion and the time', () => {
  const { rows } = plan([sourceOf('mum', aBirthday(), { offsetValue: 7 })]);

  expect(rows[0].id).toBe('mum@2027-05-14@2027-05-07T09:00');
});

test('a settled alert is left out and does not count as one of the next two', () => {
  const isSettled = (id) => id.startsWith('mum@2027');

  expect(timesOf(plan([birthday], { isSettled }))).toEqual([
    '2028-05-14T09:00',
    '2029-05-14T09:00',
  ]);
});

test('scarce room goes to the soonest alerts, whichever reminder they belong to', () => {
  const sources = [birthday, daily('evening', { time: '20:00' }), daily('morning')];

  expect(timesOf(plan(sources, roomFor(3)))).toEqual([
    '2027-01-07T09:00',
    '2027-01-07T20:00',
    '2027-01-08T09:00',
  ]);
});

test('a plan stops at the capacity of Android too', () => {
  const sources = Array.from({ length: 130 }, (_, index) => daily(`r${index}`));

  expect(plan(sources).rows).toHaveLength(50_000);
});

test('alarms with room of their own take none from notifications', () => {
  const { rows } = plan(
    [daily('wake', { mode: 'alarm', time: '08:30' }), daily('pills')],
    roomFor(2, 1),
  );

  expect(rows.map((row) => row.mode)).toEqual(['alarm', 'notification', 'notification']);
});

test('cover ends at the first alert left out', () => {
  expect(plan([daily('pills')], roomFor(3)).coveredUntil).toBe('2027-01-10T09:00');
});

test('cover ends where the scarcer of the two rooms runs out', () => {
  const sources = [daily('wake', { mode: 'alarm' }), daily('pills')];

  expect(plan(sources, roomFor(10, 2)).coveredUntil).toBe('2027-01-09T09:00');
});

test('a plan that leaves nothing out needs no notice', () => {
  expect(plan([sourceOf('tax', aDeadline())])).toMatchObject({
    coveredUntil: null,
    noticeAt: null,
  });
});

test('the notice comes a day before cover ends', () => {
  expect(plan([birthday]).noticeAt).toBe('2029-05-13T09:00');
});

test('the notice waits for the last alert that is covered', () => {
  const sources = [daily('morning'), daily('evening', { time: '20:00' })];

  expect(plan(sources, roomFor(3)).noticeAt).toBe('2027-01-08T09:00');
});
