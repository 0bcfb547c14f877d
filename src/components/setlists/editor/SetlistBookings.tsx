import { getBookingName } from '@/lib/booking';
import { formatShortDate } from '@/lib/date-format';
import { calculateTotals, getEntries, type Setlist } from '@/lib/setlists/setlist';
import { compareWithSlot } from '@/lib/setlists/slot-fit';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { openBooking, openBookingPicker } from '@/state/bookings';
import { useSetlistBookings } from '@/state/setlists';
import { useToday } from '@/state/settings';

import { DateTile } from '../../bookings/DateTile';
import { ListRow } from '../../ListRow';
import { QueryContent } from '../../QueryContent';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';
import { attachSetlistWithUndo } from '../attach-setlist';

interface SetlistBookingsProps {
  setlist: Setlist;
}

export function SetlistBookings({ setlist }: SetlistBookingsProps) {
  const today = useToday();
  const [attachSetlist] = useAction(attachSetlistWithUndo);
  const { durationSeconds } = calculateTotals(getEntries(setlist.sections));

  return (
    <>
      <SectionHeader title="Gigs" />
      <QueryContent query={useSetlistBookings(setlist.id)}>
        {(bookings) => (
          <RowGroup>
            {bookings.map((booking) => (
              <ListRow
                key={booking.id}
                leading={<DateTile date={booking.date} />}
                title={getBookingName(booking)}
                subtitle={joinParts([
                  formatShortDate(booking.date, today),
                  compareWithSlot(durationSeconds, booking)?.description,
                ])}
                onPress={() => openBooking(booking.id)}
              />
            ))}
            <ListRow
              icon="calendar"
              iconColor="date"
              title="Attach to a gig"
              subtitle="See how it fits the slot"
              onPress={() => openBookingPicker((booking) => attachSetlist(booking.id, setlist.id))}
            />
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
