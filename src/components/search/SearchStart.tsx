import type { SearchResultType } from '@/lib/search/results';

import { Chip } from '../Chip';
import { Row } from '../Flex';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { ScrollBody } from '../screen/ScrollBody';
import { SectionHeader } from '../SectionHeader';
import { RESULT_TYPES } from './result-types';

const SEARCH_HINTS: { type: SearchResultType; title: string; subtitle: string }[] = [
  { type: 'venue', title: 'Venues and contacts', subtitle: 'A name, town, phone number or note' },
  { type: 'booking', title: 'Gigs', subtitle: 'A venue, title, client or fee' },
  { type: 'band', title: 'People and bands', subtitle: 'Anyone you share a stage with' },
  { type: 'tip', title: 'Money', subtitle: 'A vendor, category, amount or invoice number' },
  { type: 'song', title: 'Songs and setlists', subtitle: 'A title or artist, and the sets it’s in' },
];

interface SearchStartProps {
  recentQueries: string[];
  onChooseQuery: (query: string) => void;
  onClearQueries: () => void;
}

/** What the screen displays while the search box is empty. */
export function SearchStart({ recentQueries, onChooseQuery, onClearQueries }: SearchStartProps) {
  return (
    <ScrollBody>
      {recentQueries.length > 0 && (
        <>
          <SectionHeader
            title="Recent"
            action={{ label: 'Clear', accessibilityLabel: 'Clear recent searches', onPress: onClearQueries }}
          />
          <Row isWrapping gap="xs">
            {recentQueries.map((query) => (
              <Chip key={query} icon="clock" label={query} onPress={() => onChooseQuery(query)} />
            ))}
          </Row>
        </>
      )}
      <SectionHeader title="Find anything" caption="Typos are fine" />
      <RowGroup>
        {SEARCH_HINTS.map(({ type, ...texts }) => (
          <ListRow
            key={type}
            icon={RESULT_TYPES[type].icon}
            iconColor={RESULT_TYPES[type].color}
            {...texts}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
