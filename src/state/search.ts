import { useQueryClient } from '@tanstack/react-query';

import type { SearchGroupId } from '@/lib/search/results';
import { containsAmount, type SearchTerm } from '@/lib/search/terms';
import {
  saveRecentSearch,
  deleteRecentSearches,
  listRecentSearches,
} from '@/services/search/recent-searches';
import { listGroupResults, searchRecords } from '@/services/search/search';

import { useAction } from './actions';
import { usePagedQuery, useServiceQuery } from './queries';
import { useSetting } from './settings';

const RECENT_SEARCHES_KEY = ['recentSearches'];

export function useSearchOverview(queryText: string) {
  return useServiceQuery(['search', queryText], (context) => searchRecords(context, queryText), {
    keepsPreviousData: true,
  });
}

export function useGroupResults(groupId: SearchGroupId, terms: SearchTerm[]) {
  return usePagedQuery(['searchGroup', groupId, terms], (context, page) =>
    listGroupResults(context, groupId, terms, page),
  );
}

/** Privacy mode leaves out the searches for an amount. */
export function useRecentSearches() {
  const queryClient = useQueryClient();
  const isPrivacyModeOn = useSetting('isPrivacyModeOn');
  const { data: queries = [] } = useServiceQuery(RECENT_SEARCHES_KEY, listRecentSearches);

  const [addQuery] = useAction(async (context, query: string) => {
    await saveRecentSearch(context, query);
    await queryClient.invalidateQueries({ queryKey: RECENT_SEARCHES_KEY });
  });
  const [clearQueries] = useAction(async (context) => {
    await deleteRecentSearches(context);
    await queryClient.invalidateQueries({ queryKey: RECENT_SEARCHES_KEY });
  });
  return {
    queries: isPrivacyModeOn ? queries.filter((query) => !containsAmount(query)) : queries,
    addQuery,
    clearQueries,
  };
}
