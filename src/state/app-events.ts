import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { AppEvent } from '@/services/app-job';
import type { ServiceContext } from '@/services/context';
import { startJobs } from '@/services/start-jobs';

/**
 * The one listener behind every change: it invalidates the queries and informs the jobs. Returns the
 * function that stops it.
 */
export function startAppEvents(context: ServiceContext, queryClient: QueryClient): () => void {
  const jobs = startJobs(context);

  function dispatchEvent(event: AppEvent) {
    if (event !== 'backgrounded') void queryClient.invalidateQueries();
    jobs.forEach((job) => job.handleEvent(event));
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') dispatchEvent('foregrounded');
    if (appState === 'background') dispatchEvent('backgrounded');
  });
  const unsubscribers = [
    context.database.addCommitListener((scope) =>
      dispatchEvent(scope === 'records' ? 'recordsCommitted' : 'deviceStateCommitted'),
    ),
    context.settingsStore.subscribe(() => dispatchEvent('settingsChanged')),
    context.tierStore.subscribe(() => dispatchEvent('tierChanged')),
  ];
  jobs.forEach((job) => job.handleEvent('foregrounded'));

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    jobs.forEach((job) => job.stopJob());
  };
}
