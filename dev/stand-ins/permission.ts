import type { Permission, PermissionStatus } from '@/ports/permission';

import { getInstallName } from './storage-keys';
import { createStoredValue } from './stored-value';

/**
 * Undetermined on the fresh install and granted on the others. To try a refusal, store `"denied"` in
 * `localStorage` at `showtally-INSTALL-permission-NAME`.
 */
export function createBrowserPermission(name: string): Permission {
  const status = createStoredValue<PermissionStatus>(`permission-${name}`, () =>
    getInstallName() === 'fresh' ? 'undetermined' : 'granted',
  );
  return {
    getStatus: async () => status.getValue(),
    async requestAccess() {
      if (status.getValue() === 'undetermined') status.setValue('granted');
      return status.getValue();
    },
  };
}
