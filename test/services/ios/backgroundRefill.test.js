import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundRefill } from '../../../src/services/backgroundRefill.ios';
import { catchLoggedErrors } from './handOver';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runRegisteredTask() {
  const [registered] = registerTaskAsync.mock.lastCall;
  const [, task] = defineTask.mock.calls.findLast(([name]) => name === registered);
  return task();
}

beforeEach(() => {
  registerTaskAsync.mockResolvedValue();
});
afterEach(() => jest.restoreAllMocks());

test('the task that iOS runs refills and reports success', async () => {
  const refill = jest.fn();
  registerBackgroundRefill(refill);
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
  expect(refill).toHaveBeenCalledTimes(1);
});

test('a failed refill is logged and reported to iOS', async () => {
  const logged = catchLoggedErrors();
  const error = new Error('The database is locked');
  registerBackgroundRefill(() => Promise.reject(error));
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
  expect(logged).toHaveBeenCalledWith(expect.any(String), error);
});
