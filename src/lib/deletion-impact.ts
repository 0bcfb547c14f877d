import type { BookingDetail } from './booking';
import { getYear } from './calendar-date';
import { formatCount, formatList, joinParts } from './text';

/** What is lost when some bookings are deleted. */
export interface DeletionImpact {
  bookingCount: number;
  paymentCount: number;
  invoiceCount: number;
  /** Entries that the user typed, which become standalone. */
  keptEntryCount: number;
  taxYears: number[];
}

export function calculateDeletionImpact(bookings: BookingDetail[], invoiceCount: number): DeletionImpact {
  const payments = bookings.flatMap((booking) => [
    ...booking.payments,
    ...booking.cuts.flatMap((cut) => cut.payments),
  ]);
  return {
    bookingCount: bookings.length,
    paymentCount: payments.length,
    invoiceCount,
    keptEntryCount: bookings.flatMap((booking) => booking.entries).filter((entry) => !entry.isAutomatic)
      .length,
    taxYears: [...new Set(payments.map((payment) => getYear(payment.date)))].sort(),
  };
}

export function describeDeletionImpact(impact: DeletionImpact): string {
  const lostRecords = [formatCount(impact.bookingCount, 'gig')];
  if (impact.paymentCount > 0) lostRecords.push(formatCount(impact.paymentCount, 'payment'));
  if (impact.invoiceCount > 0) lostRecords.push(formatCount(impact.invoiceCount, 'invoice'));
  return joinParts(
    [
      `This removes ${formatList(lostRecords)} for good.`,
      impact.taxYears.length > 0 &&
        `Your tax totals for ${formatList(impact.taxYears.map(String))} will change.`,
      impact.keptEntryCount > 0 && 'Tips, expenses and miles you logged stay in Money.',
    ],
    ' ',
  );
}
