import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';
import { deleteOrphanedPhotos } from './photo-cleanup';

/** Runs at launch only, when no form is open and no deletion can be undone. */
export function startPhotoCleanupJob(context: ServiceContext): AppJob {
  deleteOrphanedPhotos(context).catch(console.warn);
  return { handleEvent() {}, stopJob() {} };
}
