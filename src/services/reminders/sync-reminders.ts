import { Mutex } from 'async-mutex';

import { selectRemindedBookings, selectRemindedVenues } from '@/db/reminders';
import { selectDriveEstimates } from '@/db/travel';
import { shiftDate } from '@/lib/calendar-date';
import { getReminderId, type Reminder } from '@/lib/reminders/reminder';
import { deriveReminderSchedule, MAX_REMINDER_COUNT } from '@/lib/reminders/schedule';

import { hasFeature } from '../access';
import { getToday, type ServiceContext } from '../context';
import { loadInvoiceReminders } from '../invoices/invoice-reminders';
import { getDocumentFormatter } from '../settings';
import { isLocationOn } from '../travel/position';

/** The wrap-up of an overnight booking in a distant time zone can be this many days after its date. */
const PAST_DAY_COUNT = 3;
/** The margin is for recent records whose reminders have all fired. */
const RECORD_LIMIT = MAX_REMINDER_COUNT + 20;

const syncMutex = new Mutex();

async function getReminderSchedule(context: ServiceContext): Promise<Reminder[]> {
  const { device } = context.ports;
  const today = getToday(context);
  const usesEstimates = await isLocationOn(context);
  const { driveEstimates, ...sources } = await context.database.runQuery(async (db) => ({
    bookings: await selectRemindedBookings(db, shiftDate(today, -PAST_DAY_COUNT), RECORD_LIMIT),
    venues: hasFeature(context, 'outreachReminders')
      ? await selectRemindedVenues(db, today, RECORD_LIMIT)
      : [],
    invoices: hasFeature(context, 'invoices') ? await loadInvoiceReminders(context, db) : [],
    driveEstimates: usesEstimates ? await selectDriveEstimates(db, device.getNowMs()) : null,
  }));
  return deriveReminderSchedule(sources, {
    nowMs: device.getNowMs(),
    deviceTimeZone: device.getTimeZone(),
    formatter: getDocumentFormatter(context),
    driveEstimates,
  });
}

function hasSameContent(first: Reminder, second: Reminder | undefined): boolean {
  return first.firesAtMs === second?.firesAtMs && first.title === second.title && first.body === second.body;
}

interface SyncOptions {
  /**
   * Android still lists an alarm that a force stop cancelled, and leaves an alarm inexact when the user
   * allows exact ones later. Scheduling it again repairs both.
   */
  reschedulesAll?: boolean;
}

/** Makes the phone's scheduled notifications match the records. */
export function syncReminders(
  context: ServiceContext,
  { reschedulesAll = false }: SyncOptions = {},
): Promise<void> {
  const { notifier } = context.ports;
  return syncMutex.runExclusive(async () => {
    const scheduled = await notifier.listReminders();
    const isAllowed = (await notifier.permission.getStatus()) === 'granted';
    const expected = await getReminderSchedule(context);
    const scheduledById = new Map(scheduled.map((reminder) => [getReminderId(reminder), reminder]));
    const expectedIds = new Set(expected.map(getReminderId));

    const obsolete = scheduled.filter((reminder) => !expectedIds.has(getReminderId(reminder)));
    for (const reminder of obsolete) await notifier.cancelReminder(reminder);
    if (!isAllowed) return;

    for (const reminder of expected) {
      if (!reschedulesAll && hasSameContent(reminder, scheduledById.get(getReminderId(reminder)))) continue;
      // iOS rejects an instant that has passed since the schedule was derived.
      await notifier.scheduleReminder(reminder).catch(console.warn);
    }
  });
}
