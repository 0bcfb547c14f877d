import { EXPENSE_CATEGORY_LABELS } from '@/lib/money-entry';

import type { EntryFieldsProps } from './entry-form-props';
import { LinkFields } from './LinkFields';
import { AmountField } from '../../forms/AmountField';
import { DateField } from '../../forms/DateField';
import { AMOUNT_AND_DATE_WEIGHTS, FieldRow } from '../../forms/FieldRow';
import { SelectField } from '../../forms/SelectField';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { listOptions } from '../../options';
import { ReceiptField } from '../../receipts/ReceiptField';
import { RowGroup } from '../../RowGroup';

interface ExpenseFieldsProps extends EntryFieldsProps {
  isNewEntry: boolean;
  startsWithScan: boolean;
}

export function ExpenseFields({ form, isNewEntry, startsWithScan }: ExpenseFieldsProps) {
  const { control } = form;
  return (
    <>
      <ReceiptField form={form} isNewEntry={isNewEntry} startsWithScan={startsWithScan} />
      <FieldRow weights={AMOUNT_AND_DATE_WEIGHTS}>
        <AmountField control={control} name="amountCents" label="Amount" />
        <DateField control={control} name="date" label="Date" />
      </FieldRow>
      <TextField
        control={control}
        name="vendor"
        label="Paid to"
        content="name"
        placeholder="Shop or person"
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={listOptions(EXPENSE_CATEGORY_LABELS)}
      />
      <LinkFields form={form} />
      <RowGroup>
        <SwitchField
          control={control}
          name="isRefund"
          label="This is a refund"
          hint="Money that came back to you"
          icon="corner-up-left"
          iconColor="income"
        />
      </RowGroup>
    </>
  );
}
