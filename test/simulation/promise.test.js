// The short run: one story for each kind of phone, played once and judged on every property.
import { PHONES, simulate } from './simulate';
import { RESTLESS_OWNER, storyOf } from './stories';

// Android's story has few daily reminders, since each of them puts 400 alerts into every sync.
const SEEDS = { Android: 10, iOS: 2, 'iOS with AlarmKit': 4 };

describe.each(PHONES)('over two years of bad luck on $name', ({ name, capacity }) => {
  let verdict;

  beforeAll(async () => {
    verdict = await simulate(storyOf(SEEDS[name], RESTLESS_OWNER), capacity);
  });

  test('the story has alerts that came on time, as missed and under a later notice', () => {
    const { onTime, missed, stoodFor } = verdict.counts;

    expect(Math.min(onTime, missed, stoodFor)).toBeGreaterThan(0);
  });

  test('nothing is lost', () => {
    expect(verdict.faults.lost).toEqual([]);
  });

  test('nothing comes late on a phone that could deliver it', () => {
    expect(verdict.faults.late).toEqual([]);
  });

  test('nothing is delivered twice', () => {
    expect(verdict.faults.doubled).toEqual([]);
  });

  test('nothing shown on time is called missed', () => {
    expect(verdict.faults.calledMissed).toEqual([]);
  });

  test('nothing comes from a deleted event', () => {
    expect(verdict.faults.fromDeleted).toEqual([]);
  });

  test('nothing comes that was never due', () => {
    expect(verdict.faults.neverDue).toEqual([]);
  });

  test('the capacity is never passed', () => {
    expect(verdict.faults.overCapacity).toEqual([]);
  });
});
