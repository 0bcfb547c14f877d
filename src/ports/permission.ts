/** `undetermined` means that the system can still ask. After `denied`, only the phone's Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Displays the system's prompt. */
  requestAccess(): Promise<PermissionStatus>;
}
