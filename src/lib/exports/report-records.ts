import { getBookingName } from '../booking';
import { groupBy, sumAmountCents, sumBy } from '../collections';
import { formatDate } from '../date-format';
import { formatDistanceInput } from '../distance';
import type { Formatter } from '../formatter';
import type { Html } from '../html';
import { findMileageRate, type MileageRate } from '../mileage';
import { PAYMENT_METHOD_LABELS } from '../payment';
import { type EntryRecord, isTrip, LEDGER_TYPE_LABELS, type LedgerRecord } from '../taxes/ledger';
import { formatCentsPerMile } from '../taxes/mileage-rate-form';
import { formatTaxLineNumber, TAX_ITEM_LABELS } from '../taxes/schedule-c';
import type { TaxLine } from '../taxes/tax-summary';
import { joinParts } from '../text';
import { buildTable, type PrintColumn } from './print-table';

/** A longer note is cut, so that every row fits on one page. The CSV has the whole text. */
const MAX_NOTE_LENGTH = 200;

const DATE_COLUMN: PrintColumn<LedgerRecord> = {
  header: 'Date',
  layout: 'short',
  getCell: (record) => formatDate(record.date, 'monthDayYear'),
  total: 'Total',
};

function truncateNote(note: string): string {
  const characters = Array.from(note);
  return characters.length > MAX_NOTE_LENGTH ? `${characters.slice(0, MAX_NOTE_LENGTH).join('')}…` : note;
}

function describeRecord(record: LedgerRecord, { formatExactAmount }: Formatter): string {
  const bookingName = record.booking && getBookingName(record.booking);
  const description = joinParts([
    record.name,
    bookingName !== record.name && bookingName,
    record.amountCents < 0 && 'Refund',
    record.type === 'commission' && `On ${formatExactAmount(record.payment.amountCents)}`,
    (record.type === 'gigPay' || record.type === 'cutPayment') &&
      PAYMENT_METHOD_LABELS[record.payment.method],
    record.type === 'income' &&
      record.entry.amountCents !== record.amountCents &&
      `Own share of ${formatExactAmount(record.entry.amountCents)}`,
    'entry' in record && truncateNote(record.entry.note),
  ]);
  return description || LEDGER_TYPE_LABELS[record.type];
}

function buildAmountColumn(
  header: string,
  records: LedgerRecord[],
  formatter: Formatter,
): PrintColumn<LedgerRecord> {
  return {
    header,
    layout: 'number',
    getCell: (record) => formatter.formatExactAmount(record.amountCents),
    total: formatter.formatExactAmount(sumAmountCents(records)),
  };
}

function listRecordColumns(records: LedgerRecord[], formatter: Formatter): PrintColumn<LedgerRecord>[] {
  return [
    DATE_COLUMN,
    { header: 'Details', getCell: (record) => describeRecord(record, formatter) },
    buildAmountColumn('Amount', records, formatter),
  ];
}

function listTripColumns(
  trips: EntryRecord[],
  mileageRates: MileageRate[],
  formatter: Formatter,
): PrintColumn<EntryRecord>[] {
  return [
    DATE_COLUMN,
    { header: 'Destination', getCell: (trip) => trip.entry.destination },
    { header: 'Purpose', getCell: (trip) => truncateNote(trip.entry.note) },
    {
      header: 'Miles',
      layout: 'number',
      getCell: (trip) => formatDistanceInput(trip.entry.distanceMiles, 'miles'),
      total: formatDistanceInput(
        sumBy(trips, (trip) => trip.entry.distanceMiles),
        'miles',
      ),
    },
    {
      header: 'Rate',
      layout: 'number',
      getCell: (trip) => `${formatCentsPerMile(findMileageRate(trip.date, mileageRates))}¢`,
    },
    buildAmountColumn('Deduction', trips, formatter),
  ];
}

/** One titled table for each item of each of `lines`. */
export function buildRecordSections(
  lines: TaxLine[],
  { ledger, mileageRates }: { ledger: LedgerRecord[]; mileageRates: MileageRate[] },
  formatter: Formatter,
): Html[] {
  const recordsByItem = groupBy(ledger, (record) => record.taxItem);
  return lines.flatMap((line) =>
    line.itemTotals.map(({ taxItem }) => {
      const records = recordsByItem.get(taxItem) ?? [];
      const title = joinParts([formatTaxLineNumber(line.id), TAX_ITEM_LABELS[taxItem]]);
      if (taxItem !== 'mileage') return buildTable(listRecordColumns(records, formatter), records, title);
      const trips = records.filter(isTrip);
      return buildTable(listTripColumns(trips, mileageRates, formatter), trips, title);
    }),
  );
}
