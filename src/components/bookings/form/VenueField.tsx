import { useController } from 'react-hook-form';

import type { Venue } from '@/lib/venue';
import { openVenuePicker, useRecentVenues, useVenue } from '@/state/venues';

import type { BookingFieldsProps } from './booking-form-props';
import { Chip } from '../../Chip';
import { ChipScroller } from '../../ChipScroller';
import { SelectBox } from '../../forms/SelectBox';

interface VenueFieldProps extends BookingFieldsProps {
  hint: string;
  onChoose: (venue: Venue) => void;
}

export function VenueField({ form: { control }, hint, onChoose }: VenueFieldProps) {
  const { field, fieldState } = useController({ control, name: 'venueId' });
  const { data: venue } = useVenue(field.value);
  const { data: recentVenues = [] } = useRecentVenues();
  return (
    <>
      <SelectBox
        label="Venue"
        valueText={venue?.name ?? ''}
        placeholder="Choose or add a venue"
        icon="map-pin"
        iconColor="booked"
        hint={hint}
        errorMessage={fieldState.error?.message}
        onPress={() => openVenuePicker(onChoose)}
      />
      {field.value === '' && recentVenues.length > 0 && (
        <ChipScroller>
          {recentVenues.map((recentVenue) => (
            <Chip key={recentVenue.id} label={recentVenue.name} onPress={() => onChoose(recentVenue)} />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
