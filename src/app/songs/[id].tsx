import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { SongProfile } from '@/components/songs/SongProfile';
import { useSong } from '@/state/songs';

export default function SongScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useSong(id)} recordLabel="song">
      {(song) => <SongProfile song={song} />}
    </RecordLoader>
  );
}
