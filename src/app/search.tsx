import { useState } from 'react';

import { Column } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { QuickActionsButton } from '@/components/quick-actions/QuickActionsButton';
import { HeaderBar } from '@/components/screen/HeaderBar';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchStart } from '@/components/search/SearchStart';
import { SearchBox } from '@/components/SearchBox';
import { useRecentSearches, useSearchOverview } from '@/state/search';

export default function SearchScreen() {
  const [queryText, setQueryText] = useState('');
  const overviewQuery = useSearchOverview(queryText);
  const { queries, addQuery, clearQueries } = useRecentSearches();

  return (
    <Screen
      header={
        <HeaderBar>
          <IconButton icon="chevron-left" label="Back" onPress={goBack} />
          <Column isFlexible>
            <SearchBox autoFocus placeholder="Search" value={queryText} onChange={setQueryText} />
          </Column>
          <QuickActionsButton />
        </HeaderBar>
      }
    >
      <QueryContent query={overviewQuery}>
        {(overview) =>
          overview.terms.length === 0 ? (
            <SearchStart recentQueries={queries} onChooseQuery={setQueryText} onClearQueries={clearQueries} />
          ) : (
            <SearchResults overview={overview} onOpenResult={() => addQuery(queryText)} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
