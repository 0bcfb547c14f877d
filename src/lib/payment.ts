import type { CalendarDate } from './calendar-date';

export const PAYMENT_METHODS = ['cash', 'check', 'transfer', 'app', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  check: 'Check',
  transfer: 'Bank or Zelle',
  app: 'Payment app',
  card: 'Card',
};

export interface Payment {
  id: string;
  date: CalendarDate;
  /** Negative for a refund. */
  amountCents: number;
  method: PaymentMethod;
}

/** Money received towards a booking's pay. */
export interface BookingPayment extends Payment {
  bookingId: string;
}

/** Money paid to a bandmate towards a cut. */
export interface CutPayment extends Payment {
  cutId: string;
}

/** When and how a payment was made. */
export type PaymentDetails = Pick<Payment, 'date' | 'method'>;
