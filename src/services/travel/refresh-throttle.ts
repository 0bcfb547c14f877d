import { MINUTE_MS } from '@/lib/calendar-date';

import { ApiError } from '../api/api-error';
import type { ServiceContext } from '../context';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** `notCovered`: the server has no road or forecast there. `skipped`: there was nothing to request. */
export type RefreshOutcome = 'refreshed' | 'skipped' | 'noPosition' | 'notCovered' | 'unreachable';

/** A refusal or a malformed body counts as unreachable. Rethrows an `error` that is not the server's. */
export function getFailureOutcome(error: unknown): RefreshOutcome {
  if (!(error instanceof ApiError)) throw error;
  return error.kind === 'notFound' ? 'notCovered' : 'unreachable';
}

interface Attempt {
  startedAtMs: number;
  outcome: Promise<RefreshOutcome>;
}

const attemptsByContext = new WeakMap<ServiceContext, Map<string, Attempt>>();

/**
 * Calls `refresh` at most once per `key` in `REFRESH_INTERVAL_MS`; other callers share its outcome.
 * The job and the screens ask after every commit, including the one that `refresh` makes.
 */
export function throttleRefresh(
  context: ServiceContext,
  key: unknown[],
  refresh: () => Promise<RefreshOutcome>,
): Promise<RefreshOutcome> {
  const nowMs = context.ports.device.getNowMs();
  const attempts = attemptsByContext.get(context) ?? new Map<string, Attempt>();
  const keyJson = JSON.stringify(key);
  const lastAttempt = attempts.get(keyJson);
  if (lastAttempt && nowMs - lastAttempt.startedAtMs < REFRESH_INTERVAL_MS) return lastAttempt.outcome;

  const outcome = refresh();
  attemptsByContext.set(context, attempts.set(keyJson, { startedAtMs: nowMs, outcome }));
  return outcome;
}

/** Lets the next refresh of every key run at once. */
export function resetRefreshThrottle(context: ServiceContext) {
  attemptsByContext.delete(context);
}
