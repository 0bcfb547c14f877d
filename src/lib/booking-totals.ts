import type { BookingDetail, BookingStatus } from './booking';
import { sumAmountCents, sumBy } from './collections';
import type { CutDetail } from './cuts';
import { calculateEntryTotals, type EntryTotals } from './entry-totals';
import type { MileageRate } from './mileage';
import { calculateShareCents } from './money';

export interface BookingTotals extends EntryTotals {
  payCents: number;
  cutsCents: number;
  takeCents: number;
  commissionCents: number;
  profitCents: number;
  receivedCents: number;
  /** Negative when the venue overpaid. */
  balanceCents: number;
  owedToBandCents: number;
}

type BookingWithPayments = Pick<BookingDetail, 'status' | 'payCents' | 'commissionBasisPoints' | 'payments'>;

/** The agreed fee, or what was received when the booking is cancelled. */
function getEarnedPayCents(booking: BookingWithPayments): number {
  return booking.status === 'cancelled' ? sumAmountCents(booking.payments) : booking.payCents;
}

/** The cut's amount, or what was paid when the booking is cancelled. */
export function getEarnedCutCents(cut: CutDetail, status: BookingStatus): number {
  return status === 'cancelled' ? sumAmountCents(cut.payments) : cut.amountCents;
}

/** Negative when the bandmate was overpaid. */
export function calculateCutBalanceCents(cut: CutDetail, status: BookingStatus): number {
  return getEarnedCutCents(cut, status) - sumAmountCents(cut.payments);
}

export function calculateBalanceCents(booking: BookingWithPayments): number {
  return getEarnedPayCents(booking) - sumAmountCents(booking.payments);
}

export function calculateCommissionCents(booking: BookingWithPayments): number {
  return calculateShareCents(getEarnedPayCents(booking), booking.commissionBasisPoints);
}

export function calculateTakeCents(parts: {
  payCents: number;
  tipsCents: number;
  cutsCents: number;
}): number {
  return parts.payCents + parts.tipsCents - parts.cutsCents;
}

export function calculateBookingTotals(booking: BookingDetail, mileageRates: MileageRate[]): BookingTotals {
  const entryTotals = calculateEntryTotals(booking.entries, mileageRates);
  const payCents = getEarnedPayCents(booking);
  const cutsCents = sumBy(booking.cuts, (cut) => getEarnedCutCents(cut, booking.status));
  const takeCents = calculateTakeCents({ payCents, tipsCents: entryTotals.tipsCents, cutsCents });
  const commissionCents = calculateCommissionCents(booking);
  return {
    ...entryTotals,
    payCents,
    cutsCents,
    takeCents,
    commissionCents,
    profitCents: takeCents - commissionCents - entryTotals.expensesCents - entryTotals.mileageCents,
    receivedCents: sumAmountCents(booking.payments),
    balanceCents: calculateBalanceCents(booking),
    owedToBandCents: sumBy(booking.cuts, (cut) => Math.max(0, calculateCutBalanceCents(cut, booking.status))),
  };
}
