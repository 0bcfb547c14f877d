import type { AppJob } from './app-job';
import { startBackupJob } from './backup/backup-job';
import { startTimeZoneJob } from './bookings/time-zones';
import { startCalendarJob } from './calendar-export/calendar-job';
import type { ServiceContext } from './context';
import { startGeocodingJob } from './map/geocoding-job';
import { startPhotoCleanupJob } from './receipts/photo-cleanup-job';
import { startReminderJob } from './reminders/reminder-job';
import { startTierJob } from './tier-job';
import { startTravelJob } from './travel/travel-job';

const JOB_STARTERS: ((context: ServiceContext) => AppJob)[] = [
  startTierJob,
  startTimeZoneJob,
  startGeocodingJob,
  startTravelJob,
  startReminderJob,
  startCalendarJob,
  startPhotoCleanupJob,
  startBackupJob,
];

export function startJobs(context: ServiceContext): AppJob[] {
  // An export from the previous run can hold tax IDs.
  context.ports.documents.deleteSharedFiles().catch(console.warn);
  return JOB_STARTERS.map((startJob) => startJob(context));
}
