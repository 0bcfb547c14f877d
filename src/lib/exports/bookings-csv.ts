import { BOOKING_STATUS_LABELS, BOOKING_TYPE_LABELS, type BookingDetail } from '../booking';
import { type BookingTotals, calculateBookingTotals } from '../booking-totals';
import { formatDistanceInput } from '../distance';
import type { MileageRate } from '../mileage';
import { formatPercentInput } from '../money';
import { buildCsv, type CsvColumns, formatCsvAmount } from './csv';

const COLUMNS: CsvColumns<{ booking: BookingDetail; totals: BookingTotals }> = {
  Date: ({ booking }) => booking.date,
  Venue: ({ booking }) => booking.venueName,
  Title: ({ booking }) => booking.title,
  Client: ({ booking }) => booking.clientName,
  Status: ({ booking }) => BOOKING_STATUS_LABELS[booking.status],
  Arrival: ({ booking }) => booking.arrivalTime,
  Start: ({ booking }) => booking.startTime,
  End: ({ booking }) => booking.endTime,
  'Time zone': ({ booking }) => booking.timeZone,
  Lineup: ({ booking }) => BOOKING_TYPE_LABELS[booking.type],
  Band: ({ booking }) => booking.bandName,
  Pay: ({ totals }) => formatCsvAmount(totals.payCents),
  Received: ({ totals }) => formatCsvAmount(totals.receivedCents),
  Balance: ({ totals }) => formatCsvAmount(totals.balanceCents),
  Tips: ({ totals }) => formatCsvAmount(totals.tipsCents),
  'Bandmate cuts': ({ totals }) => formatCsvAmount(totals.cutsCents),
  'Your take': ({ totals }) => formatCsvAmount(totals.takeCents),
  'Commission %': ({ booking }) => formatPercentInput(booking.commissionBasisPoints),
  Commission: ({ totals }) => formatCsvAmount(totals.commissionCents),
  Expenses: ({ totals }) => formatCsvAmount(totals.expensesCents),
  Miles: ({ totals }) => formatDistanceInput(totals.distanceMiles, 'miles'),
  'Mileage deduction': ({ totals }) => formatCsvAmount(totals.mileageCents),
  Profit: ({ totals }) => formatCsvAmount(totals.profitCents),
  'Other income': ({ totals }) => formatCsvAmount(totals.otherIncomeCents),
  Notes: ({ booking }) => booking.notes,
};

/** One row per booking, with the figures of its gig sheet. A cancelled booking's pay is what was received. */
export function buildBookingsCsv(bookings: BookingDetail[], mileageRates: MileageRate[]): string {
  const rows = bookings.map((booking) => ({
    booking,
    totals: calculateBookingTotals(booking, mileageRates),
  }));
  return buildCsv(COLUMNS, rows);
}
