import type { AppIcons } from './app-icons';
import type { BackgroundTasks } from './background-tasks';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Crypto } from './crypto';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { DeviceCalendar } from './device-calendar';
import type { Documents } from './documents';
import type { ExternalApps } from './external-apps';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { Locator } from './locator';
import type { MapAssets } from './map-assets';
import type { Notifier } from './notifier';
import type { PhotoCapture } from './photo-capture';
import type { Sqlite } from './sqlite';
import type { TextRecognizer } from './text-recognizer';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface Ports {
  appIcons: AppIcons;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  /** The system can empty it at any time. */
  cacheFiles: FileStore;
  clipboard: Clipboard;
  crypto: Crypto;
  /** Durable files other than photos. */
  dataFiles: FileStore;
  dateTimePicker: DateTimePicker;
  device: Device;
  deviceCalendar: DeviceCalendar;
  documents: Documents;
  externalApps: ExternalApps;
  filePicker: FilePicker;
  locator: Locator;
  mapAssets: MapAssets;
  notifier: Notifier;
  photoCapture: PhotoCapture;
  /** Receipt photos, named by `getPhotoFileName`. */
  photoFiles: FileStore;
  preferences: KeyValueStore;
  /** Keys match `[\w.-]+` and values stay under 2 KB. */
  secrets: KeyValueStore;
  /** The address of our server. A build without one behaves as if it were offline. */
  serverUrl: string | null;
  sqlite: Sqlite;
  textRecognizer: TextRecognizer;
}
