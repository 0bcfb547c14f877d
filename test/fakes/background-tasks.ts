import type { BackgroundTasks } from '@/ports/background-tasks';

interface FakeBackgroundTasks extends BackgroundTasks {
  isBackupTaskScheduled: boolean;
  /** The defined task, which a test runs in place of the system. */
  runBackupTask?: () => Promise<void>;
}

export function createFakeBackgroundTasks() {
  const tasks: FakeBackgroundTasks = {
    isBackupTaskScheduled: false,
    defineBackupTask(runTask) {
      tasks.runBackupTask = runTask;
    },
    async setBackupTaskScheduled(isScheduled) {
      tasks.isBackupTaskScheduled = isScheduled;
    },
    waitUntilIdle: async () => undefined,
  };
  return tasks;
}
