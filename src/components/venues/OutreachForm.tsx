import { outreachFormSchema, type OutreachMethod } from '@/lib/outreach';
import type { Venue } from '@/lib/venue';
import { logOutreach } from '@/services/outreach';
import { useToday } from '@/state/settings';

import { FollowUpField } from './FollowUpField';
import { DateField } from '../forms/DateField';
import { FormScreen } from '../forms/FormScreen';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { listOptions } from '../options';
import { RecordTitle } from '../screen/RecordTitle';

const METHOD_LABELS: Record<OutreachMethod, string> = {
  email: 'E-mail',
  call: 'Call',
  text: 'Text',
  visit: 'Visit',
};

interface OutreachFormProps {
  venue: Venue;
}

export function OutreachForm({ venue }: OutreachFormProps) {
  const form = useRecordForm({
    schema: outreachFormSchema,
    defaultValues: { date: useToday(), method: 'email', note: '', reminderDays: '' },
    saveRecord: (context, input) => logOutreach(context, venue.id, input),
  });
  const { control } = form;

  return (
    <FormScreen title="Log outreach" form={form} submitLabel="Save outreach">
      <RecordTitle title={venue.name} />
      <SegmentedField control={control} name="method" label="How" options={listOptions(METHOD_LABELS)} />
      <DateField control={control} name="date" label="Date" />
      <TextField
        control={control}
        name="note"
        label="Note"
        content="notes"
        placeholder="What you sent, what they said"
      />
      <FollowUpField control={control} name="reminderDays" label="Remind me to follow up in" />
    </FormScreen>
  );
}
