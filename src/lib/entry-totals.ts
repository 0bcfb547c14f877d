import { calculateMileageCents, type MileageRate } from './mileage';
import { getCountedCents, type MoneyEntry } from './money-entry';

export interface EntryTotals {
  tipsCents: number;
  otherIncomeCents: number;
  /** Excludes automatic commission entries, because commission is counted from the booking. */
  expensesCents: number;
  distanceMiles: number;
  mileageCents: number;
}

export function calculateEntryTotals(entries: MoneyEntry[], mileageRates: MileageRate[]): EntryTotals {
  const totals = { tipsCents: 0, otherIncomeCents: 0, expensesCents: 0, distanceMiles: 0, mileageCents: 0 };
  for (const entry of entries) {
    if (entry.kind === 'tip') totals.tipsCents += getCountedCents(entry);
    if (entry.kind === 'income') totals.otherIncomeCents += getCountedCents(entry);
    if (entry.kind === 'expense' && !entry.isAutomatic) totals.expensesCents += getCountedCents(entry);
    if (entry.kind === 'mileage') {
      totals.distanceMiles += entry.distanceMiles;
      totals.mileageCents += calculateMileageCents(entry, mileageRates);
    }
  }
  return totals;
}
