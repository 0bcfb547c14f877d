import { useLocalSearchParams } from 'expo-router';

import { PersonForm } from '@/components/people/PersonForm';
import { goBack } from '@/components/screen/navigation';
import { RecordLoader } from '@/components/screen/RecordLoader';
import type { Person } from '@/lib/person';
import { getPersonDetail } from '@/services/people';
import { personResults } from '@/state/people';
import { useInitialValuesQuery } from '@/state/queries';

export default function PersonFormScreen() {
  const { id, resultKey } = useLocalSearchParams<{ id?: string; resultKey?: string }>();
  const query = useInitialValuesQuery(async (context) =>
    id ? getPersonDetail(context, id) : { name: '', phone: '', email: '' },
  );

  function handleSaved(person: Person) {
    goBack();
    personResults.sendResult(resultKey, person);
  }

  return (
    <RecordLoader query={query} recordLabel="person">
      {(person) => <PersonForm person={person} onSaved={handleSaved} />}
    </RecordLoader>
  );
}
