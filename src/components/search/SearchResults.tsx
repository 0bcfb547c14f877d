import { useState } from 'react';

import {
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchGroupId,
  type SearchOverview,
} from '@/lib/search/results';

import { Column } from '../Flex';
import { PagedList } from '../PagedList';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { StateMessage } from '../StateMessage';
import { Text } from '../Text';
import { SearchGroupList } from './SearchGroupList';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  overview: SearchOverview;
  onOpenResult: () => void;
}

export function SearchResults({ overview, onOpenResult }: SearchResultsProps) {
  const { terms, isCorrected, groups } = overview;
  const words = terms.map((term) => term.word).join(' ');
  const [expansion, setExpansion] = useState<{ groupId: SearchGroupId; words: string } | null>(null);

  // A group stays expanded only for the words that it was expanded for.
  if (expansion?.words === words) {
    return (
      <SearchGroupList
        groupId={expansion.groupId}
        terms={terms}
        onOpenResult={onOpenResult}
        header={
          <SectionHeader
            title={SEARCH_GROUPS[expansion.groupId].label}
            action={{ label: 'All results', onPress: () => setExpansion(null) }}
          />
        }
      />
    );
  }

  function renderGroup({ id, results, hasMore }: SearchGroup) {
    const { label } = SEARCH_GROUPS[id];
    const seeAllAction = {
      label: 'See all',
      accessibilityLabel: `See all ${label.toLowerCase()}`,
      onPress: () => setExpansion({ groupId: id, words }),
    };
    return (
      <Column gap="md">
        <SectionHeader title={label} action={hasMore ? seeAllAction : undefined} />
        <RowGroup>
          {results.map((result) => (
            <SearchResultRow key={result.id} result={result} terms={terms} onOpen={onOpenResult} />
          ))}
        </RowGroup>
      </Column>
    );
  }
  return (
    <PagedList
      query={{ items: groups }}
      renderItem={renderGroup}
      header={
        isCorrected && <Text variant="caption">{`Nothing is spelled “${words}”. These are close.`}</Text>
      }
      emptyState={
        <StateMessage
          icon="search"
          color="potential"
          title="No matches"
          message="Try fewer words, or a name, town, song, amount or invoice number."
        />
      }
    />
  );
}
