import type { AppJob } from './app-job';
import { refreshTier } from './billing';
import type { ServiceContext } from './context';

/** Verifies the tier at launch, on every return to the app and on every transaction of the store. */
export function startTierJob(context: ServiceContext): AppJob {
  function startRefresh() {
    refreshTier(context).catch(console.warn);
  }

  return {
    handleEvent(event) {
      if (event === 'foregrounded') startRefresh();
    },
    stopJob: context.ports.billing.addTransactionListener(startRefresh),
  };
}
