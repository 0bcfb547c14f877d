import { selectLastExpenseAtVendor } from '@/db/receipts';
import { shiftDate } from '@/lib/calendar-date';
import { requireRecord } from '@/lib/errors';
import { formatAmountInput } from '@/lib/money';
import { parseReceipt } from '@/lib/receipt-parser';
import { getDateOrder } from '@/lib/receipts/date-order';
import { formatVendorName, type ScannedValues } from '@/lib/receipts/scanned-values';

import { getToday, type ServiceContext } from '../context';
import { getReceiptPhotoUri } from './photos';

/** A vendor that the user has paid before keeps the user's spelling and category. */
async function getVendorValues({ database }: ServiceContext, printedName: string): Promise<ScannedValues> {
  const vendor = formatVendorName(printedName);
  const lastExpense = await database.runQuery((db) => selectLastExpenseAtVendor(db, vendor));
  return { vendor: lastExpense?.vendor ?? vendor, category: lastExpense?.category ?? undefined };
}

/** Reads a stored photo into values for the expense form. */
export async function scanReceipt(context: ServiceContext, photoId: string): Promise<ScannedValues> {
  const { device, textRecognizer } = context.ports;
  const photoUri = requireRecord(await getReceiptPhotoUri(context, photoId), 'photo');
  const lines = await textRecognizer.recognizeText(photoUri);
  const { vendor, date, totalCents } = parseReceipt(lines, getDateOrder(device.getLocale().languageTag));
  // The shop can be in a time zone where it is tomorrow. Any later date was misread.
  const latestDate = shiftDate(getToday(context), 1);
  return {
    amountCents: formatAmountInput(totalCents) || undefined,
    date: date !== null && date <= latestDate ? date : undefined,
    ...(vendor !== null && (await getVendorValues(context, vendor))),
  };
}
