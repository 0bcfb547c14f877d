import { useState } from 'react';

import { formatDuration } from '@/lib/songs/duration';
import type { Song } from '@/lib/songs/song';
import { parseChordSheet } from '@/lib/stage/chord-sheet';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { openSetlist } from '@/state/setlists';
import { openSongForm, useSongSetlists } from '@/state/songs';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { NotesCard } from '../NotesCard';
import { PagedList } from '../PagedList';
import { goBack } from '../screen/navigation';
import { RecordTitle } from '../screen/RecordTitle';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SectionHeader } from '../SectionHeader';
import { SetlistRow } from '../setlists/SetlistRow';
import { ChordSheet } from '../stage/ChordSheet';
import { SuggestionRow } from '../SuggestionRow';
import { confirmSongDeletion, useAddToSetlist } from './song-actions';
import { SongBadges } from './SongBadges';

const PREVIEW_LINE_COUNT = 6;

interface SongProfileProps {
  song: Song;
}

export function SongProfile({ song }: SongProfileProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = parseChordSheet(song.lyrics);
  const expandAction = {
    label: isExpanded ? 'Show less' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  const addToSetlist = useAddToSetlist([song.id]);
  const [deleteSong] = useAction(async (context) => {
    if (await confirmSongDeletion(context, [song.id], `“${song.title}”`)) goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader>
          <IconButton icon="trash-2" label="Delete" onPress={deleteSong} />
        </ScreenHeader>
      }
      footer={
        <>
          <Button label="Edit" icon="edit-2" variant="secondary" onPress={() => openSongForm(song.id)} />
          <Button label="Add to setlist" isFlexible onPress={addToSetlist} />
        </>
      }
    >
      <PagedList
        isGrouped
        query={useSongSetlists(song.id)}
        header={
          <>
            <RecordTitle
              title={song.title}
              subtitle={joinParts([
                song.artist,
                song.genre,
                song.durationSeconds !== null && formatDuration(song.durationSeconds),
              ])}
            />
            <SongBadges song={song} />
            <NotesCard notes={song.notes} />
            <SectionHeader
              title="Lyrics"
              action={lines.length > PREVIEW_LINE_COUNT ? expandAction : undefined}
            />
            {lines.length > 0 ? (
              <Card>
                <ChordSheet lines={isExpanded ? lines : lines.slice(0, PREVIEW_LINE_COUNT)} textSize={1} />
              </Card>
            ) : (
              <SuggestionRow
                icon="file-text"
                iconColor="song"
                title="Add lyrics or chords"
                subtitle="Stage mode shows them in large type"
                onPress={() => openSongForm(song.id)}
              />
            )}
            <SectionHeader title="Setlists" />
          </>
        }
        renderItem={(setlist) => <SetlistRow setlist={setlist} onPress={() => openSetlist(setlist.id)} />}
        emptyState={
          <SuggestionRow
            icon="list"
            iconColor="song"
            title="Not in a setlist yet"
            subtitle="Add it to one"
            onPress={addToSetlist}
          />
        }
      />
    </Screen>
  );
}
