import { isRetryDue } from '@/lib/backup/backup-state';
import type { Ports } from '@/ports';

import type { AppEvent, AppJob } from '../app-job';
import type { ServiceContext } from '../context';
import { getSharedContext } from '../open-context';
import { hasQueuedTransfers, runBackupQueue } from './backup-queue';
import { runBackupCommand } from './backup-runtime';
import { getBackupState, isBackupActive, queueSnapshot } from './backup-state';
import { deleteExpiredLocalCopies } from './local-copies';
import { applyRestoreMarker } from './replace-data';

/** The changes made within this time share one upload. */
export const BACKUP_DELAY_MS = 30_000;

/** An entry point calls it while it loads, because the system can start the app for the task alone. */
export function defineBackupTask(ports: Ports) {
  ports.backgroundTasks.defineBackupTask(async () => runBackupQueue(await getSharedContext(ports)));
}

export function startBackupJob(context: ServiceContext): AppJob {
  const { backgroundTasks, device, serverUrl } = context.ports;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleQueueCheck() {
    if (isStopped || timer !== undefined) return;
    timer = setTimeout(() => {
      timer = undefined;
      checkQueue().catch(console.warn);
    }, BACKUP_DELAY_MS);
  }

  async function checkQueue() {
    if (!(await hasQueuedTransfers(context))) return;
    if (isRetryDue(await getBackupState(context), device.getNowMs())) await runBackupQueue(context);
    scheduleQueueCheck();
  }

  async function processEvent(event: AppEvent) {
    scheduleQueueCheck();
    if (event === 'settingsChanged') await queueSnapshot(context);
    if (event === 'foregrounded' || event === 'settingsChanged' || event === 'tierChanged') {
      await backgroundTasks.setBackupTaskScheduled(isBackupActive(context));
    }
    // The app may not run again for days, so this attempt ignores the backoff.
    if (event === 'backgrounded') await runBackupQueue(context);
  }

  runBackupCommand(context, () => applyRestoreMarker(context)).catch(console.warn);
  deleteExpiredLocalCopies(context).catch(console.warn);

  return {
    handleEvent(event) {
      if (serverUrl !== null) processEvent(event).catch(console.warn);
    },
    stopJob() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
