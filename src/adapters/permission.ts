import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/ports/permission';

function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Wraps the pair of permission functions that every Expo module exports. */
export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toStatus(await getResponse()),
    requestAccess: async () => toStatus(await requestResponse()),
  };
}
