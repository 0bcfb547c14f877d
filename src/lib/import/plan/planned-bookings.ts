import type { PlannedBooking } from './changes';
import type { Workspace } from './workspace';
import type { BookingStatus } from '../../booking';
import { DEFAULT_BOOKING_INPUT } from '../../booking-input';
import type { Venue, VenueStatus } from '../../venue';

/** The notes of a stub: a booking that a money file named, and that a gigs file can still complete. */
export const STUB_NOTES = 'Added with imported money. Import your gigs to fill in the rest.';

/** An import only moves a venue's status to the right. */
const VENUE_STATUS_ORDER: VenueStatus[] = ['potential', 'contacted', 'completed', 'booked'];
const VENUE_STATUS_BY_BOOKING_STATUS: Record<BookingStatus, VenueStatus> = {
  cancelled: 'contacted',
  completed: 'completed',
  booked: 'booked',
};

export function isStub(booking: PlannedBooking): boolean {
  return booking.notes === STUB_NOTES;
}

/** The id of the one payment that stands for everything that a gigs file says was received. */
export function getLumpPaymentId(booking: PlannedBooking): string {
  return `imported-${booking.id}`;
}

/** The rate is an override, so that the user's default commission never applies to an imported booking. */
export function addBooking(
  workspace: Workspace,
  venue: Venue,
  fields: Pick<PlannedBooking, 'date' | 'status'> & Partial<PlannedBooking>,
): PlannedBooking {
  const { lineup, commissionOverrideBasisPoints, ...defaults } = DEFAULT_BOOKING_INPUT;
  const status = VENUE_STATUS_BY_BOOKING_STATUS[fields.status];
  if (VENUE_STATUS_ORDER.indexOf(status) > VENUE_STATUS_ORDER.indexOf(venue.status))
    workspace.venueLog.editRecord(venue, { status });

  return workspace.bookingLog.addRecord({
    ...defaults,
    id: workspace.createId(),
    venueId: venue.id,
    timeZone: venue.timeZone ?? workspace.timeZone,
    seriesId: null,
    commissionBasisPoints: 0,
    hasCommissionOverride: true,
    payments: [],
    cuts: [],
    cutPayments: [],
    ...fields,
  });
}
