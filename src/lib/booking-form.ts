import { z } from 'zod';

import { type Band, clearInvalidPercents } from './band';
import { BOOKING_REMINDER_KINDS, BOOKING_TYPES, type BookingDetail, CALENDAR_FIELDS } from './booking';
import { type BookingInput, DEFAULT_BOOKING_INPUT, getBookingInput, getCutTerms } from './booking-input';
import { getMinutesOfDay } from './booking-times';
import type { CalendarDate, WallTime } from './calendar-date';
import { describeShareOverflow } from './cuts';
import { formatShortDate } from './date-format';
import {
  amountOrZeroField,
  dateField,
  notesField,
  optionalNameField,
  optionalPercentField,
  optionalTimeField,
} from './fields';
import { getCutRow, getMemberRow, lineupRowSchema } from './lineup-form';
import { formatAmountInput, formatPercentInput } from './money';
import { MAX_REPEAT_COUNT, NO_REPEAT, type Repeat, REPEAT_FREQUENCIES, type RepeatFrequency } from './repeat';
import { joinParts } from './text';

/** Returns null when `countText` is not a valid number of dates. */
export function parseRepeat(frequency: RepeatFrequency, countText: string): Repeat | null {
  if (frequency === 'never') return NO_REPEAT;
  const count = /^\s*\d+\s*$/.test(countText) ? Number(countText) : 0;
  return count >= 2 && count <= MAX_REPEAT_COUNT ? { frequency, count } : null;
}

/** An arrival after the start means the previous day. More than 12 hours early, it is a typing mistake. */
function isArrivalLate(arrivalTime: WallTime | null, startTime: WallTime | null): boolean {
  if (!arrivalTime || !startTime) return false;
  const delayMinutes = getMinutesOfDay(arrivalTime) - getMinutesOfDay(startTime);
  return delayMinutes > 0 && delayMinutes < 12 * 60;
}

const bookingFieldsSchema = z.object({
  venueId: z.string().min(1, 'Choose a venue.'),
  title: optionalNameField,
  clientName: optionalNameField,
  notes: notesField,
  date: dateField,
  arrivalTime: optionalTimeField,
  startTime: optionalTimeField,
  endTime: optionalTimeField,
  repeatFrequency: z.enum(REPEAT_FREQUENCIES),
  repeatCount: z.string(),
  payCents: amountOrZeroField,
  commissionOverrideBasisPoints: optionalPercentField,
  type: z.enum(BOOKING_TYPES),
  bandId: z.string().nullable(),
  isSplitEvenly: z.boolean(),
  lineup: z.array(lineupRowSchema),
  outdoorOverride: z.boolean().nullable(),
  reminderKinds: z.array(z.enum(BOOKING_REMINDER_KINDS)),
  calendarId: z.string().nullable(),
  calendarFields: z.array(z.enum(CALENDAR_FIELDS)),
});

export type BookingFormValues = z.input<typeof bookingFieldsSchema>;

export const bookingFormSchema = z
  .custom<BookingFormValues>()
  .transform((values) =>
    values.isSplitEvenly ? { ...values, lineup: clearInvalidPercents(values.lineup) } : values,
  )
  .pipe(bookingFieldsSchema)
  .transform(({ repeatFrequency, repeatCount, lineup, ...fields }, context) => {
    function addError(fieldName: string, message: string) {
      context.addIssue({ code: 'custom', path: [fieldName], message });
    }
    const repeat = parseRepeat(repeatFrequency, repeatCount);
    const overflowMessage = describeShareOverflow(lineup.filter((row) => !row.isManual));

    if (!repeat) addError('repeatCount', `Enter a number of gigs from 2 to ${MAX_REPEAT_COUNT}.`);
    if (overflowMessage && !fields.isSplitEvenly) addError('lineup', overflowMessage);
    if (isArrivalLate(fields.arrivalTime, fields.startTime))
      addError('arrivalTime', 'This is after the start.');

    const input: BookingInput = { ...fields, lineup: lineup.map(getCutTerms) };
    return repeat ? { input, repeat } : z.NEVER;
  });

export type BookingFormOutput = z.output<typeof bookingFormSchema>;

export const PREFILLED_FIELD_NAMES = ['arrivalTime', 'startTime', 'endTime', 'payCents'] as const;
type PrefilledFieldName = (typeof PREFILLED_FIELD_NAMES)[number];

/** The times and pay that a new booking at a venue starts with. */
export interface VenueDefaults extends Pick<BookingFormValues, PrefilledFieldName> {
  /** The date of the booking that the values come from; null when the pay is the venue's typical pay. */
  sourceDate: CalendarDate | null;
}

/** Tells the user which of `fieldNames` took a value from `defaults`. Returns "" when none did. */
export function describePrefill(
  defaults: VenueDefaults,
  fieldNames: readonly PrefilledFieldName[],
  today: CalendarDate,
): string {
  const filledNames = fieldNames.filter((name) => defaults[name]);
  const subject = joinParts(
    [filledNames.some((name) => name !== 'payCents') && 'times', filledNames.includes('payCents') && 'pay'],
    ' and ',
  );
  if (subject === '') return '';
  return defaults.sourceDate
    ? `Filled in the ${subject} from your ${formatShortDate(defaults.sourceDate, today)} gig here.`
    : 'Filled in this venue’s usual pay.';
}

function formatBookingInput(input: BookingInput): BookingFormValues {
  return {
    ...input,
    repeatFrequency: 'never',
    repeatCount: '8',
    payCents: formatAmountInput(input.payCents || null),
    commissionOverrideBasisPoints: formatPercentInput(input.commissionOverrideBasisPoints),
    lineup: [],
  };
}

export const EMPTY_BOOKING_FORM = formatBookingInput(DEFAULT_BOOKING_INPUT);

export function getBookingFormValues(booking: BookingDetail): BookingFormValues {
  return { ...formatBookingInput(getBookingInput(booking)), lineup: booking.cuts.map(getCutRow) };
}

/** "Book again": the same terms without a date. `band` brings its current members and percentages. */
export function getRebookingFormValues(booking: BookingDetail, band: Band | null): BookingFormValues {
  const values = { ...getBookingFormValues(booking), date: '' };
  if (band) return { ...values, isSplitEvenly: band.isSplitEvenly, lineup: band.members.map(getMemberRow) };
  const lineup = booking.type === 'solo' ? [] : values.lineup;
  return { ...values, lineup: lineup.map((row) => ({ ...row, hasPayments: false })) };
}
