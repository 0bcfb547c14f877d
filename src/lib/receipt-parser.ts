import type { CalendarDate } from './calendar-date';
import type { DateOrder } from './receipts/date-order';
import { findReceiptDate } from './receipts/receipt-date';
import { findTotalCents } from './receipts/receipt-total';
import { findVendor } from './receipts/receipt-vendor';
import type { TextLine } from './receipts/text-line';
import { groupIntoRows } from './receipts/text-rows';

/** A field is null when the receipt does not state it clearly. */
export interface ParsedReceipt {
  vendor: string | null;
  date: CalendarDate | null;
  totalCents: number | null;
}

/** `lines` may be in any order. `dateOrder` decides dates such as 03/04/27. */
export function parseReceipt(lines: readonly TextLine[], dateOrder: DateOrder): ParsedReceipt {
  const rows = groupIntoRows(lines);
  const rowTexts = rows.map((row) => row.text.toUpperCase());
  return {
    vendor: findVendor(rows),
    date: findReceiptDate(rowTexts, dateOrder),
    totalCents: findTotalCents(rowTexts),
  };
}
