import { registerApi } from './api';
import { runCommand } from './command';
import { loadGazetteer } from './geocoding/gazetteer';
import { createHttpServer, serveUntilSignal } from './http/http-server';
import { parseSettings } from './settings';

runCommand(async () => {
  const settings = parseSettings(process.env);
  const app = createHttpServer(settings);
  await registerApi(app, { settings });
  loadGazetteer();
  await serveUntilSignal(app, settings);
});
