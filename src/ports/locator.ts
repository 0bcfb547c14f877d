import type { Coordinates } from '@/lib/coordinates';

import type { Permission } from './permission';

/** The phone's position, while the app is in the foreground. */
export interface Locator {
  permission: Permission;
  /** The phone-wide location switch, which is independent of `permission`. */
  isServiceEnabled(): Promise<boolean>;
  /** Has no timeout. Call `findPosition`, which adds one. */
  getPosition(): Promise<Coordinates>;
}
