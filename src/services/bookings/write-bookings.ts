import { upsertBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import { deleteMoneyEntryRows, upsertMoneyEntries } from '@/db/money-entries';
import type { Booking } from '@/lib/booking';
import { calculateCommissionCents } from '@/lib/booking-totals';
import { buildMoneyEntry, type MoneyEntry } from '@/lib/money-entry';
import type { BookingPayment } from '@/lib/payment';

type BookingWithPayments = Booking & { payments: BookingPayment[] };

function buildCommissionEntry(booking: BookingWithPayments): MoneyEntry {
  return buildMoneyEntry({
    // Derived from the booking, so that it cannot have two commission entries.
    id: `commission-${booking.id}`,
    kind: 'expense',
    category: 'commission',
    date: booking.date,
    bookingId: booking.id,
    amountCents: calculateCommissionCents(booking),
    isAutomatic: true,
  });
}

/** Writes `bookings` and their automatic commission entries. Every change to a booking goes through it. */
export async function writeBookings(db: Db, bookings: BookingWithPayments[]) {
  const entries = bookings.map(buildCommissionEntry);
  const chargedEntries = entries.filter((entry) => entry.amountCents !== 0);
  const emptyEntryIds = entries.filter((entry) => entry.amountCents === 0).map((entry) => entry.id);
  await upsertBookings(db, bookings);
  await upsertMoneyEntries(db, chargedEntries);
  await deleteMoneyEntryRows(db, emptyEntryIds);
}
