/** `foregrounded` is also sent once at launch. */
export type AppEvent =
  | 'recordsCommitted'
  | 'deviceStateCommitted'
  | 'settingsChanged'
  | 'tierChanged'
  | 'foregrounded'
  | 'backgrounded';

/** Work that follows the records for as long as the app runs. It handles its own errors. */
export interface AppJob {
  handleEvent(event: AppEvent): void;
  stopJob(): void;
}
