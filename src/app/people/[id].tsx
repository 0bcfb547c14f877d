import { useLocalSearchParams } from 'expo-router';

import { PersonProfile } from '@/components/people/PersonProfile';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { usePersonDetail } from '@/state/people';

export default function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={usePersonDetail(id)} recordLabel="person">
      {(person) => <PersonProfile person={person} />}
    </RecordLoader>
  );
}
