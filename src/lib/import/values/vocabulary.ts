import type { ExpenseCategory } from '../../money-entry';
import type { PaymentMethod } from '../../payment';

// Patterns for `classifyText`, so the more specific ones come first.

export const METHOD_PATTERNS: Record<PaymentMethod, RegExp> = {
  app: /app\b|venmo|paypal|revolut/,
  card: /card|square|stripe|visa|credit|debit/,
  transfer: /bank|zelle|transfer|wire|\bach\b|bacs|direct deposit/,
  check: /check|cheque/,
  cash: /cash/,
};

export const CATEGORY_PATTERNS: Partial<Record<ExpenseCategory, RegExp>> = {
  equipmentRent: /(equipment|gear|backline|\bpa) (rent|hire)/,
  repairs: /repair|maintenance/,
  insurance: /insurance/,
  office: /office|software|subscription|postage|\bphone|internet/,
  fuel: /fuel|\bgas|petrol|diesel/,
  parking: /parking|toll/,
  travel: /travel|hotel|lodging|accommodation|flight|airfare|transport|taxi|car rental|rental car/,
  spaceRent: /\brent\b|rehearsal|studio (rent|hire)/,
  meals: /meal|food|restaurant|dining|drink/,
  advertising: /advertis|marketing|promo|\bads?\b/,
  commission: /commission|agent|manager/,
  contractLabor: /contract labou?r|contractor|sidem[ae]n|\bsubs?\b/,
  professionalFees: /professional|legal|account(ant|ing)|lawyer/,
  licenses: /licen[sc]es?\b|permit|\bdues\b/,
  supplies: /suppl|strings|sticks|sheet music/,
  gear: /gear|equipment|instrument/,
};
