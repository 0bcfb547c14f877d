import type { PlannedBooking } from './changes';
import { addBooking, getLumpPaymentId, isStub, STUB_NOTES } from './planned-bookings';
import { findOrAddVenue } from './venue-planner';
import { createDuplicateClaimer, getBookingKey, type Workspace } from './workspace';
import { sumAmountCents } from '../../collections';
import { divideRoundingHalfUp, FULL_SHARE_BASIS_POINTS } from '../../money';
import type { Payment } from '../../payment';
import { normalizeText } from '../../text';
import type { RowStatus } from '../preview';
import type { BookingReference, PaymentRow } from '../rows/money-row';

type PaymentFields = Omit<Payment, 'id'>;
type Bookings = [PlannedBooking, ...PlannedBooking[]];

/** Returns the bookings that `reference` can mean. Where there is none, it adds a stub. */
export function findOrAddBookings(workspace: Workspace, reference: BookingReference): Bookings {
  const { date, title, venueName } = reference;
  const key = getBookingKey(reference);
  const sameDay = workspace.bookingsByKey.get(key) ?? [];
  const sameTitle = sameDay.filter((booking) => booking.title === title);
  const [first, ...others] = sameTitle.length > 0 ? sameTitle : sameDay.filter((booking) => !isStub(booking));
  if (first) return [first, ...others];

  const status = date < workspace.today ? 'completed' : 'booked';
  const stub = addBooking(workspace, findOrAddVenue(workspace, venueName, '').venue, {
    date,
    title,
    status,
    notes: STUB_NOTES,
  });
  workspace.bookingsByKey.set(key, [...sameDay, stub]);
  return [stub];
}

function getLumpCents(booking: PlannedBooking): number {
  return booking.payments.find((payment) => payment.id === getLumpPaymentId(booking))?.amountCents ?? 0;
}

/** The payment is taken out of the booking's lump payment, which already stood for it. */
function addBookingPayment(workspace: Workspace, bookings: Bookings, payment: PaymentFields) {
  const booking =
    bookings.find((other) => getLumpCents(other) === payment.amountCents) ??
    bookings.find((other) => getLumpCents(other) > Math.max(0, payment.amountCents)) ??
    bookings.find((other) => getLumpCents(other) > 0) ??
    bookings[0];
  const otherPayments = booking.payments.flatMap((other) => {
    if (other.id !== getLumpPaymentId(booking)) return other;
    const amountCents = other.amountCents - payment.amountCents;
    return amountCents > 0 ? { ...other, amountCents } : [];
  });
  const payments = [...otherPayments, { ...payment, id: workspace.createId(), bookingId: booking.id }];
  const payCents = isStub(booking) ? Math.max(0, sumAmountCents(payments)) : booking.payCents;
  workspace.bookingLog.editRecord(booking, { payments, payCents });
}

/** A bandmate who has no cut on the booking gets a manual one, which follows the imported payments. */
function addCutPayment(
  workspace: Workspace,
  booking: PlannedBooking,
  personId: string,
  payment: PaymentFields,
) {
  const importedCutId = `imported-${booking.id}-${personId}`;
  const cut = booking.cuts.find((other) => other.personId === personId) ?? {
    id: importedCutId,
    bookingId: booking.id,
    personId,
    shareBasisPoints: 0,
    amountCents: 0,
    isManual: true,
    sortIndex: booking.cuts.length,
  };
  const cutPayments = [...booking.cutPayments, { ...payment, id: workspace.createId(), cutId: cut.id }];
  workspace.bookingLog.editRecord(booking, { cutPayments });
  if (cut.id !== importedCutId) return;

  const amountCents = Math.max(0, sumAmountCents(cutPayments.filter((other) => other.cutId === cut.id)));
  const cuts = [...booking.cuts.filter((other) => other !== cut), { ...cut, amountCents }];
  workspace.bookingLog.editRecord(booking, { cuts, type: booking.type === 'solo' ? 'band' : booking.type });
}

function getPaymentKey(
  bookingKey: string,
  personName: string,
  { date, amountCents, method }: PaymentFields,
): string {
  return [bookingKey, personName && normalizeText(personName), date, amountCents, method].join('\n');
}

function listStoredPaymentKeys({ existing }: Workspace): string[] {
  return existing.bookings.flatMap((booking) => {
    const key = getBookingKey(booking);
    return [
      ...booking.payments.map((payment) => getPaymentKey(key, '', payment)),
      ...booking.cuts.flatMap((cut) =>
        cut.payments.map((payment) => getPaymentKey(key, cut.personName, payment)),
      ),
    ];
  });
}

/** Plans the rows that belong on a booking: its pay, the commission on it, and payments to its lineup. */
export function createPaymentPlanner(workspace: Workspace) {
  const claimDuplicate = createDuplicateClaimer(listStoredPaymentKeys(workspace));
  const storedBookingIds = new Set(workspace.existing.bookings.map((booking) => booking.id));
  const personIdsByName = new Map(workspace.existing.people.map(({ id, name }) => [normalizeText(name), id]));
  const commissionCentsByStub = new Map<PlannedBooking, number>();

  function findOrAddPerson(name: string): string {
    const knownId = personIdsByName.get(normalizeText(name));
    if (knownId) return knownId;
    const id = workspace.createId();
    workspace.people.push({ id, name, phone: '', email: '', isArchived: false });
    personIdsByName.set(normalizeText(name), id);
    return id;
  }

  function applyPaymentRow({ type, booking: reference, name, payment }: PaymentRow): RowStatus {
    const bookings = findOrAddBookings(workspace, reference);
    const [booking] = bookings;
    if (type === 'commission') {
      // A stored booking derives its commission from its own rate.
      if (storedBookingIds.has(booking.id)) return 'duplicate';
      commissionCentsByStub.set(booking, (commissionCentsByStub.get(booking) ?? 0) + payment.amountCents);
      return 'added';
    }
    if (claimDuplicate(getPaymentKey(getBookingKey(reference), type === 'cutPayment' ? name : '', payment)))
      return 'duplicate';
    if (type === 'gigPay') addBookingPayment(workspace, bookings, payment);
    else
      addCutPayment(
        workspace,
        bookings.find((other) => other.type !== 'solo') ?? booking,
        findOrAddPerson(name),
        payment,
      );
    return 'added';
  }

  /** Gives each new stub the rate that yields its commission rows. */
  function applyCommissionRates() {
    for (const [stub, commissionCents] of commissionCentsByStub) {
      if (commissionCents <= 0 || commissionCents > stub.payCents) continue;
      const commissionBasisPoints = divideRoundingHalfUp(
        commissionCents * FULL_SHARE_BASIS_POINTS,
        stub.payCents,
      );
      workspace.bookingLog.editRecord(stub, { commissionBasisPoints });
    }
  }
  return { applyPaymentRow, applyCommissionRates };
}
