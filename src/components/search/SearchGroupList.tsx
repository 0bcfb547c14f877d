import type { ReactNode } from 'react';

import type { SearchGroupId } from '@/lib/search/results';
import type { SearchTerm } from '@/lib/search/terms';
import { useGroupResults } from '@/state/search';

import { PagedList } from '../PagedList';
import { SearchResultRow } from './SearchResultRow';

interface SearchGroupListProps {
  groupId: SearchGroupId;
  terms: SearchTerm[];
  header: ReactNode;
  onOpenResult: () => void;
}

/** Every result of one group. */
export function SearchGroupList({ groupId, terms, header, onOpenResult }: SearchGroupListProps) {
  return (
    <PagedList
      isGrouped
      query={useGroupResults(groupId, terms)}
      header={header}
      renderItem={(result) => <SearchResultRow result={result} terms={terms} onOpen={onOpenResult} />}
      emptyState={null}
    />
  );
}
