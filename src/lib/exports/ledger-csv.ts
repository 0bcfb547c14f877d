import { formatDistanceInput } from '../distance';
import { findMileageRate, type MileageRate } from '../mileage';
import { EXPENSE_CATEGORY_LABELS } from '../money-entry';
import { PAYMENT_METHOD_LABELS } from '../payment';
import { buildCsv, type CsvColumns, formatCsvAmount } from './csv';
import {
  type EntryRecord,
  getSignedCents,
  isTrip,
  LEDGER_TYPE_LABELS,
  type LedgerRecord,
} from '../taxes/ledger';
import { formatCentsPerMile } from '../taxes/mileage-rate-form';
import { formatTaxLineNumber, TAX_LINE_IDS_BY_ITEM } from '../taxes/schedule-c';

const BOOKING_COLUMNS: CsvColumns<LedgerRecord> = {
  'Gig date': ({ booking }) => booking?.date,
  'Gig venue': ({ booking }) => booking?.venueName,
  'Gig title': ({ booking }) => booking?.title,
};

function getCategoryLabel(record: LedgerRecord): string {
  if (record.type === 'commission') return EXPENSE_CATEGORY_LABELS.commission;
  if (record.type === 'cutPayment') return EXPENSE_CATEGORY_LABELS.contractLabor;
  return record.type === 'expense' ? EXPENSE_CATEGORY_LABELS[record.entry.category ?? 'other'] : '';
}

const BOOKS_COLUMNS: CsvColumns<LedgerRecord> = {
  Date: (record) => record.date,
  Type: (record) => LEDGER_TYPE_LABELS[record.type],
  Category: getCategoryLabel,
  Name: (record) => record.name,
  Amount: (record) => formatCsvAmount(getSignedCents(record)),
  Method: (record) => ('payment' in record ? PAYMENT_METHOD_LABELS[record.payment.method] : ''),
  'Schedule C': ({ taxItem }) =>
    taxItem === 'undeductedFuel' ? 'Not deducted' : formatTaxLineNumber(TAX_LINE_IDS_BY_ITEM[taxItem]),
  ...BOOKING_COLUMNS,
  'Before band split': (record) =>
    record.type === 'income' && record.entry.amountCents !== record.amountCents
      ? formatCsvAmount(record.entry.amountCents)
      : '',
  Note: (record) => ('entry' in record ? record.entry.note : ''),
};

/** One row per movement of money. Trips are no cash, so they are in the mileage log. */
export function buildBooksCsv(ledger: LedgerRecord[]): string {
  return buildCsv(
    BOOKS_COLUMNS,
    ledger.filter((record) => !isTrip(record)),
  );
}

/** Always in miles, the unit of the rates. */
export function buildMileageCsv(ledger: LedgerRecord[], mileageRates: MileageRate[]): string {
  const columns: CsvColumns<EntryRecord> = {
    Date: (trip) => trip.date,
    Destination: (trip) => trip.entry.destination,
    Purpose: (trip) => trip.entry.note,
    Miles: (trip) => formatDistanceInput(trip.entry.distanceMiles, 'miles'),
    'Round trip': (trip) => (trip.entry.isRoundTrip ? 'Yes' : 'No'),
    'Cents per mile': (trip) => formatCentsPerMile(findMileageRate(trip.date, mileageRates)),
    Deduction: (trip) => formatCsvAmount(trip.amountCents),
    ...BOOKING_COLUMNS,
  };
  return buildCsv(columns, ledger.filter(isTrip));
}
