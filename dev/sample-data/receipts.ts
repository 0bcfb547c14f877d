import { format } from 'date-fns/format';

import { upsertMoneyEntries } from '@/db/money-entries';
import { toLocalDate } from '@/lib/calendar-date';
import { getPhotoFileName } from '@/lib/file-name';
import { EXPENSE_CATEGORY_LABELS, type MoneyEntry } from '@/lib/money-entry';
import { normalizeText } from '@/lib/text';

import type { Generation } from './generation';
import { encodePng } from './png';
import { COLUMN_COUNT, drawReceipt } from './receipt-image';

const PHOTO_COUNT = 6;
const SALES_TAX_RATE = 0.08;
const RULE = '-'.repeat(COLUMN_COUNT);

function centerText(text: string): string {
  return text.slice(0, COLUMN_COUNT).padStart((COLUMN_COUNT + text.length) / 2);
}

function formatAmountRow(label: string, amountCents: number): string {
  const amount = ` ${(amountCents / 100).toFixed(2)}`;
  const labelLength = COLUMN_COUNT - amount.length;
  return label.slice(0, labelLength).padEnd(labelLength) + amount;
}

function listReceiptRows({ vendor, date, amountCents, note, category }: MoneyEntry): string[] {
  const subtotalCents = Math.round(amountCents / (1 + SALES_TAX_RATE));
  return [
    centerText(normalizeText(vendor)),
    centerText('412 Main St'),
    centerText('Vancouver WA 98660'),
    '',
    centerText(`${format(toLocalDate(date), 'MM/dd/yyyy')}  4:32 PM`),
    RULE,
    formatAmountRow(note || EXPENSE_CATEGORY_LABELS[category ?? 'other'], subtotalCents),
    RULE,
    formatAmountRow('Subtotal', subtotalCents),
    formatAmountRow('Sales tax', amountCents - subtotalCents),
    formatAmountRow('Total', amountCents),
    '',
    formatAmountRow('Visa ****4417', amountCents),
    '',
    centerText('* Thank you *'),
  ].map((row) => row.toUpperCase());
}

/** Attaches a receipt, "receipt-0" and so on, to the latest expenses. Image views ignore that a PNG is named .jpg. */
export async function generateReceiptPhotos({ context, db }: Generation, entries: MoneyEntry[]) {
  const expenses = entries
    .filter((entry) => entry.kind === 'expense')
    .sort((first, second) => second.date.localeCompare(first.date))
    .slice(0, PHOTO_COUNT)
    .map((entry, index) => ({ ...entry, receiptPhotoId: `receipt-${index}` }));
  for (const expense of expenses) {
    const image = encodePng(drawReceipt(listReceiptRows(expense)));
    await context.ports.photoFiles.writeFile(getPhotoFileName(expense.receiptPhotoId), image);
  }
  await upsertMoneyEntries(db, expenses);
}
