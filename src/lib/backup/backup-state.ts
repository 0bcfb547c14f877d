import { DAY_MS, MINUTE_MS } from '../calendar-date';
import type { SnapshotDescription } from './snapshot';

/** How long the phone keeps the data that a restore, or a choice in a conflict, replaced. */
export const LOCAL_COPY_DAYS = 14;

const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

export interface BackupFailure {
  /** The server's error code, an `ApiErrorKind` when it sent none, or `local` for an error on the phone. */
  code: string;
  limit?: number;
  /** When the first of the consecutive failures happened. */
  sinceMs: number;
}

/** The local copy of the snapshot that the user chose to overwrite in a conflict. */
export interface ReplacedSnapshot {
  description: SnapshotDescription;
  fileName: string;
  replacedAtMs: number;
}

/** This phone's progress with one backup. */
export interface BackupState {
  /** The server's revision that the next upload replaces, or 0. */
  revision: number;
  /** Whether anything changed since the last upload began. */
  hasChanges: boolean;
  /** Set from the start of an upload until the server confirms it. */
  idempotencyKey: string | null;
  lastSuccessAtMs: number | null;
  hasConflict: boolean;
  failure: BackupFailure | null;
  /** The number of consecutive runs in which an upload or a download failed. */
  failedRunCount: number;
  retryAtMs: number;
  isRecoveryCodeSaved: boolean;
  replacedSnapshot: ReplacedSnapshot | null;
}

export const INITIAL_BACKUP_STATE: BackupState = {
  revision: 0,
  hasChanges: true,
  idempotencyKey: null,
  lastSuccessAtMs: null,
  hasConflict: false,
  failure: null,
  failedRunCount: 0,
  retryAtMs: 0,
  isRecoveryCodeSaved: false,
  replacedSnapshot: null,
};

export function isSnapshotWaiting(state: BackupState): boolean {
  return state.hasChanges || state.idempotencyKey !== null;
}

export function getRetryDelayMs(failedRunCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedRunCount - 1), MAX_RETRY_DELAY_MS);
}

/** A `retryAtMs` beyond the longest delay means that the clock was set back. */
export function isRetryDue({ retryAtMs }: BackupState, nowMs: number): boolean {
  return retryAtMs <= nowMs || retryAtMs > nowMs + MAX_RETRY_DELAY_MS;
}

export function getLocalCopyExpiryMs(createdAtMs: number): number {
  return createdAtMs + LOCAL_COPY_DAYS * DAY_MS;
}

/** An upload that was never confirmed can have reached the server too. */
export function mayHaveServerData(state: BackupState): boolean {
  return state.lastSuccessAtMs !== null || state.idempotencyKey !== null || state.hasConflict;
}
