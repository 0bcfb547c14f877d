import type { AppEvent, AppJob } from './app-job';

/**
 * A job that calls `runSync` after each of `triggerEvents`, one run at a time. The events that arrive
 * during a run cause one further run, which receives them all. A failure is logged.
 */
export function createSyncJob(
  triggerEvents: AppEvent[],
  runSync: (events: AppEvent[]) => Promise<unknown>,
): AppJob {
  const pendingEvents: AppEvent[] = [];
  let isRunning = false;
  let isStopped = false;

  async function runPendingEvents() {
    isRunning = true;
    while (pendingEvents.length > 0 && !isStopped) {
      await runSync(pendingEvents.splice(0)).catch(console.warn);
    }
    isRunning = false;
  }

  return {
    handleEvent(event) {
      if (!triggerEvents.includes(event)) return;
      pendingEvents.push(event);
      if (!isRunning) void runPendingEvents();
    },
    stopJob() {
      isStopped = true;
    },
  };
}
