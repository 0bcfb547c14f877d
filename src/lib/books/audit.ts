import { type BookingDetail, getBookingName, hasBookingStarted } from '../booking';
import { type BookingTotals, calculateBookingTotals } from '../booking-totals';
import type { CalendarDate } from '../calendar-date';
import { sumAmountCents } from '../collections';
import { calculateMileageCents, type MileageRate } from '../mileage';
import { getCountedCents, getMoneyEntryName, type MoneyEntry } from '../money-entry';

export const AUDIT_GROUP_LABELS = {
  pay: 'Gig pay',
  tip: 'Tips',
  income: 'Other income',
  cuts: 'Bandmates',
  commission: 'Commission',
  expense: 'Expenses',
  mileage: 'Mileage deduction',
};

export type AuditGroup = keyof typeof AUDIT_GROUP_LABELS;

const INCOME_GROUPS: AuditGroup[] = ['pay', 'tip', 'income'];
const COST_GROUPS: AuditGroup[] = ['cuts', 'commission', 'expense'];

/** The groups that add up to what was made. Mileage is no cash, so it is not one of them. */
export const CASH_GROUPS = [...INCOME_GROUPS, ...COST_GROUPS];

/** What one gig or entry contributes to one group. Costs are negative. */
export interface AuditLine {
  id: string;
  group: AuditGroup;
  recordType: 'booking' | 'entry';
  recordId: string;
  title: string;
  date: CalendarDate;
  amountCents: number;
}

export interface BookingResult extends BookingDetail {
  totals: BookingTotals;
}

export interface Audit {
  lines: AuditLine[];
  /** Started, completed, or cancelled with money that changed hands. */
  countedBookings: BookingResult[];
  upcomingBookings: BookingResult[];
}

function listBookingLines(booking: BookingResult): AuditLine[] {
  const { payCents, cutsCents, commissionCents } = booking.totals;
  const amounts = [
    ['pay', payCents],
    ['cuts', -cutsCents],
    ['commission', -commissionCents],
  ] as const;
  return amounts
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([group, amountCents]) => ({
      id: `${group}:${booking.id}`,
      group,
      recordType: 'booking',
      recordId: booking.id,
      title: getBookingName(booking),
      date: booking.date,
      amountCents,
    }));
}

function buildEntryLine(entry: MoneyEntry, mileageRates: MileageRate[]): AuditLine {
  const { id, kind, date } = entry;
  const unsignedCents =
    kind === 'mileage' ? calculateMileageCents(entry, mileageRates) : getCountedCents(entry);
  const amountCents = INCOME_GROUPS.includes(kind) ? unsignedCents : -unsignedCents;
  return {
    id,
    group: kind,
    recordType: 'entry',
    recordId: id,
    title: entry.destination || getMoneyEntryName(entry),
    date,
    amountCents,
  };
}

function isCounted(booking: BookingResult, nowMs: number): boolean {
  if (booking.status !== 'cancelled') return hasBookingStarted(booking, nowMs);
  return booking.totals.payCents !== 0 || booking.totals.cutsCents !== 0 || booking.entries.length > 0;
}

/** Builds the audit, by gig date, of the `bookings` and `entries` that are dated in one period. */
export function buildAudit(
  records: { bookings: BookingDetail[]; entries: MoneyEntry[] },
  mileageRates: MileageRate[],
  nowMs: number,
): Audit {
  const results = records.bookings.map((booking) => ({
    ...booking,
    totals: calculateBookingTotals(booking, mileageRates),
  }));
  const countedBookings = results.filter((booking) => isCounted(booking, nowMs));
  // Commission is counted from its booking, and not again from the automatic entry.
  const typedEntries = records.entries.filter((entry) => !entry.isAutomatic);
  return {
    lines: [
      ...countedBookings.flatMap(listBookingLines),
      ...typedEntries.map((entry) => buildEntryLine(entry, mileageRates)),
    ],
    countedBookings,
    upcomingBookings: results.filter(
      (booking) => booking.status === 'booked' && !hasBookingStarted(booking, nowMs),
    ),
  };
}

export function sumGroupCents(lines: AuditLine[], groups: AuditGroup[]): number {
  return sumAmountCents(lines.filter((line) => groups.includes(line.group)));
}

export function calculateAuditTotals(lines: AuditLine[]) {
  const incomeCents = sumGroupCents(lines, INCOME_GROUPS);
  const madeCents = sumGroupCents(lines, CASH_GROUPS);
  return { incomeCents, costCents: incomeCents - madeCents, madeCents };
}
