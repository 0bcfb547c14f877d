import type { BookingDetail } from '../booking';
import { calculateBalanceCents } from '../booking-totals';
import type { CalendarDate } from '../calendar-date';
import { sumAmountCents, sumBy } from '../collections';
import type { InvoiceDetail, InvoiceFigures } from './invoice';

export const INVOICE_STATE_LABELS = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
  writtenOff: 'Written off',
  cancelled: 'Gig cancelled',
  void: 'Void',
};

export type InvoiceState = keyof typeof INVOICE_STATE_LABELS;

export interface InvoiceView extends InvoiceDetail, InvoiceFigures {
  state: InvoiceState;
  /** The fee and the extra lines. */
  totalCents: number;
  /** What the client still owes on this invoice. */
  openCents: number;
  /** The part of `openCents` that is gig pay. The rest is for the extra lines. */
  openFeeCents: number;
}

/** A draft follows its booking. A sent invoice keeps its figures. */
function getFigures(invoice: InvoiceDetail): InvoiceFigures {
  if (invoice.snapshot) return invoice.snapshot;
  const feeCents = Math.min(invoice.depositCents ?? Infinity, invoice.booking.payCents);
  const availableCents = Math.max(0, invoice.receivedCents - invoice.uncreditedCents);
  return { feeCents, creditedCents: Math.min(availableCents, feeCents + sumAmountCents(invoice.extraLines)) };
}

/** The mark lapses when a payment that covered the fee is deleted or lowered. It outlasts a refund. */
export function isMarkedPaid(invoice: InvoiceDetail): boolean {
  const owedFeeCents = Math.min(getFigures(invoice).feeCents, invoice.booking.payCents);
  return invoice.status === 'paid' && invoice.grossReceivedCents - invoice.uncreditedCents >= owedFeeCents;
}

/** `unpaidCents` is what the payments leave of the invoice, before a cancellation or write-off. */
function getState(invoice: InvoiceDetail, unpaidCents: number, today: CalendarDate): InvoiceState {
  const { booking, snapshot, receivedCents } = invoice;
  if (invoice.status === 'void') return 'void';
  if (isMarkedPaid(invoice)) return 'paid';
  if (snapshot && receivedCents >= booking.payCents && receivedCents < snapshot.feeCents) return 'writtenOff';
  if (snapshot && unpaidCents === 0) return 'paid';
  if (booking.status === 'cancelled') return 'cancelled';
  if (invoice.status === 'draft') return 'draft';
  return invoice.dueDate < today ? 'overdue' : 'sent';
}

/** Sent, and money is still owed. */
export function isAwaitingPayment({ state }: Pick<InvoiceView, 'state'>): boolean {
  return state === 'sent' || state === 'overdue';
}

/** A booking gets no new invoice while it has an open one, so that no money is billed twice. */
export function isInvoiceOpen(invoice: Pick<InvoiceView, 'state'>): boolean {
  return invoice.state === 'draft' || isAwaitingPayment(invoice);
}

/**
 * Every payment on the booking counts, wherever it was recorded: first towards the fee, then towards
 * the extra lines. What is open never exceeds the amount that was sent, and falls with the pay.
 */
export function buildInvoiceView(invoice: InvoiceDetail, today: CalendarDate): InvoiceView {
  const { feeCents, creditedCents } = getFigures(invoice);
  const extrasCents = sumAmountCents(invoice.extraLines);
  const paidCents = Math.max(creditedCents, invoice.receivedCents - invoice.uncreditedCents);
  const feeBalanceCents = Math.min(feeCents, invoice.booking.payCents) - paidCents;
  const unpaidCents = Math.max(0, feeBalanceCents + Math.max(0, extrasCents - invoice.entryCents));
  const state = getState(invoice, unpaidCents, today);
  const isOpen = isInvoiceOpen({ state });
  return {
    ...invoice,
    state,
    feeCents,
    creditedCents,
    totalCents: feeCents + extrasCents,
    openCents: isOpen ? unpaidCents : 0,
    openFeeCents: isOpen ? Math.max(0, feeBalanceCents) : 0,
  };
}

/** The part of a sent invoice's extra lines that is still owed. */
export function getOwedExtrasCents(invoice: InvoiceView | undefined): number {
  return invoice && isAwaitingPayment(invoice) ? invoice.openCents - invoice.openFeeCents : 0;
}

/** The payments above a booking's pay that went to the extra lines of its paid `invoices`. */
export function calculateUncreditedCents(balanceCents: number, invoices: InvoiceView[]): number {
  const extrasCents = sumBy(
    invoices.filter((invoice) => invoice.state === 'paid'),
    (invoice) => sumAmountCents(invoice.extraLines) - invoice.entryCents,
  );
  return Math.max(0, Math.min(extrasCents, -balanceCents));
}

function calculateOwedCents(balanceCents: number, invoices: InvoiceView[]): number {
  const owedExtrasCents = sumBy(invoices, getOwedExtrasCents);
  return owedExtrasCents > 0
    ? Math.max(0, balanceCents) + owedExtrasCents
    : balanceCents + calculateUncreditedCents(balanceCents, invoices);
}

export interface BillableBooking extends BookingDetail {
  /** The balance of the pay, with the extra lines that were invoiced. Negative when the client overpaid. */
  owedCents: number;
  /** The draft, or the sent invoice on which money is owed. */
  openInvoice: InvoiceView | undefined;
}

/** Invoices of other bookings in `invoices` are ignored. */
export function buildBillableBooking(booking: BookingDetail, invoices: InvoiceView[]): BillableBooking {
  const ownInvoices = invoices.filter((invoice) => invoice.bookingId === booking.id);
  return {
    ...booking,
    owedCents: calculateOwedCents(calculateBalanceCents(booking), ownInvoices),
    openInvoice: ownInvoices.find(isInvoiceOpen),
  };
}
