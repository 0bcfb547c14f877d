import { selectBookingDetail } from '@/db/booking-details';
import { selectLastVenuePaymentMethod } from '@/db/payments';
import { getBookingName } from '@/lib/booking';
import { calculateBalanceCents, calculateCutBalanceCents } from '@/lib/booking-totals';
import type { PaymentTerms } from '@/lib/books/payment-form';
import { FULL_SHARE_BASIS_POINTS } from '@/lib/money';
import type { BookingPayment, CutPayment, Payment } from '@/lib/payment';

import { getToday, type ServiceContext } from '../context';
import { loadCuts } from './cut-payments';

/** What the payment form opens with: a stored payment, or a new one for the open balance. */
export interface PaymentDraft<Record extends Payment> extends PaymentTerms {
  payment: Record;
  isNew: boolean;
  /** Who pays or is paid. */
  partyName: string;
}

function buildNewPayment(context: ServiceContext, amountCents: number) {
  return { id: context.ports.device.createId(), date: getToday(context), amountCents };
}

/** Returns null when the booking, or the payment `id`, is gone. */
export function getBookingPaymentDraft(
  context: ServiceContext,
  bookingId: string,
  id?: string,
): Promise<PaymentDraft<BookingPayment> | null> {
  return context.database.runQuery(async (db) => {
    const booking = await selectBookingDetail(db, bookingId);
    if (!booking) return null;
    const balanceCents = calculateBalanceCents(booking);
    const payment = id
      ? booking.payments.find((stored) => stored.id === id)
      : {
          ...buildNewPayment(context, Math.max(0, balanceCents)),
          bookingId,
          method: await selectLastVenuePaymentMethod(db, booking.venueId),
        };
    if (!payment) return null;
    // At 100% nothing is left after commission, so there is no net amount to convert.
    const commissionBasisPoints =
      booking.commissionBasisPoints < FULL_SHARE_BASIS_POINTS ? booking.commissionBasisPoints : 0;
    return { payment, isNew: !id, partyName: getBookingName(booking), balanceCents, commissionBasisPoints };
  });
}

/** A new payment on an overpaid cut starts as a refund. Returns null when the cut, or the payment `id`, is gone. */
export async function getCutPaymentDraft(
  context: ServiceContext,
  cutId: string,
  id?: string,
): Promise<PaymentDraft<CutPayment> | null> {
  const [cut] = await context.database.runQuery((db) => loadCuts(db, [cutId]));
  if (!cut) return null;
  const balanceCents = calculateCutBalanceCents(cut, cut.booking.status);
  const payment = id
    ? cut.payments.find((stored) => stored.id === id)
    : { ...buildNewPayment(context, balanceCents), cutId, method: 'cash' as const };
  return payment
    ? { payment, isNew: !id, partyName: cut.personName, balanceCents, commissionBasisPoints: 0 }
    : null;
}
