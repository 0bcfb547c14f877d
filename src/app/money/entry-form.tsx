import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/money/entry-form/EntryForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { type EntryDraftSource, getEntryDraft, getEntryFormValuesById } from '@/services/money/entry-draft';
import { useInitialValuesQuery } from '@/state/queries';

export default function EntryFormScreen() {
  const { id, start, ...source } = useLocalSearchParams<EntryDraftSource & { id?: string; start?: 'scan' }>();
  const query = useInitialValuesQuery((context) =>
    id ? getEntryFormValuesById(context, id) : getEntryDraft(context, source),
  );
  return (
    <RecordLoader query={query} recordLabel="entry">
      {(values) => <EntryForm entryId={id} initialValues={values} startsWithScan={start === 'scan'} />}
    </RecordLoader>
  );
}
