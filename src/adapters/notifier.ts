import { requireOptionalNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getReminderId, type Reminder, reminderSchema } from '@/lib/reminders/reminder';
import type { Notifier } from '@/ports/notifier';

import { createPermission } from './permission';

interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
  openSettings(): Promise<void>;
}

/** Null on iOS, whose notifications are always exact. */
const exactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');

const CHANNELS = {
  gigs: { name: 'Getting to gigs', importance: Notifications.AndroidImportance.HIGH },
  followUps: {
    name: 'Wrap-ups, follow-ups and invoices',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
};

const CHANNEL_IDS: Record<Reminder['kind'], keyof typeof CHANNELS> = {
  dayOf: 'gigs',
  arrival: 'gigs',
  leaveNow: 'gigs',
  wrapUp: 'followUps',
  outreach: 'followUps',
  invoice: 'followUps',
};

Notifications.setNotificationHandler({
  // Android displays no banner for a notification without a sound.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(channelId: keyof typeof CHANNELS) {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(channelId, CHANNELS[channelId]);
}

function parseReminder({ content }: Notifications.NotificationRequest): Reminder | undefined {
  return reminderSchema.safeParse(content.data?.reminder).data;
}

export const notifier: Notifier = {
  permission: createPermission(Notifications.getPermissionsAsync, async () => {
    // Android 13 displays its prompt only after a channel exists.
    await createChannel('gigs');
    return Notifications.requestPermissionsAsync();
  }),
  canScheduleExactAlarms: () => exactAlarms?.canScheduleExactAlarms() ?? true,
  openExactAlarmSettings: async () => exactAlarms?.openSettings(),
  async listReminders() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => parseReminder(request) ?? []);
  },
  async scheduleReminder(reminder) {
    const channelId = CHANNEL_IDS[reminder.kind];
    await createChannel(channelId);
    await Notifications.scheduleNotificationAsync({
      identifier: getReminderId(reminder),
      content: { title: reminder.title, body: reminder.body, sound: true, data: { reminder } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: reminder.firesAtMs, channelId },
    });
  },
  cancelReminder: (reminder) => Notifications.cancelScheduledNotificationAsync(getReminderId(reminder)),
  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const reminder = parseReminder(notification.request);
      if (reminder) listener(reminder);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
