import { assertIncomeOrExpense, isRefund, readCounterparty } from './statement-row';
import type { CalendarDate } from '../../calendar-date';
import { sumBy } from '../../collections';
import type { MoneyEntry } from '../../money-entry';
import type { Payment } from '../../payment';
import type { LedgerRecord } from '../../taxes/ledger';
import { joinParts } from '../../text';
import { classifyText, isYes } from '../cells';
import { RowReader } from '../row-reader';
import type { Sheet } from '../sheet';
import { processInSlices } from '../slices';
import { isNegativeNumber } from '../values/numbers';
import { CATEGORY_PATTERNS, METHOD_PATTERNS } from '../values/vocabulary';

type RowType = LedgerRecord['type'];
type CashKind = 'income' | 'expense' | 'tip';

interface CashAmount {
  kind: CashKind;
  /** Negative for a refund. */
  amountCents: number;
}

const TYPE_PATTERNS: Record<RowType, RegExp> = {
  gigPay: /^gig( pay(ment)?| fee| income)?$/,
  commission: /^gig commission$/,
  cutPayment: /^bandmate payment$/,
  tip: /^(tips?|gratuity|tip jar)$/,
  mileage: /^(mileage|miles|trip|drive)$/,
  income: /^((other )?income|in|money in|credit|revenue|deposit|earnings?)$/,
  expense: /^(expenses?|out|money out|debit|cost|purchase|withdrawal)$/,
};

/** "(-) Expense". */
const SIGN_PREFIX = /^\([+-]\)/;

/** What a row's amount becomes when the row names no gig to hold it. */
const KINDS_BY_TYPE: Record<Exclude<RowType, 'mileage'>, CashKind> = {
  gigPay: 'income',
  commission: 'expense',
  cutPayment: 'expense',
  tip: 'tip',
  income: 'income',
  expense: 'expense',
};

export type EntryFields = Pick<MoneyEntry, 'kind' | 'date'> & Partial<Omit<MoneyEntry, 'id'>>;

export interface BookingReference {
  date: CalendarDate;
  venueName: string;
  title: string;
}

export interface PaymentRow {
  type: 'gigPay' | 'commission' | 'cutPayment';
  booking: BookingReference;
  name: string;
  payment: Omit<Payment, 'id'>;
}

export interface EntryRow {
  type: 'entries';
  /** Set when the row has a gig date and a venue, as the rows of our exports do. */
  booking: BookingReference | null;
  venueName: string;
  entries: [EntryFields, ...EntryFields[]];
}

export type MoneyRow = PaymentRow | EntryRow;

interface SignConvention {
  /** The sign that most of the file's expenses have, or 0 for a tie. One with the other sign is a refund. */
  expenseSign: number;
  hasNegativeAmounts: boolean;
}

function readType(reader: RowReader): RowType | null {
  return (
    classifyText(reader.getValue('entryType').replace(SIGN_PREFIX, ''), TYPE_PATTERNS) ??
    classifyText(reader.getValue('category'), TYPE_PATTERNS)
  );
}

function readCategory(reader: RowReader) {
  return classifyText(reader.getValue('category') || reader.getValue('entryType'), CATEGORY_PATTERNS);
}

function toExpenseCents(signedCents: number, { expenseSign }: SignConvention): number {
  return expenseSign < 0 ? -signedCents : signedCents;
}

async function detectSignConvention(sheet: Sheet): Promise<SignConvention> {
  if (sheet.setup.isOwnExport) return { expenseSign: -1, hasNegativeAmounts: true };
  const amounts: { isExpense: boolean; sign: number }[] = [];
  await processInSlices(sheet.rows, (rows) => {
    for (const reader of rows.map((row) => new RowReader(sheet, row))) {
      const moneyOutText = reader.getValue('moneyOut');
      const text = moneyOutText || reader.getValue('amount');
      if (!/[1-9]/.test(text)) continue;
      const type = readType(reader) ?? (readCategory(reader) && 'expense');
      amounts.push({
        isExpense: moneyOutText !== '' || type === 'expense',
        sign: isNegativeNumber(text) ? -1 : 1,
      });
    }
  });
  return {
    expenseSign: Math.sign(sumBy(amounts, ({ isExpense, sign }) => (isExpense ? sign : 0))),
    hasNegativeAmounts: amounts.some(({ sign }) => sign < 0),
  };
}

/** What an amount without a minus sign is, in a row that has no type. */
function inferPositiveKind(reader: RowReader, signs: SignConvention): 'income' | 'expense' {
  const cellText = reader.getValue('amount');
  if (signs.hasNegativeAmounts)
    return reader.askQuestion('positiveAmounts', cellText, signs.expenseSign > 0 ? 'expense' : 'income');
  return readCategory(reader) ? 'expense' : reader.askQuestion('positiveAmounts', cellText);
}

