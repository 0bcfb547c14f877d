import { matchLaterInSeries } from '@/db/booking-conditions';
import { selectBookingDetail } from '@/db/booking-details';
import { hasBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import { matchBookingInvoices } from '@/db/invoices';
import { selectVenue } from '@/db/venues';
import { type BookingTotals, calculateBookingTotals } from '@/lib/booking-totals';
import { requireRecord } from '@/lib/errors';
import { type BillableBooking, buildBillableBooking } from '@/lib/invoices/invoice-state';
import type { Venue } from '@/lib/venue';

import type { ServiceContext } from '../context';
import { loadInvoiceViews } from '../invoices/invoice-views';
import { getMileageRates } from '../settings';

/** Everything that the gig sheet displays about one booking. */
export interface BookingView extends BillableBooking {
  venue: Venue;
  totals: BookingTotals;
  hasLaterInSeries: boolean;
}

export async function loadBookingView(
  context: ServiceContext,
  db: Db,
  id: string,
): Promise<BookingView | null> {
  const booking = await selectBookingDetail(db, id);
  if (!booking) return null;
  return {
    ...buildBillableBooking(booking, await loadInvoiceViews(context, db, matchBookingInvoices(id))),
    venue: requireRecord(await selectVenue(db, booking.venueId), 'venue'),
    totals: calculateBookingTotals(booking, getMileageRates(context)),
    hasLaterInSeries: await hasBookings(db, matchLaterInSeries(booking)),
  };
}

export function getBookingView(context: ServiceContext, id: string) {
  return context.database.runQuery((db) => loadBookingView(context, db, id));
}
