import type { EntryFormValues, EntryInput } from '@/lib/entry-form';

import type { RecordForm } from '../../forms/use-record-form';

/** The props of each group of fields in the entry form. */
export interface EntryFieldsProps {
  form: RecordForm<EntryFormValues, EntryInput>;
}
