import type { Permission } from '@/ports/permission';
import type { ServiceContext } from '@/services/context';

import type { IconName } from '../Icon';
import { showConfirmation } from './prompts';

export interface PermissionCopy {
  icon: IconName;
  /** What the user gains: "Know when to leave". */
  title: string;
  /** What the permission is used for. */
  message: string;
  /** "Location is off". */
  deniedTitle: string;
}

/** Explains `permission` before the system asks, and links to Settings once it is denied. Resolves with whether it is granted. */
export async function requestPermission(
  { ports }: ServiceContext,
  permission: Permission,
  copy: PermissionCopy,
): Promise<boolean> {
  const { icon, title, message, deniedTitle } = copy;
  let status = await permission.getStatus();
  if (status === 'undetermined') {
    if (!(await showConfirmation({ icon, title, message, confirmLabel: 'Continue', cancelLabel: 'Not now' })))
      return false;
    status = await permission.requestAccess();
  }
  if (status === 'granted') return true;

  const deniedMessage = `${message} You can allow it in your phone’s Settings.`;
  if (
    await showConfirmation({
      icon,
      title: deniedTitle,
      message: deniedMessage,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    })
  ) {
    await ports.externalApps.openSystemSettings();
  }
  return false;
}
