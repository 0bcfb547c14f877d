import type { AppJob } from './app-job';
import type { ServiceContext } from './context';

export function startTierJob(context: ServiceContext): AppJob {
  return { handleEvent() {}, stopJob() {} };
}
