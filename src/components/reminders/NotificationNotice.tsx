import { Notice } from '../Notice';
import { useRequestReminderAccess } from './use-request-reminder-access';

const NOTICES = {
  undetermined: {
    icon: 'bell',
    title: 'Turn on notifications',
    message: 'Reminders can’t reach you without them.',
  },
  denied: {
    icon: 'bell-off',
    title: 'Notifications are off',
    message: 'Allow them in Settings to get your reminders.',
  },
  inexact: {
    icon: 'clock',
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders” to get them on time.',
  },
} as const;

/** Belongs wherever the user sets a reminder. It renders nothing while reminders can fire on time. */
export function NotificationNotice() {
  const { access, requestAccess } = useRequestReminderAccess();
  if (access === undefined || access === 'granted') return null;
  return <Notice {...NOTICES[access]} onPress={requestAccess} />;
}
