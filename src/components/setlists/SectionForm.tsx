import type { Setlist } from '@/lib/setlists/setlist';
import { listUnusedSectionPresets, sectionFormSchema } from '@/lib/setlists/setlist-form';
import { addSection, renameSection } from '@/services/setlists/edit-setlist';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';

interface SectionFormProps {
  setlist: Setlist;
  /** Omit it to add a section. */
  sectionId?: string;
}

export function SectionForm({ setlist, sectionId }: SectionFormProps) {
  const section = setlist.sections.find(({ id }) => id === sectionId);
  const form = useRecordForm({
    schema: sectionFormSchema,
    defaultValues: { name: section?.name ?? '' },
    async saveRecord(context, { name }) {
      await (section ? renameSection(context, section.id, name) : addSection(context, setlist.id, name));
    },
  });

  return (
    <FormScreen title={section ? 'Rename section' : 'New section'} form={form} submitLabel="Save section">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Acoustic set, First dance…"
        autoFocus
        inputProps={{ selectTextOnFocus: true, onSubmitEditing: form.submitForm }}
      />
      <ChipScroller>
        {listUnusedSectionPresets(setlist.sections.map(({ name }) => name)).map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => form.setValue('name', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipScroller>
    </FormScreen>
  );
}
