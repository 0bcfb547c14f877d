import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { SongPicker } from '@/components/setlists/SongPicker';
import { useSetlist } from '@/state/setlists';

export default function SongPickerScreen() {
  const { setlistId, sectionId } = useLocalSearchParams<{ setlistId: string; sectionId?: string }>();
  return (
    <RecordLoader query={useSetlist(setlistId)} recordLabel="setlist">
      {(setlist) => <SongPicker setlist={setlist} sectionId={sectionId} />}
    </RecordLoader>
  );
}
