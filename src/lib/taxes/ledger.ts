import type { BookingSummary } from '../booking';
import { type CalendarDate, getYear } from '../calendar-date';
import { calculateMileageCents, type MileageRate } from '../mileage';
import { calculateShareCents } from '../money';
import { getCountedCents, type MoneyEntry, type MoneyEntryKind } from '../money-entry';
import type { BookingPayment, CutPayment } from '../payment';
import { RECEIPTS_LINE_ID, TAX_LINE_IDS_BY_ITEM, type TaxItem } from './schedule-c';

// The ledger lists money by the date on which it was paid. The tax year and every export derive from it.

export type LedgerBooking = Pick<
  BookingSummary,
  'id' | 'date' | 'title' | 'venueName' | 'clientName' | 'commissionBasisPoints'
>;

export interface LedgerCutPayment extends CutPayment {
  bookingId: string;
  personName: string;
}

export interface LedgerSources {
  bookingPayments: BookingPayment[];
  cutPayments: LedgerCutPayment[];
  /** Without automatic commission entries, which follow the gig's date and not the date paid. */
  entries: MoneyEntry[];
  /** Every booking that the payments and entries refer to. */
  bookings: LedgerBooking[];
  /** The years that have a mileage entry, also outside the ledger's period. */
  mileageYears: number[];
}

interface LedgerFields {
  id: string;
  date: CalendarDate;
  taxItem: TaxItem;
  /** Positive for income and costs alike, negative for a refund. For a trip, its deduction. */
  amountCents: number;
  /** Who paid or was paid. */
  name: string;
  booking: LedgerBooking | undefined;
}

export type EntryRecord = LedgerFields & { type: MoneyEntryKind; entry: MoneyEntry };

export type LedgerRecord =
  | EntryRecord
  | (LedgerFields & { type: 'gigPay' | 'commission'; payment: BookingPayment })
  | (LedgerFields & { type: 'cutPayment'; payment: CutPayment });

export const LEDGER_TYPE_LABELS: Record<LedgerRecord['type'], string> = {
  gigPay: 'Gig pay',
  commission: 'Gig commission',
  cutPayment: 'Bandmate payment',
  tip: 'Tips',
  income: 'Income',
  expense: 'Expense',
  mileage: 'Mileage',
};

/** Returns the payment, followed by the commission on it unless that is zero. */
function buildGigPayRecords(payment: BookingPayment, booking: LedgerBooking | undefined): LedgerRecord[] {
  const { id, date, amountCents } = payment;
  const name = booking?.clientName || (booking?.venueName ?? '');
  const record: LedgerRecord = {
    id,
    date,
    type: 'gigPay',
    taxItem: 'gigPay',
    amountCents,
    name,
    booking,
    payment,
  };
  const commissionCents = calculateShareCents(amountCents, booking?.commissionBasisPoints ?? 0);
  if (commissionCents === 0) return [record];
  return [
    record,
    {
      ...record,
      id: `commission-${id}`,
      type: 'commission',
      taxItem: 'commission',
      amountCents: commissionCents,
      name: '',
    },
  ];
}

function buildCutRecord(payment: LedgerCutPayment, booking: LedgerBooking | undefined): LedgerRecord {
  const { id, date, amountCents, personName } = payment;
  return {
    id,
    date,
    type: 'cutPayment',
    taxItem: 'cutPayments',
    amountCents,
    name: personName,
    booking,
    payment,
  };
}

/** An expense counts as its category. */
export const TAX_ITEMS_BY_ENTRY_KIND = { tip: 'tips', income: 'otherIncome', mileage: 'mileage' } as const;

function getEntryTaxItem(entry: MoneyEntry, mileageYears: number[]): TaxItem {
  if (entry.kind !== 'expense') return TAX_ITEMS_BY_ENTRY_KIND[entry.kind];
  if (entry.category === 'fuel' && mileageYears.includes(getYear(entry.date))) return 'undeductedFuel';
  return entry.category ?? 'other';
}

export function classifyEntry(entry: MoneyEntry, mileageYears: number[], mileageRates: MileageRate[]) {
  return {
    taxItem: getEntryTaxItem(entry, mileageYears),
    amountCents:
      entry.kind === 'mileage' ? calculateMileageCents(entry, mileageRates) : getCountedCents(entry),
  };
}

function compareByDate(first: LedgerRecord, second: LedgerRecord): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Oldest first. */
export function buildLedger(sources: LedgerSources, mileageRates: MileageRate[]): LedgerRecord[] {
  const bookingsById = new Map<string | null, LedgerBooking>(
    sources.bookings.map((booking) => [booking.id, booking]),
  );
  const entryRecords = sources.entries.map((entry): EntryRecord => ({
    id: entry.id,
    date: entry.date,
    type: entry.kind,
    ...classifyEntry(entry, sources.mileageYears, mileageRates),
    name: entry.vendor,
    booking: bookingsById.get(entry.bookingId),
    entry,
  }));
  return [
    ...sources.bookingPayments.flatMap((payment) =>
      buildGigPayRecords(payment, bookingsById.get(payment.bookingId)),
    ),
    ...sources.cutPayments.map((payment) => buildCutRecord(payment, bookingsById.get(payment.bookingId))),
    ...entryRecords,
  ].sort(compareByDate);
}

export function isTrip(record: LedgerRecord): record is EntryRecord & { type: 'mileage' } {
  return record.type === 'mileage';
}

/** Positive for money in, negative for money out. */
export function getSignedCents({ taxItem, amountCents }: LedgerRecord): number {
  return TAX_LINE_IDS_BY_ITEM[taxItem] === RECEIPTS_LINE_ID ? amountCents : -amountCents;
}
