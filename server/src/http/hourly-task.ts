import { type FastifyInstance } from 'fastify';

import { HOUR_MS } from '../time';

/** Runs `task` when `app` is ready and then every hour. Closing `app` aborts the signal and awaits the task. */
export function scheduleHourlyTask(app: FastifyInstance, task: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  let currentRun = Promise.resolve();

  function enqueueRun(): void {
    currentRun = currentRun
      .then(() => task(controller.signal))
      .catch((error: unknown) => app.log.error({ err: error }, 'hourly task failed'));
  }

  const timer = setInterval(enqueueRun, HOUR_MS);
  app.addHook('onReady', async () => enqueueRun());
  app.addHook('preClose', async () => {
    clearInterval(timer);
    controller.abort();
    await currentRun;
  });
}
