import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '@/ports/background-tasks';

const BACKUP_TASK_NAME = 'backup';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks: BackgroundTasks = {
  defineBackupTask(runTask) {
    defineTask(BACKUP_TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  setBackupTaskScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(BACKUP_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(BACKUP_TASK_NAME),
  // Not setTimeout: Android suspends timers while the app is in the background.
  waitUntilIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
