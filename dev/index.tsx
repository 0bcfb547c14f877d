import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { countVenues } from '@/db/venues';
import type { Ports } from '@/ports';
import { defineBackupTask } from '@/services/backup/backup-job';
import { getSharedContext } from '@/services/open-context';

import { generateDataSet } from './sample-data';

async function preparePorts(): Promise<Ports> {
  const { loadEnvironment } =
    Platform.OS === 'web' ? await import('./browser-environment') : await import('./phone-environment');
  const { ports, dataSetName } = await loadEnvironment();
  defineBackupTask(ports);
  if (dataSetName !== 'fresh') {
    const context = await getSharedContext(ports);
    const isEmpty = (await context.database.runQuery(countVenues)) === 0;
    if (isEmpty) await generateDataSet(context, dataSetName);
  }
  return ports;
}

const portsPromise = preparePorts();

function DevRoot() {
  return <AppRoot ports={use(portsPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
