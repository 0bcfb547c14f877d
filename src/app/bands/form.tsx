import { useLocalSearchParams } from 'expo-router';

import { BandForm } from '@/components/people/BandForm';
import { goBack } from '@/components/screen/navigation';
import { RecordLoader } from '@/components/screen/RecordLoader';
import type { Band } from '@/lib/band';
import { getBand } from '@/services/bands';
import { bandResults } from '@/state/people';
import { useInitialValuesQuery } from '@/state/queries';

export default function BandFormScreen() {
  const { id, resultKey } = useLocalSearchParams<{ id?: string; resultKey?: string }>();
  const query = useInitialValuesQuery<Partial<Band> | null>(async (context) =>
    id ? getBand(context, id) : {},
  );

  function handleSaved(band: Band) {
    goBack();
    bandResults.sendResult(resultKey, band);
  }

  return (
    <RecordLoader query={query} recordLabel="band">
      {(band) => <BandForm band={band} onSaved={handleSaved} />}
    </RecordLoader>
  );
}
