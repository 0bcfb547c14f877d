import type { PlannedBooking } from './changes';
import { addBooking, getLumpPaymentId, isStub } from './planned-bookings';
import type { Planner } from './planner';
import { findOrAddVenue } from './venue-planner';
import { addEntries, getBookingKey, type Workspace } from './workspace';
import { BOOKING_STATUS_LABELS } from '../../booking';
import { sumAmountCents } from '../../collections';
import { joinParts, normalizeText } from '../../text';
import type { RowStatus } from '../preview';
import type { BookingRow } from '../rows/booking-row';

/** A stub whose payments exceed what its own row received: they belong to a second gig of that day. */
interface Surplus {
  stub: PlannedBooking;
  amountCents: number;
}

/** Removes and returns the booking that `row` describes, from those of its date and venue. */
function claimBooking(candidates: PlannedBooking[], { booking: { startTime, title } }: BookingRow) {
  const rules: ((other: PlannedBooking) => boolean)[] = [
    (other) => other.startTime === startTime && other.title === title,
    (other) => isStub(other) && other.title === title,
    (other) => other.startTime !== null && other.startTime === startTime,
    (other) =>
      !isStub(other) &&
      (!other.startTime || !startTime) &&
      (!other.title || !title || normalizeText(other.title) === normalizeText(title)),
  ];
  const index = rules.map((rule) => candidates.findIndex(rule)).find((ruleIndex) => ruleIndex >= 0);
  return index === undefined ? undefined : candidates.splice(index, 1)[0];
}

export function createBookingPlanner(workspace: Workspace): Planner<BookingRow> {
  const { bookingLog } = workspace;
  const bandIdsByName = new Map(workspace.existing.bands.map((band) => [normalizeText(band.name), band.id]));
  const surplusesByKey = new Map<string, Surplus>();

  function getFields({ booking, bandName, timeZone }: BookingRow) {
    const bandId = booking.type === 'solo' ? null : (bandIdsByName.get(normalizeText(bandName)) ?? null);
    return { ...booking, bandId, ...(timeZone && { timeZone }) };
  }

  /** Moves the stub's payments that fit to `booking`, and returns how much of `neededCents` is accounted for. */
  function takeSurplus(surplus: Surplus, booking: PlannedBooking, neededCents: number): number {
    const coveredCents = Math.min(surplus.amountCents, neededCents);
    const largestFirst = [...surplus.stub.payments].sort(
      (first, second) => second.amountCents - first.amountCents,
    );
    for (const payment of largestFirst.filter(({ amountCents }) => amountCents > 0)) {
      if (sumAmountCents(booking.payments) + payment.amountCents > coveredCents) continue;
      bookingLog.editRecord(surplus.stub, {
        payments: surplus.stub.payments.filter((other) => other !== payment),
      });
      bookingLog.editRecord(booking, {
        payments: [...booking.payments, { ...payment, id: workspace.createId(), bookingId: booking.id }],
      });
    }
    surplus.amountCents -= coveredCents;
    return coveredCents;
  }

  /** Adds one payment for what the row received beyond the payments that a money file already brought. */
  function reconcilePayments(booking: PlannedBooking, { received }: BookingRow, surplusKey: string) {
    const surplus = surplusesByKey.get(surplusKey);
    const knownCents = surplus
      ? takeSurplus(surplus, booking, received.amountCents)
      : sumAmountCents(booking.payments);
    const amountCents = received.amountCents - knownCents;
    if (amountCents < 0) surplusesByKey.set(surplusKey, { stub: booking, amountCents: -amountCents });
    if (amountCents <= 0) return;
    const payment = { ...received, amountCents, id: getLumpPaymentId(booking), bookingId: booking.id };
    bookingLog.editRecord(booking, { payments: [...booking.payments, payment] });
  }

  function applyRow(row: BookingRow): RowStatus {
    const key = getBookingKey({ date: row.booking.date, venueName: row.venueName });
    const candidates = workspace.bookingsByKey.get(key);
    const known = candidates && claimBooking(candidates, row);
    if (known && !isStub(known)) return 'duplicate';

    if (known) bookingLog.editRecord(known, getFields(row));
    const booking =
      known ??
      addBooking(workspace, findOrAddVenue(workspace, row.venueName, row.address).venue, getFields(row));
    reconcilePayments(booking, row, `${key}\n${booking.title}`);
    addEntries(workspace, row.entries, booking.id);
    return known ? 'updated' : 'added';
  }
  return {
    planRow: (row) => ({
      status: applyRow(row),
      title: row.booking.title || row.venueName,
      date: row.booking.date,
      startTime: row.booking.startTime ?? undefined,
      detail: joinParts([row.booking.title && row.venueName, BOOKING_STATUS_LABELS[row.booking.status]]),
      amountCents: row.booking.payCents || undefined,
    }),
  };
}