function readAmount(reader: RowReader, type: RowType | null, signs: SignConvention): CashAmount | null {
  // The amount beside a distance is its deduction, which the app derives.
  if (type === 'mileage' || (!type && reader.readDistanceMiles() > 0 && !readCategory(reader))) return null;

  const signedCents = reader.readSignedCents('amount');
  if (!signedCents) return null;
  if (type) {
    const kind = KINDS_BY_TYPE[type];
    return { kind, amountCents: kind === 'expense' ? toExpenseCents(signedCents, signs) : signedCents };
  }
  const kind = inferPositiveKind(reader, signs);
  return kind === 'income' && signedCents < 0
    ? { kind: 'expense', amountCents: -signedCents }
    : { kind, amountCents: signedCents };
}

/** Money that comes back from a purchase lowers the expenses, and is not income. */
function applyRefund(reader: RowReader, cash: CashAmount): CashAmount {
  return cash.kind === 'income' && isRefund(reader)
    ? { kind: 'expense', amountCents: -cash.amountCents }
    : cash;
}

function readCashEntry(
  reader: RowReader,
  date: CalendarDate,
  { kind, amountCents }: CashAmount,
): EntryFields {
  const categoryText = reader.readName('category');
  const category = kind === 'expense' ? readCategory(reader) : null;
  const isCategoryUnknown =
    !category && !/^other$/i.test(categoryText) && !classifyText(categoryText, TYPE_PATTERNS);
  return {
    kind,
    date,
    amountCents,
    category: kind === 'expense' ? (category ?? 'other') : null,
    vendor: reader.readName('vendor') || readCounterparty(reader, kind === 'expense' && amountCents > 0),
    note: joinParts([isCategoryUnknown && categoryText, reader.readNotes()]),
  };
}

function readTrip(reader: RowReader, date: CalendarDate): EntryFields | null {
  const distanceMiles = reader.readDistanceMiles();
  if (distanceMiles === 0) return null;
  return {
    kind: 'mileage',
    date,
    distanceMiles,
    isRoundTrip: isYes(reader.getValue('isRoundTrip')),
    destination: reader.readName('destination') || reader.readName('vendor'),
    note: reader.readNotes(),
  };
}

function readMoneyRow(reader: RowReader, signs: SignConvention): MoneyRow {
  const date = reader.readDate('date') ?? reader.rejectMissing('date');
  if (!reader.sheet.setup.isOwnExport) assertIncomeOrExpense(reader);
  const type = readType(reader);
  const amount = readAmount(reader, type, signs);
  const venueName = reader.readName('bookingVenue');
  const bookingDate = reader.readDate('bookingDate');
  const booking =
    bookingDate && venueName ? { date: bookingDate, venueName, title: reader.readName('linkedTitle') } : null;

  if (booking && amount && (type === 'gigPay' || type === 'commission' || type === 'cutPayment')) {
    const name = reader.readName('vendor');
    if (type === 'cutPayment' && !name) reader.rejectMissing('vendor');
    const method = classifyText(reader.getValue('method'), METHOD_PATTERNS) ?? 'cash';
    return { type, booking, name, payment: { date, amountCents: amount.amountCents, method } };
  }
  if (amount && amount.kind !== 'expense' && amount.amountCents < 0)
    reader.rejectValue('amount', 'is negative, but the row is income.');

  const amounts: CashAmount[] = [
    ...(amount ? [amount] : []),
    { kind: type === 'tip' ? 'tip' : 'income', amountCents: reader.readUnsignedCents('moneyIn') ?? 0 },
    {
      kind: 'expense',
      amountCents: toExpenseCents(reader.readSignedCents('moneyOut') ?? 0, signs),
    },
    { kind: 'tip', amountCents: reader.readUnsignedCents('tips') ?? 0 },
  ];
  const [firstEntry, ...otherEntries] = [
    ...amounts
      .filter(({ amountCents }) => amountCents !== 0)
      .map((cash) => readCashEntry(reader, date, applyRefund(reader, cash))),
    readTrip(reader, date),
  ].filter((entry) => entry !== null);
  if (!firstEntry) return reader.rejectMissing(type === 'mileage' ? 'distance' : 'amount');
  return { type: 'entries', booking, venueName, entries: [firstEntry, ...otherEntries] };
}

export async function createMoneyRowParser(sheet: Sheet): Promise<(reader: RowReader) => MoneyRow> {
  const signs = await detectSignConvention(sheet);
  return (reader) => readMoneyRow(reader, signs);
}
