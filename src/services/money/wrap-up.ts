import { matchAll, matchStartingAfter, matchVenue } from '@/db/booking-conditions';
import { selectBookingDetail } from '@/db/booking-details';
import { hasBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import { upsertMoneyEntries } from '@/db/money-entries';
import { selectLastVenuePaymentMethod } from '@/db/payments';
import { updateVenue } from '@/db/venues';
import { calculateBalanceCents } from '@/lib/booking-totals';
import { buildWrapUpEntries, type WrapUpFormValues, type WrapUpInput } from '@/lib/books/wrap-up';
import { getEarlierDate, shiftDate } from '@/lib/calendar-date';
import { formatDistanceInput } from '@/lib/distance';
import { requireRecord, UserError } from '@/lib/errors';
import { convertToMiles } from '@/lib/locale';
import { getEntryFeature } from '@/lib/money-entry';

import { hasCapacity, hasFeature } from '../access';
import { applyBookingStatus } from '../bookings/booking-status';
import { type BookingView, loadBookingView } from '../bookings/booking-view';
import { getToday, type ServiceContext } from '../context';
import { writeBookingPayment } from './booking-payments';
import { loadSuggestedTrip } from './entry-draft';
import { writeCutSettlements } from './mark-paid';

const DEFAULT_FOLLOW_UP_DAYS = 7;

/** A private client, a later gig at the venue or an existing reminder makes a follow-up pointless. */
async function isFollowUpUseful(db: Db, booking: BookingView): Promise<boolean> {
  if (booking.clientName !== '' || booking.venue.outreachReminderDate !== null) return false;
  return !(await hasBookings(
    db,
    matchAll(matchVenue(booking.venueId), matchStartingAfter(booking.startsAtMs)),
  ));
}

/** The form's initial values. For a gig that is already completed they record nothing. */
export function getWrapUpDraft(context: ServiceContext, bookingId: string): Promise<WrapUpFormValues | null> {
  return context.database.runQuery(async (db) => {
    const booking = await loadBookingView(context, db, bookingId);
    if (!booking) return null;
    const emptyValues: WrapUpFormValues = {
      receivedPart: 'none',
      partCents: '',
      method: await selectLastVenuePaymentMethod(db, booking.venueId),
      paymentDate: getToday(context),
      tipsCents: '',
      distance: '',
      paidCutIds: [],
      cutMethod: 'cash',
      reminderDays: '',
    };
    if (booking.status !== 'booked') return emptyValues;

    const { distanceMiles } = await loadSuggestedTrip(db, booking.venueId);
    return {
      ...emptyValues,
      // An invoiced gig is rarely paid on the night.
      receivedPart: booking.invoiceDueDate ? 'none' : 'full',
      paymentDate: getEarlierDate(booking.date, getToday(context)),
      distance: formatDistanceInput(distanceMiles, context.settingsStore.getState().distanceUnit),
      reminderDays: (await isFollowUpUseful(db, booking)) ? String(DEFAULT_FOLLOW_UP_DAYS) : '',
    };
  });
}

export type WrapUpView = NonNullable<Awaited<ReturnType<typeof getWrapUpView>>>;

export function getWrapUpView(context: ServiceContext, bookingId: string) {
  return context.database.runQuery(async (db) => {
    const booking = await loadBookingView(context, db, bookingId);
    return (
      booking && {
        booking,
        canAddTips: await hasCapacity(context, db, 'moneyEntries'),
        canAddMiles: await hasCapacity(context, db, 'mileageEntries'),
      }
    );
  });
}

/** Records the night and completes the gig, in one transaction. Parts beyond the user's tier are left out. */
export function wrapUpBooking(context: ServiceContext, bookingId: string, input: WrapUpInput) {
  const { createId } = context.ports.device;
  const { paymentDate: date, method, tipsCents, reminderDays } = input;
  const distanceMiles = convertToMiles(input.distance, context.settingsStore.getState().distanceUnit);

  return context.database.runTransaction(async (db) => {
    const booking = requireRecord(await selectBookingDetail(db, bookingId), 'gig');
    if (booking.status === 'cancelled')
      throw new UserError('This gig is cancelled. Un-cancel it to wrap it up.');
    await applyBookingStatus(context, db, booking, 'completed');

    const amountCents = { full: calculateBalanceCents(booking), part: input.partCents, none: 0 }[
      input.receivedPart
    ];
    if (amountCents > 0)
      await writeBookingPayment(db, { id: createId(), bookingId, date, method, amountCents });

    for (const entry of buildWrapUpEntries(booking, { tipsCents, distanceMiles }, createId)) {
      if (await hasCapacity(context, db, getEntryFeature(entry.kind))) await upsertMoneyEntries(db, [entry]);
    }
    if (hasFeature(context, 'cutPayments'))
      await writeCutSettlements(context, db, input.paidCutIds, { date, method: input.cutMethod });
    if (reminderDays !== null && hasFeature(context, 'outreachReminders')) {
      await updateVenue(db, booking.venueId, {
        outreachReminderDate: shiftDate(getToday(context), reminderDays),
      });
    }
  });
}
