import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export type RunDaily = (work: () => Promise<boolean>) => Promise<void>;

const TASK = 'refill-reminders';
// The system only promises not to run it sooner, so asking for half a day gets it about daily.
const INTERVAL_MINUTES = 12 * 60;

/** Must be called as the bundle loads: the system may start it for the task alone. */
export const runDaily: RunDaily = (work) => {
  defineTask(TASK, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
};
