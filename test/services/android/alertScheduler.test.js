import engine from '../../../modules/alert-engine';
import { alertScheduler } from '../../../src/services/alertScheduler.android';
import emptyCommit from '../../contract/emptyCommit.json';
import { commitTo } from '../../contract/playScenario';
import scenario from '../../contract/scenarios/two-alarms.json';
import { ANDROID_CAPACITY } from '../../fakes/alertScheduler';
import { namesInKotlin } from './engineDouble';

jest.mock('../../../modules/alert-engine', () => require('./engineDouble').createEngineDouble());

const [{ commit: twoAlarms }] = scenario.steps;
const listener = jest.fn();

const sentCommits = () => engine.commit.mock.calls.map(([json]) => JSON.parse(json));

function tapNotification(eventId) {
  engine.takeTappedEventId.mockReturnValueOnce(eventId);
  engine.emit('onTapped');
}

beforeEach(() => {
  jest.resetAllMocks();
  engine.forgetListeners();
  engine.takeTappedEventId.mockReturnValue(null);
});

test('a commit sends exactly what the contract scenarios give the Kotlin core', async () => {
  await commitTo(alertScheduler, twoAlarms);
  expect(sentCommits()).toEqual([{ ...emptyCommit, ...twoAlarms }]);
});

test('a thousand alerts cost one native call', async () => {
  const [alert] = twoAlarms.schedule;
  const schedule = Array.from({ length: 1000 }, (_, index) => ({ ...alert, id: `a${index}` }));
  await commitTo(alertScheduler, { schedule });
  expect(sentCommits().map((commit) => commit.schedule.length)).toEqual([1000]);
});

test('a commit that the engine cannot write is rejected', async () => {
  engine.commit.mockRejectedValue(new Error('No space left on device'));
  await expect(commitTo(alertScheduler, twoAlarms)).rejects.toThrow('No space');
});

test('records are read as the Kotlin core writes them', async () => {
  engine.readOutcomes.mockResolvedValue(JSON.stringify(scenario.outcomes));
  expect(await alertScheduler.readOutcomes()).toEqual(scenario.outcomes);
});

test('pending ids are read as the Kotlin core writes them', async () => {
  engine.pendingIds.mockResolvedValue(JSON.stringify(scenario.pendingIds));
  expect(await alertScheduler.pendingIds()).toEqual(scenario.pendingIds);
});

test('the capacity is the one that the simulated phone is tested at', async () => {
  expect(await alertScheduler.capacity()).toEqual(ANDROID_CAPACITY);
});

test.each([
  ['catchUp', 'OPEN', null],
  ['dismiss', 'DISMISS', 'a1'],
  ['snooze', 'SNOOZE', 'a1'],
])("%s wakes the engine with the core's Action.%s", async (call, constant, id) => {
  const [action] = namesInKotlin('core/Action.kt', new RegExp(`val ${constant} = "(\\w+)"`, 'g'));
  await alertScheduler[call](id);
  expect(engine.wake.mock.calls).toEqual([[action, id]]);
});

test('onFired hears of new records until it is unsubscribed', () => {
  const unsubscribe = alertScheduler.onFired(listener);
  engine.emit('onRecorded');
  unsubscribe();
  engine.emit('onRecorded');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs opens its event', () => {
  alertScheduler.onOpened(listener);
  tapNotification('e1');
  expect(listener.mock.calls).toEqual([[{ eventId: 'e1', action: 'open' }]]);
});

test('the tap that launched the app is passed on once', () => {
  tapNotification('e1');
  alertScheduler.onOpened(listener);
  alertScheduler.onOpened(listener);
  expect(listener.mock.calls).toEqual([[{ eventId: 'e1', action: 'open' }]]);
});
