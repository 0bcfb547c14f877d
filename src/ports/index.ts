import type { Billing } from './billing';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { ExternalApps } from './external-apps';
import type { KeyValueStore } from './key-value-store';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface Ports {
  billing: Billing;
  dateTimePicker: DateTimePicker;
  device: Device;
  externalApps: ExternalApps;
  preferences: KeyValueStore;
  /** Keys match `[\w.-]+` and values stay under 2 KB. */
  secrets: KeyValueStore;
  sqlite: Sqlite;
}
