import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { SongForm } from '@/components/songs/SongForm';
import type { Song } from '@/lib/songs/song';
import { getSong } from '@/services/songs/songs';
import { useInitialValuesQuery } from '@/state/queries';

export default function SongFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useInitialValuesQuery<Partial<Song> | null>(async (context) =>
    id ? getSong(context, id) : {},
  );
  return (
    <RecordLoader query={query} recordLabel="song">
      {(song) => <SongForm song={song} />}
    </RecordLoader>
  );
}
