import { getReminderId, type Reminder } from '@/lib/reminders/reminder';
import type { Notifier } from '@/ports/notifier';

import { createFakePermission, type FakePermission } from './permission';

/** A test can assign the fields. */
export interface FakeNotifier extends Notifier {
  permission: FakePermission;
  /** Opening the settings turns it on. */
  hasExactAlarms: boolean;
  /** Before the app has rendered, this is the tap that launches it. */
  tapReminder(reminder: Reminder): void;
}

export function createFakeNotifier(): FakeNotifier {
  const reminders = new Map<string, Reminder>();
  const launchTaps: Reminder[] = [];
  let tapListener: ((reminder: Reminder) => void) | null = null;

  const notifier: FakeNotifier = {
    permission: createFakePermission('granted'),
    hasExactAlarms: true,
    canScheduleExactAlarms: () => notifier.hasExactAlarms,
    async openExactAlarmSettings() {
      notifier.hasExactAlarms = true;
    },
    listReminders: async () => [...reminders.values()],
    scheduleReminder: async (reminder) => void reminders.set(getReminderId(reminder), reminder),
    cancelReminder: async (reminder) => void reminders.delete(getReminderId(reminder)),
    addTapListener(listener) {
      tapListener = listener;
      launchTaps.splice(0).forEach(listener);
      return () => {
        tapListener = null;
      };
    },
    tapReminder: (reminder) => (tapListener ? tapListener(reminder) : launchTaps.push(reminder)),
  };
  return notifier;
}
