import type { AppJob } from '../app-job';
import type { ServiceContext } from '../context';

export function startCalendarJob(context: ServiceContext): AppJob {
  return { handleEvent() {}, stopJob() {} };
}
