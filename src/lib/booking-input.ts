import type { Booking, BookingDetail } from './booking';
import { calculateInstants } from './booking-times';
import { countDaysBetween, shiftDate } from './calendar-date';
import type { CutTerms } from './cuts';

/** The part of a booking that the user edits. */
export interface BookingInput extends Pick<
  Booking,
  | 'venueId'
  | 'title'
  | 'clientName'
  | 'notes'
  | 'date'
  | 'arrivalTime'
  | 'startTime'
  | 'endTime'
  | 'payCents'
  | 'type'
  | 'bandId'
  | 'isSplitEvenly'
  | 'outdoorOverride'
  | 'reminderKinds'
  | 'calendarId'
  | 'calendarFields'
> {
  /** Null takes the default rate. */
  commissionOverrideBasisPoints: number | null;
  lineup: CutTerms[];
}

export const DEFAULT_BOOKING_INPUT: BookingInput = {
  venueId: '',
  title: '',
  clientName: '',
  notes: '',
  date: '',
  arrivalTime: null,
  startTime: null,
  endTime: null,
  payCents: 0,
  type: 'solo',
  bandId: null,
  isSplitEvenly: false,
  outdoorOverride: null,
  reminderKinds: ['dayOf', 'arrival', 'leaveNow', 'wrapUp'],
  calendarId: null,
  calendarFields: ['title', 'venue', 'times', 'notes'],
  commissionOverrideBasisPoints: null,
  lineup: [],
};

export function getBookingInput(booking: BookingDetail): BookingInput {
  return {
    venueId: booking.venueId,
    title: booking.title,
    clientName: booking.clientName,
    notes: booking.notes,
    date: booking.date,
    arrivalTime: booking.arrivalTime,
    startTime: booking.startTime,
    endTime: booking.endTime,
    payCents: booking.payCents,
    type: booking.type,
    bandId: booking.bandId,
    isSplitEvenly: booking.isSplitEvenly,
    outdoorOverride: booking.outdoorOverride,
    reminderKinds: booking.reminderKinds,
    calendarId: booking.calendarId,
    calendarFields: booking.calendarFields,
    commissionOverrideBasisPoints: booking.hasCommissionOverride ? booking.commissionBasisPoints : null,
    lineup: booking.cuts.map(getCutTerms),
  };
}

/** The amount of a percent cut is derived, so its terms carry 0 and compare equal at any pay. */
export function getCutTerms({ personId, shareBasisPoints, amountCents, isManual }: CutTerms): CutTerms {
  return { personId, shareBasisPoints, amountCents: isManual ? amountCents : 0, isManual };
}

/** The rate that applies without an override. A booking that is no longer open keeps the rate that it had. */
export function getFallbackCommissionBasisPoints(
  booking: Booking | undefined,
  defaultBasisPoints: number,
): number {
  const keepsRate = booking && booking.status !== 'booked' && !booking.hasCommissionOverride;
  return keepsRate ? booking.commissionBasisPoints : defaultBasisPoints;
}

interface BookingAttributes extends Pick<Booking, 'id' | 'status' | 'seriesId' | 'timeZone'> {
  fallbackCommissionBasisPoints: number;
}

export function buildBooking(input: BookingInput, attributes: BookingAttributes): Booking {
  const { lineup, commissionOverrideBasisPoints, ...inputFields } = input;
  const { fallbackCommissionBasisPoints, ...attributeFields } = attributes;
  return {
    ...inputFields,
    ...attributeFields,
    ...calculateInstants({ ...input, timeZone: attributes.timeZone }),
    bandId: input.type === 'solo' ? null : input.bandId,
    commissionBasisPoints: commissionOverrideBasisPoints ?? fallbackCommissionBasisPoints,
    hasCommissionOverride: commissionOverrideBasisPoints !== null,
  };
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A change of people replaces the `later` lineup. A change of terms reaches only that person's cut. */
function applyLineupEdit(later: CutTerms[], before: CutTerms[], after: CutTerms[]): CutTerms[] {
  const [personIdsBefore, personIdsAfter] = [before, after].map((lineup) =>
    lineup.map((terms) => terms.personId),
  );
  if (!isEqual(personIdsBefore, personIdsAfter)) return after;
  const changedTerms = after.filter((terms, index) => !isEqual(terms, before[index]));
  return later.map((own) => changedTerms.find((terms) => terms.personId === own.personId) ?? own);
}

/**
 * Applies the edit from `before` to `after` to a later booking of the same series. Fields that the
 * edit left alone keep their own values, and a moved date moves by the same number of days.
 */
export function applySeriesEdit(
  later: BookingInput,
  before: BookingInput,
  after: BookingInput,
): BookingInput {
  const changedFields = Object.entries(after).filter(
    ([key, value]) => !isEqual(value, before[key as keyof BookingInput]),
  );
  return {
    ...later,
    ...Object.fromEntries(changedFields),
    date: shiftDate(later.date, countDaysBetween(before.date, after.date)),
    lineup: applyLineupEdit(later.lineup, before.lineup, after.lineup),
  };
}

/** Removes the cuts that outlast a change of band or to solo only because `booking` has payments on them. */
export function omitSurvivingCuts(input: BookingInput, booking: BookingDetail): BookingInput {
  if (input.type !== 'solo' && input.bandId === booking.bandId) return input;
  const paidPersonIds = booking.cuts.filter((cut) => cut.payments.length > 0).map((cut) => cut.personId);
  return {
    ...input,
    lineup: input.lineup.filter((terms) => !(terms.isManual && paidPersonIds.includes(terms.personId))),
  };
}
