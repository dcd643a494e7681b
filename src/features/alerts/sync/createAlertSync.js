// Lets only one piece of work use the scheduler at a time.
import { readSettings } from '../../../database/settings';
import { createQueue } from '../../../domain/queue';
import { presentationOf, testAlert } from './alertContent';
import { currentWording, runSync } from './runSync';

export function createAlertSync(services) {
  const { alertScheduler, clock, database, lifecycle } = services;
  const enqueue = createQueue();
  let waitingRun = null;

  return {
    /** Requests made before a run starts all share it. */
    run() {
      waitingRun ??= enqueue(async () => {
        // The screen that asked gets to draw first.
        await lifecycle.whenIdle();
        waitingRun = null;
        return runSync(services);
      });
      return waitingRun;
    },

    sendTest: (mode) =>
      enqueue(async () => {
        const settings = await database.transaction(readSettings);
        const wording = currentWording(services, settings);
        alertScheduler.schedule(testAlert(wording, mode, clock.now()));
        const presentation = presentationOf(wording, settings);
        await alertScheduler.commit({ presentation, readThrough: 0 });
      }),
  };
}
