import { sumBy } from '@/lib/collections';
import {
  VENUE_STATUS_LABELS,
  VENUE_STATUSES,
  type VenueFilter,
  type VenueSort,
  type VenueStatus,
} from '@/lib/venue';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { listOptions } from '../options';
import { showMenu } from '../overlays/prompts';
import { SearchBox } from '../SearchBox';

const SORT_LABELS: Record<VenueSort, string> = {
  name: 'Name',
  newestOutreach: 'Last outreach, newest first',
  oldestOutreach: 'Last outreach, oldest first',
};

interface VenueFilterBarProps {
  filter: VenueFilter;
  statusCounts: Record<VenueStatus, number>;
  onChange: (filter: VenueFilter) => void;
}

export function VenueFilterBar({ filter, statusCounts, onChange }: VenueFilterBarProps) {
  async function chooseSort() {
    const sort = await showMenu({
      title: 'Sort by',
      options: listOptions(SORT_LABELS),
      selectedValue: filter.sort,
    });
    if (sort) onChange({ ...filter, sort });
  }

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <SearchBox
            placeholder={filter.isArchived ? 'Find an archived venue' : 'Find a venue'}
            value={filter.searchText}
            onChange={(searchText) => onChange({ ...filter, searchText })}
          />
        </Column>
        <IconButton
          icon="sliders"
          label="Sort venues"
          variant={filter.sort === 'name' ? 'secondary' : 'primary'}
          onPress={chooseSort}
        />
      </Row>
      <ChipScroller>
        <Chip
          label={`All ${sumBy(VENUE_STATUSES, (status) => statusCounts[status])}`}
          isSelected={filter.status === null}
          onPress={() => onChange({ ...filter, status: null })}
        />
        {VENUE_STATUSES.map((status) => (
          <Chip
            key={status}
            label={`${VENUE_STATUS_LABELS[status]} ${statusCounts[status]}`}
            color={status}
            dotColor={status}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        <Chip
          label="Archived"
          icon="archive"
          color="date"
          isSelected={filter.isArchived}
          onPress={() => onChange({ ...filter, isArchived: !filter.isArchived })}
        />
      </ChipScroller>
    </>
  );
}
