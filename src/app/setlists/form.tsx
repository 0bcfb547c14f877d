import { router, useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/screen/navigation';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { SetlistForm } from '@/components/setlists/SetlistForm';
import type { Setlist } from '@/lib/setlists/setlist';
import { suggestSetlistName } from '@/services/setlists/booking-setlists';
import { getSetlist } from '@/services/setlists/setlists';
import { useInitialValuesQuery } from '@/state/queries';
import { setlistResults } from '@/state/setlists';

export default function SetlistFormScreen() {
  const { id, bookingId, resultKey } = useLocalSearchParams<{
    id?: string;
    bookingId?: string;
    resultKey?: string;
  }>();
  const query = useInitialValuesQuery(async (context) =>
    id ? getSetlist(context, id) : { name: await suggestSetlistName(context, bookingId) },
  );

  function handleSaved(setlist: Setlist) {
    if (id || resultKey) goBack();
    else router.replace({ pathname: '/setlists/[id]', params: { id: setlist.id } });
    setlistResults.sendResult(resultKey, setlist.id);
  }

  return (
    <RecordLoader query={query} recordLabel="setlist">
      {(setlist) => <SetlistForm setlist={setlist} bookingId={bookingId} onSaved={handleSaved} />}
    </RecordLoader>
  );
}
