import type { Coordinates } from '@/lib/coordinates';
import type { Locator } from '@/ports/locator';

import { createFakePermission, type FakePermission } from './permission';

export const HOME_POSITION: Coordinates = { latitude: 45.45, longitude: -122.58 };

/** A test can assign the fields. */
export interface FakeLocator extends Locator {
  permission: FakePermission;
  isEnabled: boolean;
  /** Null makes `getPosition` reject. */
  position: Coordinates | null;
}

export function createFakeLocator(): FakeLocator {
  const locator: FakeLocator = {
    permission: createFakePermission('granted'),
    isEnabled: true,
    position: HOME_POSITION,
    isServiceEnabled: async () => locator.isEnabled,
    async getPosition() {
      if (locator.permission.status !== 'granted' || !locator.isEnabled || !locator.position)
        throw new Error('The current location is unavailable.');
      return locator.position;
    },
  };
  return locator;
}
