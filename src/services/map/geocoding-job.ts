import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';

export function startGeocodingJob(context: ServiceContext): AppJob {
  return { handleEvent() {}, stopJob() {} };
}
