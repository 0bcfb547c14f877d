import { getReminderAccess } from '@/services/reminders/reminder-access';

import { useServiceQuery } from './queries';

export function useReminderAccess() {
  return useServiceQuery(['reminderAccess'], getReminderAccess);
}
