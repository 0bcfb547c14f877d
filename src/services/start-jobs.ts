import type { AppJob } from './app-job';
import type { ServiceContext } from './context';

const JOB_STARTERS: ((context: ServiceContext) => AppJob)[] = [];

export function startJobs(context: ServiceContext): AppJob[] {
  return JOB_STARTERS.map((startJob) => startJob(context));
}
