import type { BookingSummary } from '../booking';
import type { CalendarDate } from '../calendar-date';
import type { InvoiceSender } from './invoice-sender';

/** The user's last action. Screens display the `InvoiceState`, which also follows the gig's payments. */
export type InvoiceStatus = 'draft' | 'sent' | 'paid' | 'void';

export interface InvoiceLine {
  description: string;
  amountCents: number;
}

export interface InvoiceFigures {
  /** The booking's pay, or the deposit that the invoice asks for. */
  feeCents: number;
  /** What had been received towards the invoice. */
  creditedCents: number;
}

/** What a draft reads from its booking and the settings, and a sent invoice keeps. */
export interface InvoiceSnapshot extends InvoiceFigures {
  sender: InvoiceSender;
  bookingDate: CalendarDate;
  venueName: string;
}

export interface Invoice {
  id: string;
  bookingId: string;
  number: string;
  issueDate: CalendarDate;
  dueDate: CalendarDate;
  status: InvoiceStatus;
  /** The day on which the user is reminded to send a draft. */
  reminderDate: CalendarDate | null;
  billToName: string;
  billToAddress: string;
  /** The text of the line for the fee. */
  description: string;
  /** Set when the invoice asks for a deposit and not for the whole pay. */
  depositCents: number | null;
  extraLines: InvoiceLine[];
  note: string;
  /** The part of the booking's payments that paid the extra lines of earlier invoices. */
  uncreditedCents: number;
  /** Null for a draft. */
  snapshot: InvoiceSnapshot | null;
  /** The booking payment that "Mark paid" recorded. */
  paymentId: string | null;
  /** The income entry that "Mark paid" recorded for the extra lines. */
  entryId: string | null;
}

/** An invoice with every figure that its state derives from. */
export interface InvoiceDetail extends Invoice {
  booking: Pick<BookingSummary, 'date' | 'title' | 'venueName' | 'status' | 'payCents'>;
  /** The sum of the booking's payments. */
  receivedCents: number;
  /** The same sum without refunds. */
  grossReceivedCents: number;
  /** The amount of the entry `entryId`, or 0 without one. */
  entryCents: number;
}
