import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { syncReminders } from './sync-reminders';

export function startReminderJob(context: ServiceContext): AppJob {
  return createSyncJob(
    ['recordsCommitted', 'deviceStateCommitted', 'tierChanged', 'foregrounded'],
    (events) => syncReminders(context, { reschedulesAll: events.includes('foregrounded') }),
  );
}
