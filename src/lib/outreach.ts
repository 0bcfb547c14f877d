import { z } from 'zod';

import type { CalendarDate } from './calendar-date';
import { createParsedField, dateField, notesField } from './fields';

export const OUTREACH_METHODS = ['email', 'call', 'text', 'visit'] as const;
export type OutreachMethod = (typeof OUTREACH_METHODS)[number];

export interface OutreachLog {
  id: string;
  venueId: string;
  date: CalendarDate;
  method: OutreachMethod;
  note: string;
  createdAtMs: number;
}

/** Values for `reminderDaysField`. */
export const FOLLOW_UP_PRESETS = [
  { value: '', label: 'None' },
  { value: '3', label: '3 days' },
  { value: '7', label: '1 week' },
  { value: '14', label: '2 weeks' },
  { value: '30', label: '1 month' },
];

const MAX_REMINDER_DAYS = 365;

function parseReminderDays(text: string): number | null {
  const dayCount = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return dayCount >= 1 && dayCount <= MAX_REMINDER_DAYS ? dayCount : null;
}

/** Empty text means no reminder. */
export const reminderDaysField = createParsedField(
  parseReminderDays,
  () => `Enter a number of days from 1 to ${MAX_REMINDER_DAYS}.`,
);

export const outreachFormSchema = z.object({
  date: dateField,
  method: z.enum(OUTREACH_METHODS),
  note: notesField,
  reminderDays: reminderDaysField,
});

export type OutreachInput = z.output<typeof outreachFormSchema>;
