// Rules for the rows that banks, cards and payment apps export.
import { RowError } from '../cells';
import { SAMPLE_ROW_COUNT } from '../csv-file';
import type { FieldId } from '../fields';
import type { RowReader } from '../row-reader';
import { getCell, type Sheet } from '../sheet';

/** A type of just "Transfer" or "Cash in" is absent, because people also write those for a gig's pay. */
const TRANSFER_PATTERNS: [FieldId, RegExp][] = [
  ['entryType', /^(standard|instant|internal|pot) transfer$|^acct_xfer$|currency conversion$/i],
  ['entryType', /^(general|user initiated) .*(withdrawal|deposit)|^bank deposit to |^charge from .* card$/i],
  ['entryType', /^(instant )?add funds|^credit card payment$/i],
  ['status', /^transfer (sent|deposited)$/i],
  ['category', /^(transfer|credit card payment)s?$/i],
  ['vendor', /payment\W+thank|^payment to .* card ending|transfer (to|from) (checking|savings|chk|sav)\b/i],
];
/** A card statement gives this category both to refunds and to payments of the card's bill. */
const CARD_CREDIT_CATEGORY = /^payments?(\/| and )credits?$/i;
const BILL_PAYMENT = /\b(payment|pymt|autopay)\b/i;
const FAILED_STATUS = /\b(failed|declined|denied|cancell?ed|voided|reverted)$/i;

/** In a column that also says "Expense", "Transfer" is not a payment method. */
function hasExpenseType(sheet: Sheet): boolean {
  return sheet.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .some((row) => /expense/i.test(getCell(sheet, row, 'entryType')));
}

function isOwnTransfer(reader: RowReader): boolean {
  return (
    (/^\W*transfer$/i.test(reader.getText('entryType')) && hasExpenseType(reader.sheet)) ||
    TRANSFER_PATTERNS.some(([fieldId, pattern]) => pattern.test(reader.getText(fieldId))) ||
    (CARD_CREDIT_CATEGORY.test(reader.getText('category')) && BILL_PAYMENT.test(reader.getText('vendor')))
  );
}

export function assertIncomeOrExpense(reader: RowReader) {
  if (FAILED_STATUS.test(reader.getText('status')))
    reader.rejectValue('status', 'means that no money moved.');
  if (isOwnTransfer(reader))
    throw new RowError('This is a transfer between your own accounts, not income or an expense.');
}

export function isRefund(reader: RowReader): boolean {
  return (
    /^return$|refund$/i.test(reader.getText('entryType')) ||
    /^card refunded$/i.test(reader.getText('status')) ||
    CARD_CREDIT_CATEGORY.test(reader.getText('category'))
  );
}

/** A "Charge" is a request for money, so its sender is the one who gets paid. */
export function readCounterparty(reader: RowReader, isMoneyOut: boolean): string {
  const isCharge = /^charge$/i.test(reader.getText('entryType'));
  const payerFieldId = isCharge ? 'recipient' : 'sender';
  const payeeFieldId = isCharge ? 'sender' : 'recipient';
  return reader.readName(isMoneyOut ? payeeFieldId : payerFieldId);
}
