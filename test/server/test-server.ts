import { createTestDatabase } from './test-database';
import { dropDatabase } from '../../dev/server/database';
import { registerApi } from '../../server/src/api';
import { createHttpServer } from '../../server/src/http/http-server';
import { parseSettings, type Settings } from '../../server/src/settings';

export interface TestServer {
  /** The base URL, such as http://127.0.0.1:41234. */
  url: string;
  databaseUrl: string;
  logLines: string[];
  stopServer(): Promise<void>;
}

/** Starts the real server on a loopback port. Stopping it leaves the database at `databaseUrl`. */
export async function startServerInstance(
  databaseUrl: string,
  overrides: Partial<Settings> = {},
): Promise<TestServer> {
  const settings = {
    ...parseSettings({ DATABASE_URL: databaseUrl }),
    // Every test client has the same address.
    MAX_REQUESTS_PER_MINUTE: 1_000_000,
    MAX_NEW_TOKENS_PER_DAY: 1_000_000,
    ...overrides,
  };
  const logLines: string[] = [];
  const app = createHttpServer(settings, { write: (line) => logLines.push(line) });
  await registerApi(app, { settings });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer(): Promise<void> {
    app.server.closeAllConnections();
    await app.close();
  }
  return { url, databaseUrl, logLines, stopServer };
}

/** Starts the real server on a loopback port with a database of its own, which `stop` drops. */
export async function startTestServer(overrides: Partial<Settings> = {}): Promise<TestServer> {
  const server = await startServerInstance(await createTestDatabase(), overrides);

  async function stopServer(): Promise<void> {
    await server.stopServer();
    await dropDatabase(server.databaseUrl);
  }
  return { ...server, stopServer };
}
