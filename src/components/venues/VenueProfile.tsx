import { router } from 'expo-router';

import { sumBy } from '@/lib/collections';
import { formatCount, joinParts } from '@/lib/text';
import type { VenueDetail } from '@/services/venues';
import { useVenueBookings } from '@/state/bookings';

import { BookingCard } from '../bookings/BookingCard';
import { Button } from '../Button';
import { VenueLocationRow } from '../map/VenueLocationRow';
import { NotesCard } from '../NotesCard';
import { PagedList } from '../PagedList';
import { RowGroup } from '../RowGroup';
import { RecordTitle } from '../screen/RecordTitle';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SectionHeader } from '../SectionHeader';
import { SuggestionRow } from '../SuggestionRow';
import { ContactSection } from './ContactSection';
import { DirectionsRow } from './DirectionsRow';
import { OutreachSection } from './OutreachSection';
import { VenueMenuButton } from './VenueMenuButton';
import { VenueStats } from './VenueStats';
import { VenueStatusChips } from './VenueStatusChips';

interface VenueProfileProps {
  venue: VenueDetail;
}

export function VenueProfile({ venue }: VenueProfileProps) {
  const params = { venueId: venue.id };
  const bookingCount = sumBy(Object.values(venue.bookingCounts), (count) => count);

  function openBookingForm() {
    router.push({ pathname: '/bookings/new', params });
  }

  function openOutreachForm() {
    router.push({ pathname: '/venues/outreach-form', params });
  }

  return (
    <Screen
      header={
        <ScreenHeader quickActionTarget={params}>
          <VenueMenuButton venue={venue} />
        </ScreenHeader>
      }
      footer={
        <>
          <Button label="Log outreach" variant="secondary" isFlexible onPress={openOutreachForm} />
          <Button label="Book a gig" isFlexible onPress={openBookingForm} />
        </>
      }
    >
      <PagedList
        query={useVenueBookings(venue.id)}
        header={
          <>
            <RecordTitle
              title={venue.name}
              subtitle={joinParts([
                venue.address,
                venue.isOutdoor && 'Outdoor',
                venue.isArchived && 'Archived',
              ])}
            />
            <VenueStatusChips venue={venue} />
            <VenueStats venue={venue} />
            <NotesCard notes={venue.notes} />
            <ContactSection venue={venue} />
            <OutreachSection venue={venue} onLogOutreach={openOutreachForm} />
            <SectionHeader title="Getting there" />
            <RowGroup>
              <DirectionsRow venue={venue} />
              <VenueLocationRow venue={venue} />
            </RowGroup>
            <SectionHeader title="Gigs" caption={bookingCount > 0 ? formatCount(bookingCount, 'gig') : ''} />
          </>
        }
        renderItem={(booking) => <BookingCard booking={booking} />}
        emptyState={
          <SuggestionRow
            icon="calendar"
            iconColor="date"
            title="No gigs here yet"
            subtitle="Got a date? Put it in the book"
            onPress={openBookingForm}
          />
        }
      />
    </Screen>
  );
}
