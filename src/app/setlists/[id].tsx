import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { SetlistEditor } from '@/components/setlists/editor/SetlistEditor';
import { useSetlist } from '@/state/setlists';

export default function SetlistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useSetlist(id)} recordLabel="setlist">
      {(setlist) => <SetlistEditor key={setlist.id} setlist={setlist} />}
    </RecordLoader>
  );
}
