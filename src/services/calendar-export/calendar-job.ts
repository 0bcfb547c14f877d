import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { syncCalendar } from './sync-calendar';

export function startCalendarJob(context: ServiceContext): AppJob {
  return createSyncJob(['recordsCommitted', 'settingsChanged', 'foregrounded'], () => syncCalendar(context));
}
