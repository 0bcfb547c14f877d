import { useWatch } from 'react-hook-form';

import type { Setlist } from '@/lib/setlists/setlist';
import { setlistFormSchema, TEMPLATE_LABELS, TEMPLATE_SECTION_NAMES } from '@/lib/setlists/setlist-form';
import { formatList } from '@/lib/text';
import { createSetlist, renameSetlist } from '@/services/setlists/setlists';

import { FormScreen } from '../forms/FormScreen';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { listOptions } from '../options';

interface SetlistFormProps {
  /** Has no `id` when the setlist is new. */
  setlist: { id?: string; name: string };
  bookingId?: string;
  onSaved: (setlist: Setlist) => void;
}

export function SetlistForm({ setlist: { id, name }, bookingId, onSaved }: SetlistFormProps) {
  const form = useRecordForm({
    schema: setlistFormSchema,
    defaultValues: { name, template: 'oneSet' },
    saveRecord: (context, input) =>
      id ? renameSetlist(context, id, input.name) : createSetlist(context, input, bookingId),
    onSaved,
  });
  const { control } = form;
  const template = useWatch({ control, name: 'template' });

  return (
    <FormScreen
      title={id ? 'Rename setlist' : 'New setlist'}
      form={form}
      submitLabel={id ? 'Save name' : 'Create setlist'}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Friday night"
        autoFocus
        inputProps={{ selectTextOnFocus: true, onSubmitEditing: form.submitForm }}
      />
      {!id && (
        <SegmentedField
          control={control}
          name="template"
          label="Sections"
          options={listOptions(TEMPLATE_LABELS)}
          hint={`Starts with ${formatList(TEMPLATE_SECTION_NAMES[template])}. You can add, rename and move sections later.`}
        />
      )}
    </FormScreen>
  );
}
