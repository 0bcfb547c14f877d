import { sumBy } from '../collections';
import type { MileageRate } from '../mileage';
import { calculateShareCents } from '../money';
import type { MoneyEntry } from '../money-entry';
import { classifyEntry } from './ledger';
import { summarizeAmounts, type TaxAmount, type TaxSummary } from './tax-summary';

/** The ledger's sources, grouped in SQL wherever that changes no rounding, so that a year loads quickly. */
export interface LedgerGroups {
  bookingPayments: { centsPerPayment: number; commissionBasisPoints: number; recordCount: number }[];
  cutPayments: { amountCents: number; recordCount: number }[];
  /** `entry` stands for the group: it has the sum of the amounts, and no text. */
  entries: { entry: MoneyEntry; recordCount: number }[];
  mileageYears: number[];
}

export interface PeriodSummary extends TaxSummary {
  trips: MoneyEntry[];
  distanceMiles: number;
}

function listGigPayAmounts({
  centsPerPayment,
  commissionBasisPoints,
  recordCount,
}: LedgerGroups['bookingPayments'][number]): TaxAmount[] {
  const gigPay: TaxAmount = { taxItem: 'gigPay', amountCents: centsPerPayment * recordCount, recordCount };
  const commissionCents = calculateShareCents(centsPerPayment, commissionBasisPoints) * recordCount;
  if (commissionCents === 0) return [gigPay];
  return [gigPay, { taxItem: 'commission', amountCents: commissionCents, recordCount }];
}

/** Gives the same figures as summarizing the whole ledger of the period. */
export function summarizeLedgerGroups(groups: LedgerGroups, mileageRates: MileageRate[]): PeriodSummary {
  const summary = summarizeAmounts([
    ...groups.bookingPayments.flatMap(listGigPayAmounts),
    ...groups.cutPayments.map((group): TaxAmount => ({ ...group, taxItem: 'cutPayments' })),
    ...groups.entries.map(({ entry, recordCount }) => ({
      ...classifyEntry(entry, groups.mileageYears, mileageRates),
      recordCount,
    })),
  ]);
  const trips = groups.entries.map((group) => group.entry).filter((entry) => entry.kind === 'mileage');
  return { ...summary, trips, distanceMiles: sumBy(trips, (trip) => trip.distanceMiles) };
}
