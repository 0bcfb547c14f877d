import { createStore } from 'idb-keyval';

import { clipboard } from '@/adapters/clipboard';

import { DEV_SERVER_PORT, type Environment, parseDataSetName } from './environment';
import { appIcons } from './stand-ins/app-icons';
import { backgroundTasks } from './stand-ins/background-tasks';
import { createInstantBilling } from './stand-ins/billing';
import { crypto } from './stand-ins/crypto';
import { dateTimePicker } from './stand-ins/date-time-picker';
import { device } from './stand-ins/device';
import { deviceCalendar } from './stand-ins/device-calendar';
import { documents } from './stand-ins/documents';
import { externalApps } from './stand-ins/external-apps';
import { filePicker } from './stand-ins/file-picker';
import { createBrowserFileStore } from './stand-ins/file-store';
import { createBrowserKeyValueStore } from './stand-ins/key-value-store';
import { locator } from './stand-ins/locator';
import { mapAssets } from './stand-ins/map-assets';
import { notifier } from './stand-ins/notifier';
import { applyPhoneAppearance } from './stand-ins/phone-appearance';
import { photoCapture } from './stand-ins/photo-capture';
import { createBrowserSqlite } from './stand-ins/sqlite';
import { getInstallName } from './stand-ins/storage-keys';
import { textRecognizer } from './stand-ins/text-recognizer';

/** Stand-ins for everything that a browser lacks. */
export async function loadEnvironment(): Promise<Environment> {
  applyPhoneAppearance();
  const installName = getInstallName();
  function createDatabaseStore(storeName: string) {
    return createStore(`showtally-${installName}-${storeName}`, storeName);
  }

  return {
    dataSetName: parseDataSetName(installName),
    ports: {
      appIcons,
      backgroundTasks,
      billing: createInstantBilling(createBrowserKeyValueStore('billing')),
      cacheFiles: createBrowserFileStore(createDatabaseStore('cache')),
      clipboard,
      crypto,
      dataFiles: createBrowserFileStore(createDatabaseStore('data')),
      dateTimePicker,
      device,
      deviceCalendar,
      documents,
      externalApps,
      filePicker,
      locator,
      mapAssets,
      notifier,
      photoCapture,
      photoFiles: createBrowserFileStore(createDatabaseStore('photos')),
      preferences: createBrowserKeyValueStore('preferences'),
      secrets: createBrowserKeyValueStore('secrets'),
      serverUrl: `http://${location.hostname}:${DEV_SERVER_PORT}`,
      sqlite: await createBrowserSqlite(createDatabaseStore('sqlite')),
      textRecognizer,
    },
  };
}
