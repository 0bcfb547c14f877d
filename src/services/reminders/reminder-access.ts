import type { ServiceContext } from '../context';

const REQUESTED_KEY = 'reminder-access-requested';

/** `inexact`: notifications are allowed, but Android may deliver them late. */
type ReminderAccess = 'granted' | 'inexact' | 'undetermined' | 'denied';

export async function getReminderAccess({ ports: { notifier } }: ServiceContext): Promise<ReminderAccess> {
  const status = await notifier.permission.getStatus();
  return status === 'granted' && !notifier.canScheduleExactAlarms() ? 'inexact' : status;
}

/** Not a setting, because a restore must not carry it to a phone that has never asked. */
export async function wasAccessRequested({ ports }: ServiceContext): Promise<boolean> {
  return (await ports.preferences.getItem(REQUESTED_KEY)) !== null;
}

export function markAccessRequested({ ports }: ServiceContext): Promise<void> {
  return ports.preferences.setItem(REQUESTED_KEY, 'true');
}
