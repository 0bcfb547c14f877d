import { useSongSuggestions } from '@/state/songs';

import { Icon } from '../../Icon';
import { ListRow } from '../../ListRow';
import { QueryContent } from '../../QueryContent';
import { RowGroup } from '../../RowGroup';
import { IN_SETLIST_STATUS, SongRow } from '../../songs/SongRow';

interface SongSuggestionsProps {
  setlistId: string;
  title: string;
  /** Receives null for "Create". */
  onChoose: (songId: string | null) => void;
}

export function SongSuggestions({ setlistId, title, onChoose }: SongSuggestionsProps) {
  return (
    <QueryContent query={useSongSuggestions(setlistId, title)}>
      {({ songs, isNewTitle }) => (
        <RowGroup>
          {songs.map((song) => (
            <SongRow
              key={song.id}
              song={song}
              status={song.isInSetlist ? IN_SETLIST_STATUS : undefined}
              icon="plus-circle"
              accessibilityHint="Adds it to the setlist"
              onPress={() => onChoose(song.id)}
            />
          ))}
          {isNewTitle && (
            <ListRow
              leading={<Icon name="edit-3" color="accent" />}
              title={`Create “${title}”`}
              subtitle="A new song in your library"
              hasChevron={false}
              onPress={() => onChoose(null)}
            />
          )}
          {!isNewTitle && songs.length === 0 && (
            <ListRow
              leading={<Icon name="check" color="date" />}
              title="Already in this setlist"
              subtitle="Settings can show songs that you’ve already added"
            />
          )}
        </RowGroup>
      )}
    </QueryContent>
  );
}
