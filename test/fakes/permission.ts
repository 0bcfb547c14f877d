import type { Permission, PermissionStatus } from '@/ports/permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** What the user answers to the system's prompt. */
  promptAnswer: PermissionStatus;
}

export function createFakePermission(status: PermissionStatus): FakePermission {
  const permission: FakePermission = {
    status,
    promptAnswer: 'granted',
    getStatus: async () => permission.status,
    async requestAccess() {
      if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
      return permission.status;
    },
  };
  return permission;
}
