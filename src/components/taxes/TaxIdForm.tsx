import type { TextInputProps } from 'react-native';

import type { Person } from '@/lib/person';
import { TAX_ID_KIND_LABELS, taxIdFormSchema } from '@/lib/taxes/tax-id';
import { saveTaxId } from '@/services/taxes/tax-ids';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { Button } from '../Button';
import { FormScreen } from '../forms/FormScreen';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { useRecordForm } from '../forms/use-record-form';
import { Notice } from '../Notice';
import { listOptions } from '../options';
import { showConfirmation } from '../overlays/prompts';
import { RecordTitle } from '../screen/RecordTitle';

/** Keeps the keyboard and autofill from remembering the number. */
const SECRET_INPUT_PROPS: TextInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
};

interface TaxIdFormProps {
  person: Person;
  maskedTaxId: string | null;
}

export function TaxIdForm({ person, maskedTaxId }: TaxIdFormProps) {
  const form = useRecordForm({
    schema: taxIdFormSchema,
    defaultValues: { kind: 'ssn', digits: '' },
    saveRecord: (context, taxId) => saveTaxId(context, person.id, taxId),
  });

  const [removeTaxId] = useAction(async (context) => {
    const isConfirmed = await showConfirmation({
      title: 'Remove this tax ID?',
      message: `You’d have to get it from ${person.name} again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveTaxId(context, person.id, null);
    form.closeForm();
    showToast({ message: 'Tax ID removed' });
  });

  return (
    <FormScreen title="Tax ID" form={form} submitLabel="Save tax ID">
      <RecordTitle title={person.name} subtitle={maskedTaxId ? `On file: ${maskedTaxId}` : undefined} />
      <SegmentedField
        control={form.control}
        name="kind"
        label="Kind"
        options={listOptions(TAX_ID_KIND_LABELS)}
      />
      <TextField
        control={form.control}
        name="digits"
        label={maskedTaxId ? 'New number' : 'Number'}
        placeholder="9 digits, from their W-9"
        content="integer"
        isMasked
        autoFocus={!maskedTaxId}
        inputProps={SECRET_INPUT_PROPS}
      />
      <Notice
        icon="shield"
        color="person"
        title="Kept in secure storage"
        message="It leaves this phone only in your encrypted backup, or in a 1099 export when you tick it."
      />
      {maskedTaxId ? (
        <Button label="Remove tax ID" icon="trash-2" variant="destructive" onPress={removeTaxId} />
      ) : null}
    </FormScreen>
  );
}
