import { getBookingName } from '../booking';
import type { CalendarDate } from '../calendar-date';
import { groupBy } from '../collections';
import { getMoneyEntryName, type MoneyEntry } from '../money-entry';
import { formatCount, normalizeText } from '../text';
import type { AuditLine, BookingResult } from './audit';

const CHECK_NOUNS = {
  unpaidBooking: ['unpaid gig', 'unpaid gigs'],
  duplicate: ['likely duplicate', 'likely duplicates'],
  missingMiles: ['gig with no miles', 'gigs with no miles'],
  missingReceipt: ['missing receipt', 'missing receipts'],
} as const;

export type AuditCheckKind = keyof typeof CHECK_NOUNS;

/** A gig or entry that the user should look at. */
export interface AuditCheck extends Pick<AuditLine, 'id' | 'recordType' | 'recordId' | 'title' | 'date'> {
  kind: AuditCheckKind;
  /** 0 when no amount is concerned. */
  amountCents: number;
}

function buildBookingCheck(kind: AuditCheckKind, booking: BookingResult, amountCents: number): AuditCheck {
  return {
    id: `${kind}:${booking.id}`,
    kind,
    recordType: 'booking',
    recordId: booking.id,
    title: getBookingName(booking),
    date: booking.date,
    amountCents,
  };
}

function buildEntryCheck(kind: AuditCheckKind, entry: MoneyEntry): AuditCheck {
  const { id, date, amountCents } = entry;
  return {
    id: `${kind}:${id}`,
    kind,
    recordType: 'entry',
    recordId: id,
    title: getMoneyEntryName(entry),
    date,
    amountCents,
  };
}

/** Returns every record after the first of those that share a date and the values of `getFields`. */
function listRepeats<Item extends { date: CalendarDate }>(
  records: Item[],
  getFields: (record: Item) => unknown[],
): Item[] {
  const groups = groupBy(records, (record) => JSON.stringify([record.date, ...getFields(record)]));
  return [...groups.values()].flatMap((group) => group.slice(1));
}

/** Includes income that equals the pay of a gig on the same day, which the gig already counts. */
function listDuplicateEntries(entries: MoneyEntry[], bookings: BookingResult[]): MoneyEntry[] {
  const repeats = listRepeats(entries, (entry) => [
    entry.kind,
    entry.amountCents,
    entry.distanceMiles,
    normalizeText(entry.vendor + entry.destination),
  ]);
  const repeatedPay = entries.filter(
    (entry) =>
      entry.kind === 'income' &&
      bookings.some((booking) => booking.date === entry.date && booking.payCents === entry.amountCents),
  );
  return [...new Set([...repeats, ...repeatedPay])];
}

/** The shows of one day at one venue share a trip, so only the first is listed. */
function listBookingsWithoutMiles(bookings: BookingResult[]): BookingResult[] {
  return [...groupBy(bookings, (booking) => booking.date + booking.venueId).values()]
    .filter((group) => group.every((booking) => booking.totals.distanceMiles === 0))
    .flatMap((group) => group.slice(0, 1));
}

export function listAuditChecks(countedBookings: BookingResult[], entries: MoneyEntry[]): AuditCheck[] {
  const bookings = countedBookings.filter((booking) => booking.status !== 'cancelled');
  const typedEntries = entries.filter((entry) => !entry.isAutomatic);
  const unpaidBookings = bookings.filter((booking) => booking.totals.balanceCents > 0);
  const repeatedBookings = listRepeats(bookings, (booking) => [booking.venueId, booking.startTime]);
  const expensesWithoutReceipt = typedEntries.filter(
    (entry) => entry.kind === 'expense' && entry.amountCents > 0 && !entry.receiptPhotoId,
  );
  return [
    ...unpaidBookings.map((booking) =>
      buildBookingCheck('unpaidBooking', booking, booking.totals.balanceCents),
    ),
    ...repeatedBookings.map((booking) => buildBookingCheck('duplicate', booking, booking.payCents)),
    ...listDuplicateEntries(typedEntries, bookings).map((entry) => buildEntryCheck('duplicate', entry)),
    ...listBookingsWithoutMiles(bookings).map((booking) => buildBookingCheck('missingMiles', booking, 0)),
    ...expensesWithoutReceipt.map((entry) => buildEntryCheck('missingReceipt', entry)),
  ];
}

/** "1 unpaid gig, 3 missing receipts". */
export function summarizeAuditChecks(checks: AuditCheck[]): string {
  const groups = [...groupBy(checks, (check) => check.kind)];
  return groups
    .map(([kind, group]) => formatCount(group.length, CHECK_NOUNS[kind][0], CHECK_NOUNS[kind][1]))
    .join(', ');
}
