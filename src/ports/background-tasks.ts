export interface BackgroundTasks {
  /** Call it while the entry module loads: the system can start the app for this task alone. */
  defineBackupTask(runTask: () => Promise<void>): void;
  /** While it is scheduled, the system runs the task at most every 15 minutes. */
  setBackupTaskScheduled(isScheduled: boolean): Promise<void>;
  /** Resolves after waiting touches and renders were handled. It also resolves in the background. */
  waitUntilIdle(): Promise<void>;
}
