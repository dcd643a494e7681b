// Tops up the few alerts that iOS holds while the app is closed. iOS decides if and when it runs.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refill-alerts';
const MINUTES_BETWEEN_RUNS = 6 * 60;

/** Call at module scope: a background launch looks for the task before any screen mounts. */
export function registerBackgroundRefill(refill) {
  defineTask(TASK_NAME, async () => {
    try {
      await refill();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error('The background refill failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch((error) =>
    console.error('The background refill could not be registered', error),
  );
}
