import { z } from 'zod';

import type { BookingDetail } from '../booking';
import { distanceField } from '../distance';
import { amountOrZeroField, dateField } from '../fields';
import { buildMoneyEntry, GIG_TRIP_PURPOSE, type MoneyEntry } from '../money-entry';
import { reminderDaysField } from '../outreach';
import { PAYMENT_METHODS } from '../payment';

export const wrapUpFormSchema = z
  .object({
    /** How much of the open balance was received. */
    receivedPart: z.enum(['full', 'part', 'none']),
    partCents: amountOrZeroField,
    method: z.enum(PAYMENT_METHODS),
    /** The date of every payment that the form records. */
    paymentDate: dateField,
    tipsCents: amountOrZeroField,
    /** There and back, in the user's unit. */
    distance: distanceField,
    paidCutIds: z.array(z.string()),
    cutMethod: z.enum(PAYMENT_METHODS),
    reminderDays: reminderDaysField,
  })
  .refine((input) => input.receivedPart !== 'part' || input.partCents > 0, {
    path: ['partCents'],
    error: 'Enter what they paid.',
  });

export type WrapUpFormValues = z.input<typeof wrapUpFormSchema>;
export type WrapUpInput = z.output<typeof wrapUpFormSchema>;

/** Builds the tips and the trip of `booking`, leaving out one that is 0 or that the booking already has. */
export function buildWrapUpEntries(
  booking: BookingDetail,
  amounts: { tipsCents: number; distanceMiles: number },
  createId: () => string,
): MoneyEntry[] {
  const link = { bookingId: booking.id, date: booking.date };
  const entries = [
    buildMoneyEntry({ ...link, id: createId(), kind: 'tip', amountCents: amounts.tipsCents }),
    buildMoneyEntry({
      ...link,
      id: createId(),
      kind: 'mileage',
      distanceMiles: amounts.distanceMiles,
      isRoundTrip: true,
      destination: booking.venueName,
      note: GIG_TRIP_PURPOSE,
    }),
  ];
  return entries
    .filter((entry) => entry.amountCents > 0 || entry.distanceMiles > 0)
    .filter((entry) => !booking.entries.some((existing) => existing.kind === entry.kind));
}
