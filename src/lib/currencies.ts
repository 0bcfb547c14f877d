/** ISO 4217 codes offered in Settings, beside the phone's own currency. */
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  ARS: 'Argentine peso',
  BRL: 'Brazilian real',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
};

/** Returns a label per currency code, with `preferredCodes` first. */
export function getCurrencyLabels(preferredCodes: string[]): Record<string, string> {
  const codes = [...preferredCodes, ...Object.keys(CURRENCY_NAMES)];
  return Object.fromEntries(
    codes.map((code) => [code, code in CURRENCY_NAMES ? `${CURRENCY_NAMES[code]} (${code})` : code]),
  );
}
