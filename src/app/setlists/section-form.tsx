import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { SectionForm } from '@/components/setlists/SectionForm';
import { getSetlist } from '@/services/setlists/setlists';
import { useInitialValuesQuery } from '@/state/queries';

export default function SectionFormScreen() {
  const { setlistId, sectionId } = useLocalSearchParams<{ setlistId: string; sectionId?: string }>();
  return (
    <RecordLoader
      query={useInitialValuesQuery((context) => getSetlist(context, setlistId))}
      recordLabel="setlist"
    >
      {(setlist) => <SectionForm setlist={setlist} sectionId={sectionId} />}
    </RecordLoader>
  );
}
