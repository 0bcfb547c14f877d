import { EXPENSE_CATEGORY_LABELS } from '../money-entry';

/** What a record counts as on the tax return. */
export const TAX_ITEM_LABELS = {
  gigPay: 'Gig pay',
  tips: 'Tips',
  otherIncome: 'Other income',
  mileage: 'Mileage',
  cutPayments: 'Bandmates',
  ...EXPENSE_CATEGORY_LABELS,
  meals: 'Meals, in full',
  /** Fuel bought in a year that has mileage, whose rate already covers it. */
  undeductedFuel: 'Fuel, not deducted',
};

export type TaxItem = keyof typeof TAX_ITEM_LABELS;
export const TAX_ITEMS = Object.keys(TAX_ITEM_LABELS) as TaxItem[];

/** In the order of the form. */
export const TAX_LINES = [
  { id: '1', label: 'Gross receipts' },
  { id: '8', label: 'Advertising' },
  { id: '9', label: 'Car and truck' },
  { id: '10', label: 'Commissions and fees' },
  { id: '11', label: 'Contract labor' },
  { id: '13', label: 'Gear' },
  { id: '15', label: 'Insurance' },
  { id: '17', label: 'Legal and professional' },
  { id: '18', label: 'Office expense' },
  { id: '20a', label: 'Equipment rent' },
  { id: '20b', label: 'Space rent' },
  { id: '21', label: 'Repairs' },
  { id: '22', label: 'Supplies' },
  { id: '23', label: 'Taxes and licenses' },
  { id: '24a', label: 'Travel' },
  { id: '24b', label: 'Meals' },
  { id: 'V', label: 'Other expenses' },
] as const;

export type TaxLineId = (typeof TAX_LINES)[number]['id'];

export const RECEIPTS_LINE_ID = '1';

export const TAX_LINE_IDS_BY_ITEM: Record<TaxItem, TaxLineId> = {
  gigPay: RECEIPTS_LINE_ID,
  tips: RECEIPTS_LINE_ID,
  otherIncome: RECEIPTS_LINE_ID,
  advertising: '8',
  mileage: '9',
  fuel: '9',
  undeductedFuel: '9',
  parking: '9',
  commission: '10',
  cutPayments: '11',
  contractLabor: '11',
  gear: '13',
  insurance: '15',
  professionalFees: '17',
  office: '18',
  equipmentRent: '20a',
  spaceRent: '20b',
  repairs: '21',
  supplies: '22',
  licenses: '23',
  travel: '24a',
  meals: '24b',
  other: 'V',
};

/** "Line 24b" or "Part V". */
export function formatTaxLineNumber(lineId: TaxLineId): string {
  return `${lineId === 'V' ? 'Part' : 'Line'} ${lineId}`;
}
