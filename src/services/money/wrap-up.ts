import { matchAll, matchStartingAfter, matchVenue } from '@/db/booking-conditions';
import { hasBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import { upsertInvoices } from '@/db/invoices';
import { upsertMoneyEntries } from '@/db/money-entries';
import { selectLastVenuePaymentMethod } from '@/db/payments';
import { updateVenue } from '@/db/venues';
import { buildWrapUpEntries, type WrapUpFormValues, type WrapUpInput } from '@/lib/books/wrap-up';
import { getEarlierDate, shiftDate } from '@/lib/calendar-date';
import { formatDistanceInput } from '@/lib/distance';
import { requireRecord, UserError } from '@/lib/errors';
import { getOwedExtrasCents } from '@/lib/invoices/invoice-state';
import { convertToMiles } from '@/lib/locale';
import { getEntryFeature } from '@/lib/money-entry';

import { hasCapacity, hasFeature } from '../access';
import { applyBookingStatus } from '../bookings/booking-status';
import { type BookingView, loadBookingView } from '../bookings/booking-view';
import { getToday, type ServiceContext } from '../context';
import { writeBookingPayment } from './booking-payments';
import { loadSuggestedTrip } from './entry-draft';
import { writeCutSettlements } from './mark-paid';
import { writeInvoicePayment } from '../invoices/invoice-status';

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

    const { distanceMiles } = await loadSuggestedTrip(db, booking);
    return {
      ...emptyValues,
      // An invoiced gig is rarely paid on the night.
      receivedPart: booking.openInvoice ? 'none' : 'full',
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

interface WrapUpRequest extends WrapUpInput {
  /** True when the user already entered the invoice's extra lines as income. */
  areExtrasRecorded?: boolean;
}

/** "In full" also pays the extra lines of a sent invoice. */
async function writeReceivedMoney(
  context: ServiceContext,
  db: Db,
  booking: BookingView,
  request: WrapUpRequest,
) {
  const { openInvoice } = booking;
  const { receivedPart, paymentDate: date, method, areExtrasRecorded } = request;
  let amountCents = { full: booking.totals.balanceCents, part: request.partCents, none: 0 }[receivedPart];

  if (receivedPart === 'full' && openInvoice && getOwedExtrasCents(openInvoice) > 0) {
    const payment = { date, method, areExtrasRecorded };
    await upsertInvoices(db, [await writeInvoicePayment(context, db, openInvoice, payment)]);
    amountCents -= openInvoice.openFeeCents;
  }
  if (amountCents > 0) {
    const id = context.ports.device.createId();
    await writeBookingPayment(db, { id, bookingId: booking.id, date, method, amountCents });
  }
}

/** Records the night and completes the gig, in one transaction. Parts beyond the user's tier are left out. */
export function wrapUpBooking(context: ServiceContext, bookingId: string, input: WrapUpRequest) {
  const { createId } = context.ports.device;
  const { paymentDate: date, tipsCents, reminderDays } = input;
  const distanceMiles = convertToMiles(input.distance, context.settingsStore.getState().distanceUnit);

  return context.database.runTransaction(async (db) => {
    const booking = requireRecord(await loadBookingView(context, db, bookingId), 'gig');
    if (booking.status === 'cancelled')
      throw new UserError('This gig is cancelled. Un-cancel it to wrap it up.');
    await applyBookingStatus(context, db, booking, 'completed');
    await writeReceivedMoney(context, db, booking, input);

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
