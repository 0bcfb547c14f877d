import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_MESSAGE = /Server listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** Runs a TypeScript entry point, relative to the project's root, with only the settings in `environment`. */
export function spawnEntryPoint(entryPath: string, environment: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const stdout = createInterface(child.stdout);
  const outputLines: string[] = [];
  stdout.on('line', (line) => outputLines.push(line));
  createInterface(child.stderr).on('line', (line) => outputLines.push(line));
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, outputLines }));
  return { child, stdout, outputLines, result };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts the server as a process of its own, and waits until it listens. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = 'server/src/main.ts',
) {
  const { child, stdout, outputLines, result } = spawnEntryPoint(entryPath, environment);
  const url = await new Promise<string>((resolve, reject) => {
    stdout.on('line', (line) => {
      const address = LISTENING_MESSAGE.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.on('close', () => reject(new Error(`${entryPath} exited: ${outputLines.join('\n')}`)));
  });

  function stopServer(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return result;
  }
  return { url, child, outputLines, stopServer };
}
