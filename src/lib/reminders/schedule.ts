import type { CalendarDate } from '../calendar-date';
import { formatDate } from '../date-format';
import type { Venue } from '../venue';
import { type BookingReminderOptions, listBookingReminders, type RemindedBooking } from './booking-reminders';
import { getCachedInstantMs, MORNING_TIME, type Reminder } from './reminder';

/** iOS keeps 64 scheduled notifications and drops the rest. */
export const MAX_REMINDER_COUNT = 60;

export type RemindedVenue = Pick<Venue, 'id' | 'name' | 'outreachReminderDate'>;

interface RemindedInvoice {
  kind: 'unsentInvoice' | 'overdueInvoice';
  date: CalendarDate;
  invoice: { id: string; number: string; billToName: string; dueDate: CalendarDate };
}

interface ReminderSources {
  bookings: RemindedBooking[];
  venues: RemindedVenue[];
  invoices: RemindedInvoice[];
}

interface ScheduleOptions extends BookingReminderOptions {
  deviceTimeZone: string;
}

function listOutreachReminders(venue: RemindedVenue, timeZone: string): Reminder[] {
  if (venue.outreachReminderDate === null) return [];
  return [
    {
      kind: 'outreach',
      recordId: venue.id,
      firesAtMs: getCachedInstantMs(venue.outreachReminderDate, MORNING_TIME, timeZone),
      title: `Follow up with ${venue.name}`,
      body: 'You planned to get in touch today.',
    },
  ];
}

function buildInvoiceReminder({ kind, date, invoice }: RemindedInvoice, timeZone: string): Reminder {
  const content =
    kind === 'unsentInvoice'
      ? { title: `Send invoice ${invoice.number}`, body: `It’s ready for ${invoice.billToName}.` }
      : {
          title: `Invoice ${invoice.number} is overdue`,
          body: `${invoice.billToName} was due to pay by ${formatDate(invoice.dueDate, 'monthDay')}.`,
        };
  return {
    kind: 'invoice',
    recordId: invoice.id,
    firesAtMs: getCachedInstantMs(date, MORNING_TIME, timeZone),
    ...content,
  };
}

/** The next `MAX_REMINDER_COUNT` reminders of `sources`, earliest first. */
export function deriveReminderSchedule(sources: ReminderSources, options: ScheduleOptions): Reminder[] {
  return [
    ...sources.bookings.flatMap((booking) => listBookingReminders(booking, options)),
    ...sources.venues.flatMap((venue) => listOutreachReminders(venue, options.deviceTimeZone)),
    ...sources.invoices.map((invoice) => buildInvoiceReminder(invoice, options.deviceTimeZone)),
  ]
    .filter((reminder) => reminder.firesAtMs > options.nowMs)
    .sort((first, second) => first.firesAtMs - second.firesAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
