import { useWatch } from 'react-hook-form';

import { isGigPay, isLinkedIncome } from '@/lib/entry-form';

import { PAYMENT_METHOD_OPTIONS } from '../mark-paid';
import type { EntryFieldsProps } from './entry-form-props';
import { LinkFields } from './LinkFields';
import { AmountField } from '../../forms/AmountField';
import { DateField } from '../../forms/DateField';
import { AMOUNT_AND_DATE_WEIGHTS, FieldRow } from '../../forms/FieldRow';
import { SegmentedField } from '../../forms/SegmentedField';
import { SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';
import { listOptions } from '../../options';

const INCOME_TYPE_LABELS = { gigPay: 'Gig pay', other: 'Other income' };

const INCOME_TYPE_HINTS = {
  gigPay: 'Counts toward the gig’s fee, as a deposit or the balance.',
  other: 'On top of the fee, like merch or a reimbursement.',
};

interface IncomeFieldsProps extends EntryFieldsProps {
  isNewEntry: boolean;
}

/** The fields of income and of tips. */
export function IncomeFields({ form, isNewEntry }: IncomeFieldsProps) {
  const { control } = form;
  const [kind, bookingId, incomeType] = useWatch({ control, name: ['kind', 'bookingId', 'incomeType'] });
  const isPayment = isGigPay({ kind, bookingId, incomeType });
  return (
    <>
      <FieldRow weights={AMOUNT_AND_DATE_WEIGHTS}>
        <AmountField control={control} name="amountCents" label="Amount" autoFocus={isNewEntry} />
        <DateField control={control} name="date" label="Date" />
      </FieldRow>
      <LinkFields form={form} />
      {isLinkedIncome({ kind, bookingId }) && (
        <SegmentedField
          control={control}
          name="incomeType"
          label="What is it?"
          options={listOptions(INCOME_TYPE_LABELS)}
          hint={incomeType ? INCOME_TYPE_HINTS[incomeType] : undefined}
        />
      )}
      {isPayment && (
        <SelectField control={control} name="method" label="Paid by" options={PAYMENT_METHOD_OPTIONS} />
      )}
      {kind === 'income' && !isPayment && (
        <TextField
          control={control}
          name="vendor"
          label="From"
          content="name"
          placeholder="Merch, lessons, royalties…"
        />
      )}
    </>
  );
}
