import type { Locator } from '@/ports/locator';

import { createBrowserPermission } from './permission';

/** The phone is always at the sample performer's home, south-east of Portland. */
export const locator: Locator = {
  permission: createBrowserPermission('location'),
  isServiceEnabled: async () => true,
  getPosition: async () => ({ latitude: 45.45, longitude: -122.58 }),
};
