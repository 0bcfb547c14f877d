import { MINUTE_MS } from '@/lib/calendar-date';

import { ApiError } from '../api/api-error';
import type { AppEvent, AppJob } from '../app-job';
import type { ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { geocodeNextBatch } from './geocoding';

/** Also the window of the server's rate limit. */
const RETRY_DELAY_MS = MINUTE_MS;

/** Geocodes every address that has no pin. After a failure it pauses, until the retry or the next foreground. */
export function startGeocodingJob(context: ServiceContext): AppJob {
  const failureCounts = new Map<string, number>();
  const syncJob = createSyncJob(['foregrounded', 'recordsCommitted'], geocodeVenues);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function geocodeVenues(events: AppEvent[]) {
    const isPaused = retryTimer !== undefined && !events.includes('foregrounded');
    if (isPaused || context.ports.serverUrl === null) return;
    clearTimeout(retryTimer);
    retryTimer = undefined;

    try {
      let hasAddresses = true;
      while (hasAddresses && !isStopped) hasAddresses = (await geocodeNextBatch(context, failureCounts)) > 0;
    } catch (error) {
      if (!isStopped) retryTimer = setTimeout(() => syncJob.handleEvent('foregrounded'), RETRY_DELAY_MS);
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return {
    handleEvent: syncJob.handleEvent,
    stopJob() {
      isStopped = true;
      clearTimeout(retryTimer);
      syncJob.stopJob();
    },
  };
}
