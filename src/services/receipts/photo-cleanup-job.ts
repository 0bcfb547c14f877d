import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';

export function startPhotoCleanupJob(context: ServiceContext): AppJob {
  return { handleEvent() {}, stopJob() {} };
}
