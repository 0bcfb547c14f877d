import cors from '@fastify/cors';

import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './database';
import { generateForecast, straightLineRouter } from './stand-ins';
import { registerApi } from '../../server/src/api';
import { OperatorError, runCommand } from '../../server/src/command';
import { loadGazetteer } from '../../server/src/geocoding/gazetteer';
import { createHttpServer, serveUntilSignal } from '../../server/src/http/http-server';
import { parseSettings } from '../../server/src/settings';

runCommand(async () => {
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
  try {
    await createDatabaseIfMissing(settings.DATABASE_URL);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.log(`${error.message} The app runs offline.`);
    return;
  }

  const router = settings.ROUTING_DATA_DIRECTORY ? undefined : straightLineRouter;
  if (router)
    console.log('ROUTING_DATA_DIRECTORY is not set: a stand-in estimates drive times, without streets.');
  const fetchForecast = settings.FORECAST_URL ? undefined : generateForecast;
  if (fetchForecast) console.log('FORECAST_URL is not set: a stand-in generates the weather.');

  const app = createHttpServer(settings);
  // The browser preview is served from another port.
  await app.register(cors, { methods: ['GET', 'PUT', 'DELETE'], exposedHeaders: '*' });
  await registerApi(app, { settings, router, fetchForecast });
  loadGazetteer();
  await serveUntilSignal(app, settings);
  console.log(`Server listening on port ${settings.PORT}.`);
});
