import { z } from 'zod';

import { BOOKING_REMINDER_KINDS } from '../booking';
import { getInstantMs } from '../booking-times';
import type { CalendarDate, WallTime } from '../calendar-date';

/** The phone stores a reminder with its notification, and returns it to a possibly later release. */
export const reminderSchema = z.object({
  kind: z.enum([...BOOKING_REMINDER_KINDS, 'outreach', 'invoice']),
  /** The booking, venue or invoice that a tap opens. */
  recordId: z.string(),
  firesAtMs: z.number(),
  title: z.string(),
  body: z.string(),
});

export type Reminder = z.output<typeof reminderSchema>;

/** When reminders that belong to a day, and to no time in it, fire. */
export const MORNING_TIME = '09:00';

export function getReminderId({ kind, recordId }: Reminder): string {
  return `${kind}:${recordId}`;
}

const instantCache = new Map<string, number>();

/** The schedule is derived after every write, and a time zone conversion is slow on Hermes. */
export function getCachedInstantMs(date: CalendarDate, time: WallTime, timeZone: string): number {
  const key = `${date} ${time} ${timeZone}`;
  const instantMs = instantCache.get(key) ?? getInstantMs(date, time, timeZone);
  instantCache.set(key, instantMs);
  return instantMs;
}
