import { useWatch } from 'react-hook-form';

import { describeUserShare } from '@/lib/band';
import { type BookingSummary, getBookingName } from '@/lib/booking';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { getEntryDraft } from '@/services/money/entry-draft';
import { useAction } from '@/state/actions';
import { openBookingPicker, useBookingView } from '@/state/bookings';
import { useBands } from '@/state/people';
import { useToday } from '@/state/settings';

import type { EntryFieldsProps } from './entry-form-props';
import { SelectBox } from '../../forms/SelectBox';
import { showMenu } from '../../overlays/prompts';

const TRIP_FIELD_NAMES = ['distance', 'destination', 'note'] as const;

/** Links the entry to a gig or, without one, attributes it to a band. */
export function LinkFields({ form: { control, getValues, setValue } }: EntryFieldsProps) {
  const [kind, bookingId, bandId] = useWatch({ control, name: ['kind', 'bookingId', 'bandId'] });
  const { data: booking } = useBookingView(bookingId ?? '');
  const { data: bands = [] } = useBands();
  const today = useToday();
  const isIncome = kind === 'income' || kind === 'tip';

  const [linkBooking] = useAction(async (context, { id }: BookingSummary) => {
    setValue('bookingId', id, { shouldDirty: true });
    const draft = await getEntryDraft(context, { kind, bookingId: id });
    for (const name of TRIP_FIELD_NAMES) if (getValues(name) === '') setValue(name, draft[name]);
    // Tips and trips belong to the day of the gig. A payment or a purchase can fall on any day.
    if ((kind === 'tip' || kind === 'mileage') && getValues('date') === today) setValue('date', draft.date);
  });

  async function chooseBand() {
    const options = bands.map((band) => ({
      value: band.id,
      label: band.name,
      description: isIncome ? `You keep ${describeUserShare(band)}` : undefined,
    }));
    const chosenId = await showMenu({ title: 'Band', options, selectedValue: bandId ?? '' });
    if (chosenId) setValue('bandId', chosenId, { shouldDirty: true });
  }

  return (
    <>
      <SelectBox
        label="Gig"
        icon="calendar"
        iconColor="booked"
        valueText={booking ? joinParts([getBookingName(booking), formatShortDate(booking.date, today)]) : ''}
        placeholder="Not linked to a gig"
        onPress={() => openBookingPicker(linkBooking)}
        onClear={() => setValue('bookingId', null, { shouldDirty: true })}
      />
      {bookingId === null && bands.length > 0 && (
        <SelectBox
          label="Band"
          icon="users"
          iconColor="person"
          valueText={bands.find((band) => band.id === bandId)?.name ?? ''}
          placeholder="Just me"
          hint={
            isIncome && bandId ? 'Enter the full amount. Only your share counts in your books.' : undefined
          }
          onPress={chooseBand}
          onClear={() => setValue('bandId', null, { shouldDirty: true })}
        />
      )}
    </>
  );
}
