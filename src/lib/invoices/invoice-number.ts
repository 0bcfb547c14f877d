export const FIRST_INVOICE_NUMBER = 'INV-0001';

/** Increments the last run of digits and keeps its width: "INV-0099" gives "INV-0100", "A" gives "A-2". */
export function incrementInvoiceNumber(number: string): string {
  const match = /^(.*?)(\d+)(\D*)$/.exec(number);
  if (!match) return `${number}-2`;
  const [, prefix = '', digits = '', suffix = ''] = match;
  return prefix + String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0') + suffix;
}
