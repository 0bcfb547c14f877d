import { createPaymentPlanner, findOrAddBookings } from './payment-planner';
import type { Planner } from './planner';
import { addEntries, getBookingKey, type Workspace } from './workspace';
import { calculateBalanceCents } from '../../booking-totals';
import { EXPENSE_CATEGORY_LABELS, MONEY_ENTRY_KIND_LABELS } from '../../money-entry';
import type { BookingPayment } from '../../payment';
import { LEDGER_TYPE_LABELS } from '../../taxes/ledger';
import { joinParts } from '../../text';
import type { RowOutcome } from '../preview';
import type { EntryFields, EntryRow, MoneyRow, PaymentRow } from '../rows/money-row';

type RowDescription = Omit<RowOutcome, 'status'>;

function getEntryLabel({ kind, category }: EntryFields): string {
  return category && category !== 'other' ? EXPENSE_CATEGORY_LABELS[category] : MONEY_ENTRY_KIND_LABELS[kind];
}

function describeEntryRow({ entries: [entry, ...otherEntries], venueName }: EntryRow): RowDescription {
  const name = entry.vendor || entry.destination || venueName;
  return {
    title: name || getEntryLabel(entry),
    date: entry.date,
    detail: joinParts([
      name && getEntryLabel(entry),
      ...otherEntries.map((other) => `plus ${getEntryLabel(other).toLowerCase()}`),
    ]),
    amountCents: entry.amountCents && (entry.kind === 'expense' ? -entry.amountCents : entry.amountCents),
    distanceMiles: entry.distanceMiles,
  };
}

function describePaymentRow({ type, name, booking, payment }: PaymentRow): RowDescription {
  return {
    title: name || booking.venueName,
    date: payment.date,
    detail: LEDGER_TYPE_LABELS[type],
    amountCents: type === 'gigPay' ? payment.amountCents : -payment.amountCents,
  };
}

/**
 * A row without a gig date is linked to a gig of its own day at the venue that it names. Income of
 * exactly that gig's pay is the pay itself, and would count twice as an entry.
 */
function planUnlinkedRow(workspace: Workspace, row: EntryRow): RowOutcome {
  const [{ kind, date, amountCents, vendor = '' }, ...otherEntries] = row.entries;
  const bookings =
    workspace.bookingsByKey.get(getBookingKey({ date, venueName: row.venueName || vendor })) ?? [];
  const paidBooking = bookings.find(
    (booking) => kind === 'income' && booking.status !== 'cancelled' && booking.payCents === amountCents,
  );
  if (!paidBooking) return planEntries(workspace, row, bookings[0]?.id ?? null);

  const balanceCents = calculateBalanceCents(paidBooking);
  if (balanceCents > 0) {
    const payment: BookingPayment = {
      id: workspace.createId(),
      bookingId: paidBooking.id,
      date,
      amountCents: balanceCents,
      method: 'cash',
    };
    workspace.bookingLog.editRecord(paidBooking, { payments: [...paidBooking.payments, payment] });
  }
  const isNew = addEntries(workspace, otherEntries, paidBooking.id) > 0 || balanceCents > 0;
  return {
    ...describeEntryRow(row),
    detail: LEDGER_TYPE_LABELS.gigPay,
    status: isNew ? 'added' : 'duplicate',
  };
}

function planEntries(workspace: Workspace, row: EntryRow, bookingId: string | null): RowOutcome {
  const status = addEntries(workspace, row.entries, bookingId) > 0 ? 'added' : 'duplicate';
  return { status, ...describeEntryRow(row) };
}

export function createMoneyPlanner(workspace: Workspace, isOwnExport: boolean): Planner<MoneyRow> {
  const { applyPaymentRow, applyCommissionRates } = createPaymentPlanner(workspace);
  return {
    planRow(row) {
      if (row.type !== 'entries') return { status: applyPaymentRow(row), ...describePaymentRow(row) };
      if (row.booking) return planEntries(workspace, row, findOrAddBookings(workspace, row.booking)[0].id);
      return isOwnExport ? planEntries(workspace, row, null) : planUnlinkedRow(workspace, row);
    },
    finishPlan: applyCommissionRates,
  };
}
