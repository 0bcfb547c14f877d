import type { Ports } from '@/ports';

import { createFakeAppIcons } from './app-icons';
import { createFakeBackgroundTasks } from './background-tasks';
import { createFakeBilling } from './billing';
import { createFakeClipboard } from './clipboard';
import { createFakeCrypto } from './crypto';
import { createFakeDateTimePicker } from './date-time-picker';
import { createFakeDevice } from './device';
import { createFakeDeviceCalendar } from './device-calendar';
import { createFakeDocuments } from './documents';
import { createFakeExternalApps } from './external-apps';
import { createFakeFilePicker } from './file-picker';
import { createFakeFileStore } from './file-store';
import { createFakeKeyValueStore } from './key-value-store';
import { createFakeLocator } from './locator';
import { createFakeMapAssets } from './map-assets';
import { createFakeNotifier } from './notifier';
import { createFakePhotoCapture } from './photo-capture';
import { createTestSqlite } from './sqlite';
import { createFakeTextRecognizer } from './text-recognizer';

export type FakePorts = Awaited<ReturnType<typeof createFakePorts>>;

/** One phone with a fresh install. Without `serverUrl`, it is offline. */
export async function createFakePorts(serverUrl: string | null = null) {
  return {
    appIcons: createFakeAppIcons(),
    backgroundTasks: createFakeBackgroundTasks(),
    billing: createFakeBilling(),
    cacheFiles: createFakeFileStore(),
    clipboard: createFakeClipboard(),
    crypto: createFakeCrypto(),
    dataFiles: createFakeFileStore(),
    dateTimePicker: createFakeDateTimePicker(),
    device: createFakeDevice(),
    deviceCalendar: createFakeDeviceCalendar(),
    documents: createFakeDocuments(),
    externalApps: createFakeExternalApps(),
    filePicker: createFakeFilePicker(),
    locator: createFakeLocator(),
    mapAssets: createFakeMapAssets(),
    notifier: createFakeNotifier(),
    photoCapture: createFakePhotoCapture(),
    photoFiles: createFakeFileStore(),
    preferences: createFakeKeyValueStore(),
    secrets: createFakeKeyValueStore(),
    serverUrl,
    sqlite: await createTestSqlite(),
    textRecognizer: createFakeTextRecognizer(),
  } satisfies Ports;
}
