import type { Db } from '@/db/database';
import { deleteOutreachLogRow, selectOutreachLogs, upsertOutreachLogs } from '@/db/outreach-logs';
import { selectVenue, updateVenue } from '@/db/venues';
import { type CalendarDate, shiftDate } from '@/lib/calendar-date';
import { requireRecord } from '@/lib/errors';
import type { OutreachInput, OutreachLog } from '@/lib/outreach';

import { assertFeature } from './access';
import { getToday, type ServiceContext } from './context';

async function refreshLastOutreachDate(db: Db, venueId: string) {
  const [latestLog] = await selectOutreachLogs(db, venueId);
  await updateVenue(db, venueId, { lastOutreachDate: latestLog?.date ?? null });
}

/** `reminderDays` counts from today. Without it, a follow-up that was due is cleared and a later one stays. */
export async function logOutreach(
  context: ServiceContext,
  venueId: string,
  { reminderDays, ...fields }: OutreachInput,
) {
  if (reminderDays !== null) assertFeature(context, 'outreachReminders');
  const { device } = context.ports;
  const today = getToday(context);

  await context.database.runTransaction(async (db) => {
    const { status, outreachReminderDate } = requireRecord(await selectVenue(db, venueId), 'venue');
    const futureReminderDate =
      outreachReminderDate && outreachReminderDate > today ? outreachReminderDate : null;
    await upsertOutreachLogs(db, [
      { ...fields, id: device.createId(), venueId, createdAtMs: device.getNowMs() },
    ]);
    await refreshLastOutreachDate(db, venueId);
    await updateVenue(db, venueId, {
      status: status === 'potential' ? 'contacted' : status,
      outreachReminderDate: reminderDays === null ? futureReminderDate : shiftDate(today, reminderDays),
    });
  });
}

export async function setOutreachReminder(
  context: ServiceContext,
  venueId: string,
  date: CalendarDate | null,
) {
  if (date !== null) assertFeature(context, 'outreachReminders');
  await context.database.runTransaction((db) => updateVenue(db, venueId, { outreachReminderDate: date }));
}

export function deleteOutreachLog({ database }: ServiceContext, log: OutreachLog) {
  return database.runTransaction(async (db) => {
    await deleteOutreachLogRow(db, log.id);
    await refreshLastOutreachDate(db, log.venueId);
  });
}

export function restoreOutreachLog({ database }: ServiceContext, log: OutreachLog) {
  return database.runTransaction(async (db) => {
    await upsertOutreachLogs(db, [log]);
    await refreshLastOutreachDate(db, log.venueId);
  });
}
