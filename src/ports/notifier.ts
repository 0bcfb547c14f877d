import type { Reminder } from '@/lib/reminders/reminder';

import type { Permission } from './permission';

/** Local notifications. */
export interface Notifier {
  permission: Permission;
  /** False while Android may deliver a reminder up to an hour late. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): Promise<void>;
  listReminders(): Promise<Reminder[]>;
  /** Replaces a scheduled reminder that has the same `getReminderId`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminder: Reminder): Promise<void>;
  /** `listener` also receives the tap that launched the app. Returns the function that removes it. */
  addTapListener(listener: (reminder: Reminder) => void): () => void;
}
