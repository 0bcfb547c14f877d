import type { EntryFormValues } from '../entry-form';
import { formatList, joinParts } from '../text';

export const SCANNED_FIELD_NAMES = ['amountCents', 'date', 'vendor', 'category'] as const;
export type ScannedFieldName = (typeof SCANNED_FIELD_NAMES)[number];

/** Values for the expense form. A field that could not be read is undefined. */
export type ScannedValues = Partial<Pick<EntryFormValues, ScannedFieldName>>;

const FIELD_LABELS: Record<ScannedFieldName, string> = {
  amountCents: 'amount',
  date: 'date',
  vendor: 'shop',
  category: 'category',
};

/** "JOE'S BBQ" becomes "Joe's BBQ". A name that has lower-case letters is printed as its owner spells it. */
export function formatVendorName(printedName: string): string {
  if (printedName !== printedName.toUpperCase()) return printedName;
  return printedName.replace(/\p{L}[\p{L}'’]*/gu, (word) =>
    /[AEIOUY]/.test(word) ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}

function formatFieldList(names: ScannedFieldName[]): string {
  return formatList(names.map((name) => FIELD_LABELS[name]));
}

/** Tells the user which fields to check, and which are left to enter. */
export function describeScan(filledNames: ScannedFieldName[], unreadNames: ScannedFieldName[]): string {
  if (filledNames.length + unreadNames.length === 0) return 'What you entered was kept.';
  return joinParts(
    [
      filledNames.length > 0 && `Check the ${formatFieldList(filledNames)}.`,
      unreadNames.length > 0 && `Enter the ${formatFieldList(unreadNames)} yourself.`,
    ],
    ' ',
  );
}
