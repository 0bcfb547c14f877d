import type { CalendarDate, CalendarMonth } from './calendar-date';
import { divideRoundingHalfUp } from './money';

export const MONEY_ENTRY_KINDS = ['income', 'expense', 'tip', 'mileage'] as const;
export type MoneyEntryKind = (typeof MONEY_ENTRY_KINDS)[number];

export const MONEY_ENTRY_KIND_LABELS: Record<MoneyEntryKind, string> = {
  income: 'Income',
  expense: 'Expense',
  tip: 'Tips',
  mileage: 'Miles',
};

/** The purpose that a mileage entry for a gig starts with. */
export const GIG_TRIP_PURPOSE = 'Gig';

/** The free limit that an entry of `kind` counts toward. */
export function getEntryFeature(kind: MoneyEntryKind) {
  return kind === 'mileage' ? 'mileageEntries' : 'moneyEntries';
}

export const EXPENSE_CATEGORY_LABELS = {
  gear: 'Gear',
  supplies: 'Supplies',
  meals: 'Meals',
  fuel: 'Fuel',
  parking: 'Parking and tolls',
  travel: 'Travel',
  advertising: 'Advertising',
  repairs: 'Repairs',
  equipmentRent: 'Equipment rent',
  spaceRent: 'Space rent',
  commission: 'Commission',
  contractLabor: 'Contract labor',
  insurance: 'Insurance',
  professionalFees: 'Professional fees',
  office: 'Office',
  licenses: 'Licenses',
  other: 'Other',
};

export type ExpenseCategory = keyof typeof EXPENSE_CATEGORY_LABELS;
export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_CATEGORY_LABELS) as ExpenseCategory[];

export interface MoneyEntry {
  id: string;
  kind: MoneyEntryKind;
  date: CalendarDate;
  bookingId: string | null;
  bandId: string | null;
  /** The full amount. Negative for a refunded expense, 0 for mileage. */
  amountCents: number;
  /**
   * The user's share of band income at the time of entry; 1/1 for every other entry. It is a
   * fraction because basis points cannot express an even three-way split.
   */
  shareNumerator: number;
  shareDenominator: number;
  /** Set for expenses only. */
  category: ExpenseCategory | null;
  /** The vendor of an expense, or the payer of income. */
  vendor: string;
  /** For mileage, the purpose of the trip. */
  note: string;
  /** The whole distance driven: both ways for a round trip. */
  distanceMiles: number;
  isRoundTrip: boolean;
  destination: string;
  receiptPhotoId: string | null;
  /** True for the read-only entry that mirrors a booking's commission. */
  isAutomatic: boolean;
}

export interface EntryFilter {
  kind: MoneyEntryKind | null;
  category: ExpenseCategory | null;
  month: CalendarMonth | null;
}

export const NO_ENTRY_FILTER: EntryFilter = { kind: null, category: null, month: null };

export function buildMoneyEntry(
  fields: Pick<MoneyEntry, 'id' | 'kind' | 'date'> & Partial<MoneyEntry>,
): MoneyEntry {
  return {
    bookingId: null,
    bandId: null,
    amountCents: 0,
    shareNumerator: 1,
    shareDenominator: 1,
    category: null,
    vendor: '',
    note: '',
    distanceMiles: 0,
    isRoundTrip: false,
    destination: '',
    receiptPhotoId: null,
    isAutomatic: false,
    ...fields,
  };
}

/** The part of the entry's amount that counts in the user's books. */
export function getCountedCents(entry: MoneyEntry): number {
  return divideRoundingHalfUp(entry.amountCents * entry.shareNumerator, entry.shareDenominator);
}

export function getMoneyEntryName(entry: MoneyEntry): string {
  switch (entry.kind) {
    case 'tip':
      return 'Tips';
    case 'mileage':
      return entry.isRoundTrip ? 'Round trip' : 'One way';
    case 'income':
      return entry.vendor || 'Other income';
    case 'expense':
      return entry.vendor || EXPENSE_CATEGORY_LABELS[entry.category ?? 'other'];
  }
}
