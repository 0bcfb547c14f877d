import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { TaxIdForm } from '@/components/taxes/TaxIdForm';
import { getPersonDetail } from '@/services/people';
import { getMaskedTaxId } from '@/services/taxes/tax-ids';
import { useInitialValuesQuery } from '@/state/queries';

export default function TaxIdFormScreen() {
  const { personId = '' } = useLocalSearchParams<{ personId?: string }>();
  const query = useInitialValuesQuery(async (context) => {
    const person = await getPersonDetail(context, personId);
    return person && { person, maskedTaxId: await getMaskedTaxId(context, personId) };
  });
  return (
    <RecordLoader query={query} recordLabel="person">
      {({ person, maskedTaxId }) => <TaxIdForm person={person} maskedTaxId={maskedTaxId} />}
    </RecordLoader>
  );
}
