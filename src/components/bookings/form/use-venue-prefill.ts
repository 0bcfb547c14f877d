import { useState } from 'react';

import { describePrefill, EMPTY_BOOKING_FORM, PREFILLED_FIELD_NAMES } from '@/lib/booking-form';
import type { Venue } from '@/lib/venue';
import { type BookingDraft, getVenueDefaults } from '@/services/bookings/booking-draft';
import { useAction } from '@/state/actions';
import { useToday } from '@/state/settings';

import type { BookingFieldsProps } from './booking-form-props';

/** Sets the venue. On a new booking it also fills the times and pay that the user has not changed. */
export function useVenuePrefill(
  { getValues, setValue }: BookingFieldsProps['form'],
  draft: BookingDraft,
  isNewBooking: boolean,
) {
  const today = useToday();
  const [appliedDefaults, setAppliedDefaults] = useState(draft.venueDefaults);
  const [hint, setHint] = useState(
    draft.venueDefaults ? describePrefill(draft.venueDefaults, PREFILLED_FIELD_NAMES, today) : '',
  );

  const [chooseVenue] = useAction(async (context, venue: Venue) => {
    setValue('venueId', venue.id, { shouldDirty: true, shouldValidate: true });
    if (!isNewBooking) return;

    const defaults = await getVenueDefaults(context, venue);
    const untouchedValues = appliedDefaults ?? EMPTY_BOOKING_FORM;
    const untouchedNames = PREFILLED_FIELD_NAMES.filter((name) => getValues(name) === untouchedValues[name]);
    for (const name of untouchedNames) setValue(name, defaults[name]);
    setAppliedDefaults(defaults);
    setHint(describePrefill(defaults, untouchedNames, today));
  });

  return { hint, chooseVenue };
}
