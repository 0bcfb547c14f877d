import { type Band, bandFormSchema, getBandFormValues } from '@/lib/band';
import { deleteBand, saveBand } from '@/services/bands';
import { useAction } from '@/state/actions';

import { EvenSplitField } from './EvenSplitField';
import { Button } from '../Button';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { showConfirmation } from '../overlays/prompts';
import { RowGroup } from '../RowGroup';
import { BandMemberFields } from './BandMemberFields';
import { UserShareStat } from './UserShareStat';

interface BandFormProps {
  /** Has no `id` when the band is new. */
  band: Partial<Band>;
  onSaved: (band: Band) => void;
}

export function BandForm({ band, onSaved }: BandFormProps) {
  const { id } = band;
  const form = useRecordForm({
    schema: bandFormSchema,
    defaultValues: getBandFormValues(band),
    saveRecord: (context, input) => saveBand(context, { ...input, id }),
    onSaved,
  });
  const { control } = form;

  const [confirmDeletion] = useAction(async (context, bandId: string) => {
    const isConfirmed = await showConfirmation({
      title: `Delete ${band.name}?`,
      message: 'The saved split is removed. Its members, gigs and cuts all stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteBand(context, bandId);
    form.closeForm();
  });

  return (
    <FormScreen
      title={id ? 'Edit band' : 'New band'}
      form={form}
      submitLabel="Save band"
      summary={<UserShareStat control={control} />}
    >
      <TextField
        control={control}
        name="name"
        label="Band name"
        content="name"
        autoFocus={!id}
        hint={id && 'Changes apply to gigs you book from now on.'}
      />
      <RowGroup>
        <EvenSplitField control={control} name="isSplitEvenly" />
      </RowGroup>
      <BandMemberFields control={control} />
      {id ? (
        <Button
          label="Delete band"
          icon="trash-2"
          variant="destructive"
          onPress={() => confirmDeletion(id)}
        />
      ) : null}
    </FormScreen>
  );
}
