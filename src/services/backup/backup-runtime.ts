import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';

export type BackupActivity = 'idle' | 'uploading' | 'downloading';

interface BackupRuntime {
  /** Held by a run of the queue and by every command, so that no upload sees half of a restore. */
  mutex: Mutex;
  /** Photo transfers stop early while a command waits for the mutex. */
  waitingCommandCount: number;
  activityStore: StoreApi<BackupActivity>;
}

const runtimes = new WeakMap<ServiceContext, BackupRuntime>();

/** The backup's state in memory. */
export function getBackupRuntime(context: ServiceContext): BackupRuntime {
  const runtime = runtimes.get(context) ?? {
    mutex: new Mutex(),
    waitingCommandCount: 0,
    activityStore: createStore<BackupActivity>(() => 'idle'),
  };
  runtimes.set(context, runtime);
  return runtime;
}

/** Runs something that the user is waiting for, as soon as the transfer in progress has ended. */
export function runBackupCommand(context: ServiceContext, runCommand: () => Promise<void>): Promise<void> {
  const runtime = getBackupRuntime(context);
  runtime.waitingCommandCount += 1;
  return runtime.mutex.runExclusive(() => {
    runtime.waitingCommandCount -= 1;
    return runCommand();
  });
}
