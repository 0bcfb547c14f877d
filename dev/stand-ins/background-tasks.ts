import { MINUTE_MS } from '@/lib/calendar-date';
import type { BackgroundTasks } from '@/ports/background-tasks';

let runBackupTask: (() => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

export const backgroundTasks: BackgroundTasks = {
  defineBackupTask(runTask) {
    runBackupTask = runTask;
  },
  async setBackupTaskScheduled(isScheduled) {
    clearInterval(timer);
    if (isScheduled) timer = setInterval(() => runBackupTask?.(), 15 * MINUTE_MS);
  },
  waitUntilIdle: () => new Promise((resolve) => setTimeout(resolve)),
};
