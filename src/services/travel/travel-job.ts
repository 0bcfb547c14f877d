import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';

export function startTravelJob(context: ServiceContext): AppJob {
  return { handleEvent() {}, stopJob() {} };
}
