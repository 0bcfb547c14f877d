import { useWatch } from 'react-hook-form';

import { entryFormSchema, type EntryFormValues, isGigPay } from '@/lib/entry-form';
import { getEntryFeature, MONEY_ENTRY_KIND_LABELS, type MoneyEntryKind } from '@/lib/money-entry';
import { canAddRecord } from '@/services/access';
import { deleteEntry, restoreEntry, saveEntry } from '@/services/money/entries';
import { openUpgrade, useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { ExpenseFields } from './ExpenseFields';
import { IncomeFields } from './IncomeFields';
import { MileageFields } from './MileageFields';
import { Button } from '../../Button';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { useRecordForm } from '../../forms/use-record-form';
import { listOptions } from '../../options';
import { goBack } from '../../screen/navigation';
import { SegmentedControl } from '../../SegmentedControl';

interface EntryFormProps {
  /** Undefined when the entry is new. */
  entryId?: string;
  initialValues: EntryFormValues;
  startsWithScan: boolean;
}

export function EntryForm({ entryId, initialValues, startsWithScan }: EntryFormProps) {
  const form = useRecordForm({
    schema: entryFormSchema,
    defaultValues: initialValues,
    async saveRecord(context, input) {
      await saveEntry(context, input, entryId);
      return isGigPay(input) ? 'Payment added to the gig' : `${MONEY_ENTRY_KIND_LABELS[input.kind]} saved`;
    },
    onSaved(message) {
      goBack();
      showToast({ message });
    },
  });
  const { control, setValue } = form;
  const [kind, bookingId, incomeType] = useWatch({ control, name: ['kind', 'bookingId', 'incomeType'] });

  const [chooseKind] = useAction(async (context, nextKind: MoneyEntryKind) => {
    const feature = getEntryFeature(nextKind);
    if (await canAddRecord(context, feature)) setValue('kind', nextKind);
    else openUpgrade(feature);
  });

  const [removeEntry] = useAction(async (context, id: string) => {
    const entry = await deleteEntry(context, id);
    form.closeForm();
    showToast({ message: 'Entry deleted', undoChange: () => restoreEntry(context, entry) });
  });

  return (
    <FormScreen
      title={`${entryId ? 'Edit' : 'Add'} ${MONEY_ENTRY_KIND_LABELS[kind].toLowerCase()}`}
      form={form}
      submitLabel="Save"
    >
      {!entryId && (
        <SegmentedControl
          label="Kind of entry"
          options={listOptions(MONEY_ENTRY_KIND_LABELS)}
          value={kind}
          onChange={chooseKind}
        />
      )}
      {kind === 'expense' && (
        <ExpenseFields form={form} isNewEntry={!entryId} startsWithScan={startsWithScan} />
      )}
      {kind === 'mileage' && <MileageFields form={form} />}
      {(kind === 'income' || kind === 'tip') && <IncomeFields form={form} isNewEntry={!entryId} />}
      {kind !== 'mileage' && !isGigPay({ kind, bookingId, incomeType }) && (
        <TextField control={control} name="note" label="Note" content="notes" />
      )}
      {entryId ? (
        <Button
          label="Delete entry"
          icon="trash-2"
          variant="destructive"
          onPress={() => removeEntry(entryId)}
        />
      ) : null}
    </FormScreen>
  );
}
