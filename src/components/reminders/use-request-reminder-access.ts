import type { ServiceContext } from '@/services/context';
import { markAccessRequested } from '@/services/reminders/reminder-access';
import { syncReminders } from '@/services/reminders/sync-reminders';
import { useAction } from '@/state/actions';
import { useReminderAccess } from '@/state/reminders';

import { showConfirmation } from '../overlays/prompts';
import { type PermissionCopy, requestPermission } from '../overlays/request-permission';

const NOTIFICATION_COPY: PermissionCopy = {
  icon: 'bell',
  title: 'Never miss a gig',
  message:
    'Showtally uses notifications for the reminders you set, like when it’s time to leave. They never show your pay.',
  deniedTitle: 'Notifications are off',
};

async function requestExactAlarms({ ports: { notifier } }: ServiceContext) {
  if (notifier.canScheduleExactAlarms()) return;
  const isConfirmed = await showConfirmation({
    icon: 'clock',
    title: 'Get reminders on the minute',
    message:
      'Android can hold a reminder back for up to an hour. Allow “Alarms & reminders” so that “Leave now” arrives on time.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await notifier.openExactAlarmSettings();
}

/** Returns the current access, and the handler that asks for notifications and then for exact alarms. */
export function useRequestReminderAccess() {
  const { data: access, refetch } = useReminderAccess();
  const [requestAccess] = useAction(async (context) => {
    await markAccessRequested(context);
    if (await requestPermission(context, context.ports.notifier.permission, NOTIFICATION_COPY)) {
      await syncReminders(context);
      await requestExactAlarms(context);
    }
    await refetch();
  }, 'Notifications couldn’t be turned on.');
  return { access, requestAccess };
}
