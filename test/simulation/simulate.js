// Plays a story for two years on a fake phone, and has it judged.
import { ANDROID_CAPACITY, IOS_CAPACITY } from '../fakes/alertScheduler';
import { actions } from './actions';
import { judge } from './judge/judge';
import { DAY } from './judge/zones';
import { createWorld } from './world';

const TWO_YEARS = 731 * DAY;

export const PHONES = [
  { name: 'Android', capacity: ANDROID_CAPACITY },
  { name: 'iOS', capacity: IOS_CAPACITY },
  { name: 'iOS with AlarmKit', capacity: { ...IOS_CAPACITY, separateAlarms: 50 } },
];

function lengthOf(pause, world) {
  if ('length' in pause) return pause.length;
  const nextAlertAt = world.scheduler.nextWakeAt();
  return nextAlertAt === Infinity ? 0 : nextAlertAt + pause.pastNextAlert - world.now;
}

async function playSteps(world, steps) {
  const end = world.now + TWO_YEARS;
  for (const { pause, habit, action, writesLeft } of steps) {
    world.wait(Math.min(lengthOf(pause, world), end - world.trueNow), habit);
    await world.app.settle();
    if (world.trueNow >= end) return;
    world.app.writesLeft = writesLeft;
    await actions[action.type](world, action);
    world.app.writesLeft = Infinity;
  }
  world.wait(end - world.trueNow, 'dismiss');
  await world.app.settle();
}

/** The bad luck ends, so that whatever has not come by now never will. */
async function recover(world) {
  actions.setSchedulerFailing(world, { failing: false });
  await actions.correctClock(world);
  await actions.setPermissions(world, { noNotifications: false, noExactAlarms: false });
  await actions.open(world);
  actions.close(world);
  world.wait(3 * DAY, 'dismiss');
  await actions.open(world);
}

/** Returns the judge's `{ counts, faults }`, and the `log` that it read. */
export async function simulate(story, capacity) {
  setTimeZone('Europe/Berlin');
  const world = await createWorld(capacity);
  for (const event of story.events) await actions.add(world, { event });
  await playSteps(world, story.steps);
  await recover(world);
  world.phone.sqlite.close();
  return { ...judge(world.log, capacity), log: world.log };
}
