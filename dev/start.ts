// Starts Expo and the development server together. Arguments other than --sample go to `expo start`.
import { spawn } from 'node:child_process';

const expoArguments = process.argv.slice(2).filter((argument) => argument !== '--sample');
const dataSetName = process.argv.includes('--sample') ? 'sample' : 'fresh';

console.log(`
Showtally
  In a browser   http://localhost:8081/?data=fresh    a fresh install
                 http://localhost:8081/?data=sample   sample data on the top tier
  On a phone     Scan the QR code below with a development build. It opens a fresh install;
                 after "npm run dev -- --sample", an empty install gets the sample data.
`);

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/index.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', ...expoArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_DATA_SET: dataSetName, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  },
);

process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});
