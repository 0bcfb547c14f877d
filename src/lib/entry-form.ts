import { z } from 'zod';

import type { Band } from './band';
import { calculateUserShareBasisPoints } from './cuts';
import { distanceField, formatDistanceInput } from './distance';
import { amountOrZeroField, dateField, notesField, optionalNameField } from './fields';
import { convertToMiles, type DistanceUnit } from './locale';
import { formatAmountInput, FULL_SHARE_BASIS_POINTS } from './money';
import { buildMoneyEntry, EXPENSE_CATEGORIES, MONEY_ENTRY_KINDS, type MoneyEntry } from './money-entry';
import { PAYMENT_METHODS } from './payment';

const entryFieldsSchema = z.object({
  kind: z.enum(MONEY_ENTRY_KINDS),
  date: dateField,
  bookingId: z.string().nullable(),
  bandId: z.string().nullable(),
  /** Asked for income that is linked to a gig. Gig pay is saved as a `BookingPayment`. */
  incomeType: z.enum(['gigPay', 'other']).nullable(),
  method: z.enum(PAYMENT_METHODS),
  amountCents: amountOrZeroField,
  isRefund: z.boolean(),
  category: z.enum(EXPENSE_CATEGORIES),
  vendor: optionalNameField,
  note: notesField,
  /** One way, in the user's unit. */
  distance: distanceField,
  isRoundTrip: z.boolean(),
  destination: optionalNameField,
  receiptPhotoId: z.string().nullable(),
});

export type EntryFormValues = z.input<typeof entryFieldsSchema>;
export type EntryInput = z.output<typeof entryFieldsSchema>;

/** Text that was typed under another kind is hidden, so it must not fail the validation. */
function clearHiddenFields(values: EntryFormValues): EntryFormValues {
  return values.kind === 'mileage'
    ? { ...values, amountCents: '', vendor: '' }
    : { ...values, distance: '', destination: '' };
}

export function isLinkedIncome({ kind, bookingId }: Pick<EntryInput, 'kind' | 'bookingId'>): boolean {
  return kind === 'income' && bookingId !== null;
}

export function isGigPay(fields: Pick<EntryInput, 'kind' | 'bookingId' | 'incomeType'>): boolean {
  return isLinkedIncome(fields) && fields.incomeType === 'gigPay';
}

export const entryFormSchema = z
  .custom<EntryFormValues>()
  .transform(clearHiddenFields)
  .pipe(entryFieldsSchema)
  .refine((input) => input.kind === 'mileage' || input.amountCents > 0, {
    path: ['amountCents'],
    error: 'Enter an amount.',
  })
  .refine((input) => input.kind !== 'mileage' || input.distance > 0, {
    path: ['distance'],
    error: 'Enter a distance.',
  })
  .refine((input) => !isLinkedIncome(input) || input.incomeType !== null, {
    path: ['incomeType'],
    error: 'Choose one, so it isn’t counted twice.',
  });

function formatOneWayDistance(entry: MoneyEntry, unit: DistanceUnit): string {
  return formatDistanceInput(entry.distanceMiles / (entry.isRoundTrip ? 2 : 1), unit);
}

export function getEntryFormValues(entry: MoneyEntry, unit: DistanceUnit): EntryFormValues {
  return {
    kind: entry.kind,
    date: entry.date,
    bookingId: entry.bookingId,
    bandId: entry.bandId,
    incomeType: 'other',
    method: 'cash',
    amountCents: formatAmountInput(Math.abs(entry.amountCents) || null),
    isRefund: entry.amountCents < 0,
    category: entry.category ?? 'supplies',
    vendor: entry.vendor,
    note: entry.note,
    distance: formatOneWayDistance(entry, unit),
    isRoundTrip: entry.isRoundTrip,
    destination: entry.destination,
    receiptPhotoId: entry.receiptPhotoId,
  };
}

type EntryShare = Pick<MoneyEntry, 'shareNumerator' | 'shareDenominator'>;

function getBandShare(band: Band | null): EntryShare {
  if (!band) return { shareNumerator: 1, shareDenominator: 1 };
  return band.isSplitEvenly
    ? { shareNumerator: 1, shareDenominator: band.members.length + 1 }
    : {
        shareNumerator: calculateUserShareBasisPoints(band.members),
        shareDenominator: FULL_SHARE_BASIS_POINTS,
      };
}

interface EntryAttributes {
  id: string;
  distanceUnit: DistanceUnit;
  /** The band that the input names. */
  band: Band | null;
  /** The stored entry, when it is being edited. */
  existing: MoneyEntry | null;
}

/** Standalone income keeps the share from its time of entry for as long as its band stays the same. */
function getIncomeShare(input: EntryInput, { band, existing }: EntryAttributes): EntryShare {
  if (input.bookingId !== null) return getBandShare(null);
  if (existing?.bookingId !== null || existing.bandId !== input.bandId) return getBandShare(band);
  return { shareNumerator: existing.shareNumerator, shareDenominator: existing.shareDenominator };
}

/** An unchanged distance keeps its stored value, which a conversion to the display unit and back would round. */
function getDistanceMiles(
  { distance, isRoundTrip }: EntryInput,
  { existing, distanceUnit }: EntryAttributes,
): number {
  const isUnchanged =
    existing?.isRoundTrip === isRoundTrip &&
    Number(formatOneWayDistance(existing, distanceUnit)) === distance;
  return isUnchanged
    ? existing.distanceMiles
    : convertToMiles(distance * (isRoundTrip ? 2 : 1), distanceUnit);
}

/** Keeps the fields of `input` that its kind uses. */
export function buildEntryFromInput(input: EntryInput, attributes: EntryAttributes): MoneyEntry {
  const { kind, date, bookingId, note, vendor, amountCents } = input;
  const common = {
    id: attributes.id,
    kind,
    date,
    bookingId,
    note,
    bandId: bookingId === null ? input.bandId : null,
  };
  switch (kind) {
    case 'mileage':
      return buildMoneyEntry({
        ...common,
        distanceMiles: getDistanceMiles(input, attributes),
        isRoundTrip: input.isRoundTrip,
        destination: input.destination,
      });
    case 'expense':
      return buildMoneyEntry({
        ...common,
        vendor,
        amountCents: input.isRefund ? -amountCents : amountCents,
        category: input.category,
        receiptPhotoId: input.receiptPhotoId,
      });
    case 'income':
      return buildMoneyEntry({ ...common, vendor, amountCents, ...getIncomeShare(input, attributes) });
    case 'tip':
      return buildMoneyEntry({ ...common, amountCents, ...getIncomeShare(input, attributes) });
  }
}
