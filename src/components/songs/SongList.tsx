import { router } from 'expo-router';
import { useState } from 'react';

import { toggleItem } from '@/lib/collections';
import { DEFAULT_SONG_FILTER, isFilterActive } from '@/lib/songs/song-filter';
import { formatCount } from '@/lib/text';
import { listSongIds } from '@/services/songs/songs';
import { useAction } from '@/state/actions';
import { openSong, openSongForm, useSongCount, useSongs } from '@/state/songs';

import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { StateMessage } from '../StateMessage';
import { SongFilterBar } from './SongFilterBar';
import { IN_SETLIST_STATUS, SongRow } from './SongRow';

interface SongListProps {
  /** In the order of selection. Null while a tap opens a song. */
  selectedIds: string[] | null;
  onSelect: (songIds: string[]) => void;
  /** The setlist that the songs are being chosen for. */
  setlistId?: string;
}

/** The song library with its filters. */
export function SongList({ selectedIds, onSelect, setlistId }: SongListProps) {
  const [filter, setFilter] = useState(DEFAULT_SONG_FILTER);
  const { data: libraryCount = 0 } = useSongCount(DEFAULT_SONG_FILTER);
  const { data: matchCount = 0 } = useSongCount(filter, setlistId);
  const selectedIdSet = selectedIds && new Set(selectedIds);
  const [selectAll] = useAction(async (context) => {
    onSelect([...new Set([...(selectedIds ?? []), ...(await listSongIds(context, filter, setlistId))])]);
  }, 'The songs couldn’t be selected. Try again.');

  function toggleSong(id: string) {
    onSelect(toggleItem(selectedIds ?? [], id));
  }

  function renderEmptyState() {
    if (libraryCount > 0 && isFilterActive(filter)) {
      return (
        <StateMessage
          icon="search"
          color="potential"
          title="No songs match"
          message="Try another title or artist, or fewer filters."
          action={{ label: 'Clear filters', onPress: () => setFilter(DEFAULT_SONG_FILTER) }}
        />
      );
    }
    return (
      <>
        <StateMessage
          icon="music"
          color="song"
          title={libraryCount > 0 ? 'Every song is in this setlist' : 'What do you play?'}
          message="Songs, bits or tracks: a title is enough to start."
          action={{ label: 'Add a song', onPress: openSongForm }}
        />
        {!setlistId && (
          <RowGroup>
            <ListRow
              icon="clipboard"
              iconColor="date"
              title="Paste a list"
              subtitle="From your notes or a message"
              onPress={() => router.push('/setlists/paste')}
            />
            <ListRow
              icon="upload"
              iconColor="income"
              title="Import a spreadsheet"
              subtitle="A CSV file from another app"
              onPress={() => router.push('/import?kind=songs')}
            />
          </RowGroup>
        )}
      </>
    );
  }

  return (
    <PagedList
      isGrouped
      query={useSongs(filter, setlistId)}
      header={
        libraryCount > 0 && (
          <>
            <SongFilterBar filter={filter} onChange={setFilter} />
            {matchCount > 0 && (
              <SectionHeader
                title={formatCount(matchCount, 'song')}
                action={
                  selectedIds
                    ? { label: 'Select all', onPress: selectAll }
                    : { label: 'Select', onPress: () => onSelect([]) }
                }
              />
            )}
          </>
        )
      }
      renderItem={(song) => (
        <SongRow
          song={song}
          status={song.isInSetlist ? IN_SETLIST_STATUS : undefined}
          isChecked={selectedIdSet?.has(song.id)}
          onPress={() => (selectedIds ? toggleSong(song.id) : openSong(song.id))}
          onLongPress={() => toggleSong(song.id)}
        />
      )}
      emptyState={renderEmptyState()}
    />
  );
}
