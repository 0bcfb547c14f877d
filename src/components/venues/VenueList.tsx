import { type ReactNode, useState } from 'react';

import { DEFAULT_VENUE_FILTER } from '@/lib/venue';
import { useVenueCounts, useVenues } from '@/state/venues';

import { PagedList } from '../PagedList';
import { StateMessage } from '../StateMessage';
import { VenueCard } from './VenueCard';
import { VenueFilterBar } from './VenueFilterBar';

interface VenueListProps {
  onAddVenue: () => void;
  /** Displayed above the filters. */
  notice?: ReactNode;
}

export function VenueList({ onAddVenue, notice }: VenueListProps) {
  const [filter, setFilter] = useState(DEFAULT_VENUE_FILTER);
  const { data: counts } = useVenueCounts(filter.isArchived);
  const hasVenues = counts !== undefined && counts.totalWithArchived > 0;

  function renderEmptyState() {
    if (!hasVenues) {
      return (
        <StateMessage
          icon="map-pin"
          color="booked"
          title="Where do you want to play?"
          message="Keep every room, its contacts and your follow-ups in one list."
          action={{ label: 'Add your first venue', onPress: onAddVenue }}
        />
      );
    }
    if (filter.searchText !== '' || filter.status !== null) {
      return (
        <StateMessage
          icon="search"
          color="potential"
          title="No venues match"
          message="Try another name, town or status."
          action={{
            label: 'Clear filters',
            onPress: () => setFilter({ ...filter, searchText: '', status: null }),
          }}
        />
      );
    }
    return (
      <StateMessage
        icon="archive"
        color="potential"
        title={filter.isArchived ? 'Nothing archived' : 'Every venue is archived'}
        message="Archiving hides a venue and keeps its gigs in your books."
        action={{
          label: filter.isArchived ? 'Show active venues' : 'Show archived venues',
          onPress: () => setFilter({ ...filter, isArchived: !filter.isArchived }),
        }}
      />
    );
  }

  return (
    <PagedList
      query={useVenues(filter)}
      header={
        <>
          {notice}
          {hasVenues && (
            <VenueFilterBar filter={filter} statusCounts={counts.byStatus} onChange={setFilter} />
          )}
        </>
      }
      renderItem={(venue) => <VenueCard venue={venue} />}
      emptyState={renderEmptyState()}
    />
  );
}
