import { useLocalSearchParams } from 'expo-router';

import { WrapUpForm } from '@/components/money/wrap-up/WrapUpForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { getWrapUpDraft } from '@/services/money/wrap-up';
import { useWrapUpView } from '@/state/money';
import { useInitialValuesQuery } from '@/state/queries';

export default function WrapUpScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewQuery = useWrapUpView(id);
  const valuesQuery = useInitialValuesQuery((context) => getWrapUpDraft(context, id));
  return (
    <RecordLoader query={viewQuery} recordLabel="gig">
      {(view) => (
        <RecordLoader query={valuesQuery} recordLabel="gig">
          {(values) => <WrapUpForm view={view} initialValues={values} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
