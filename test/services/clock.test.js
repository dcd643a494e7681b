import { reloadAppAsync } from 'expo';
import { clock } from '../../src/services/clock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T23:59:40+01:00') }));

test('the clock ticks as each minute begins', () => {
  const seconds = [];
  const stop = clock.onTick(() => seconds.push(new Date().getSeconds()));

  jest.advanceTimersByTime(90_000);
  stop();

  expect(seconds).toEqual([0, 0]);
});

test('the reload for a new time zone waits until it is released', async () => {
  const release = clock.holdZone();
  const adopting = clock.adoptZone();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(reloadAppAsync).not.toHaveBeenCalled();

  release();
  await adopting;

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('of two holds, releasing the later one does not allow the reload', async () => {
  reloadAppAsync.mockClear();
  const [releaseFirst, releaseSecond] = [clock.holdZone(), clock.holdZone()];
  const adopting = clock.adoptZone();

  releaseSecond();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(reloadAppAsync).not.toHaveBeenCalled();
  releaseFirst();
  await adopting;
});
