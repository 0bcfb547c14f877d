import { router } from 'expo-router';
import { useState } from 'react';

import { useAction } from '@/state/actions';
import { useSetlists } from '@/state/setlists';
import { useHasFeature } from '@/state/tier';

import { LockedFeature } from '../LockedFeature';
import { PagedList } from '../PagedList';
import { SearchBox } from '../SearchBox';
import { StateMessage } from '../StateMessage';
import { SuggestionRow } from '../SuggestionRow';
import { openNewSetlistForm } from './new-setlist';
import { SetlistCard } from './SetlistCard';

export function SetlistList() {
  const [searchText, setSearchText] = useState('');
  const hasSetlists = useSetlists('').items.length > 0;
  const hasFeature = useHasFeature('setlists');
  const [addSetlist] = useAction((context) => openNewSetlistForm(context));

  function renderEmptyState() {
    if (hasSetlists) {
      return (
        <StateMessage
          icon="search"
          color="potential"
          title="No setlists match"
          message="Check the spelling, or try fewer words."
          action={{ label: 'Show all setlists', onPress: () => setSearchText('') }}
        />
      );
    }
    return (
      <>
        {hasFeature ? (
          <StateMessage
            icon="list"
            color="song"
            title="What’s the set tonight?"
            message="Put songs in order, see how long they run, and take them on stage."
            action={{ label: 'Make your first setlist', onPress: addSetlist }}
          />
        ) : (
          <LockedFeature
            feature="setlists"
            title="Setlists come with Premium"
            message="Drag songs into sets, fit them to the slot, and read lyrics on stage. Your song library is free."
          />
        )}
        <SuggestionRow
          icon="clipboard"
          iconColor="date"
          title="Paste a list"
          subtitle="Bring in songs from your notes or a message"
          onPress={() => router.push('/setlists/paste')}
        />
      </>
    );
  }

  return (
    <PagedList
      query={useSetlists(searchText)}
      header={
        hasSetlists && <SearchBox placeholder="Find a setlist" value={searchText} onChange={setSearchText} />
      }
      renderItem={(setlist) => <SetlistCard setlist={setlist} />}
      emptyState={renderEmptyState()}
    />
  );
}
