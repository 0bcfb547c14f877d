import { isBookingOutdoor } from '@/lib/booking';
import { joinParts } from '@/lib/text';
import { useFormatter } from '@/state/settings';
import { openVenue } from '@/state/venues';

import type { BookingProps } from './booking-props';
import { IconButton } from '../../IconButton';
import { ListRow } from '../../ListRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';
import { useDirections } from '../../venues/use-directions';

export function BookingDetails({ booking }: BookingProps) {
  const { venue, arrivalTime, clientName } = booking;
  const { formatBookingTimes } = useFormatter();
  const openDirections = useDirections(venue);
  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        <ListRow
          icon="map-pin"
          iconColor="booked"
          title={venue.name}
          subtitle={joinParts([venue.address, isBookingOutdoor(booking, venue) && 'Outdoor'])}
          trailing={<IconButton icon="navigation" label="Directions" onPress={openDirections} />}
          onPress={() => openVenue(venue.id)}
        />
        {arrivalTime !== null && (
          <ListRow
            icon="clock"
            iconColor="date"
            title={`Arrive by ${formatBookingTimes({ ...booking, startTime: arrivalTime, endTime: null })}`}
          />
        )}
        {clientName !== '' && (
          <ListRow icon="briefcase" iconColor="person" title={clientName} subtitle="Client" />
        )}
      </RowGroup>
    </>
  );
}
