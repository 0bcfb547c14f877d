import { getReminderId, type Reminder } from '@/lib/reminders/reminder';
import type { Notifier } from '@/ports/notifier';

import { createBrowserPermission } from './permission';
import { createStoredValue } from './stored-value';

const reminders = createStoredValue<Reminder[]>('reminders', () => []);
const hasExactAlarms = createStoredValue('exact-alarms', () => true);
const tapListeners = new Set<(reminder: Reminder) => void>();

function listOtherReminders(reminder: Reminder): Reminder[] {
  return reminders.getValue().filter((other) => getReminderId(other) !== getReminderId(reminder));
}

/** Nothing fires. In the browser's console, `printReminders()` lists the schedule and `tapReminder(index)` taps a row. */
export const notifier: Notifier = {
  permission: createBrowserPermission('notifications'),
  canScheduleExactAlarms: hasExactAlarms.getValue,
  openExactAlarmSettings: async () => hasExactAlarms.setValue(true),
  listReminders: async () => reminders.getValue(),
  scheduleReminder: async (reminder) =>
    reminders.setValue(
      [...listOtherReminders(reminder), reminder].sort((first, second) => first.firesAtMs - second.firesAtMs),
    ),
  cancelReminder: async (reminder) => reminders.setValue(listOtherReminders(reminder)),
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

Object.assign(globalThis, {
  printReminders() {
    console.table(
      reminders.getValue().map(({ firesAtMs, title, body }) => ({
        firesAt: new Date(firesAtMs).toLocaleString(),
        title,
        body,
      })),
    );
  },
  tapReminder(index: number) {
    const reminder = reminders.getValue()[index];
    if (reminder) tapListeners.forEach((listener) => listener(reminder));
  },
});
