import { useController } from 'react-hook-form';

import { getOwedExtrasCents } from '@/lib/invoices/invoice-state';
import { useFormatter } from '@/state/settings';

import { AmountField } from '../../forms/AmountField';
import { DateField } from '../../forms/DateField';
import { FieldFrame } from '../../forms/FieldFrame';
import { FieldRow } from '../../forms/FieldRow';
import { SelectField } from '../../forms/SelectField';
import { Notice } from '../../Notice';
import { listOptions } from '../../options';
import { SegmentedControl } from '../../SegmentedControl';
import { PAYMENT_METHOD_OPTIONS } from '../mark-paid';
import type { WrapUpFieldsProps } from './wrap-up-props';

const RECEIVED_LABELS = { full: 'In full', part: 'Part', none: 'Not yet' };

export function ReceivedFields({ form: { control, setValue }, view }: WrapUpFieldsProps) {
  const { owedCents, openInvoice } = view.booking;
  const { receivedCents } = view.booking.totals;
  const extrasCents = getOwedExtrasCents(openInvoice);
  const { field } = useController({ control, name: 'receivedPart' });
  const { formatAmount } = useFormatter();
  if (owedCents <= 0)
    return receivedCents > 0 && <Notice icon="check-circle" color="income" title="Already paid in full" />;

  function choosePart(part: keyof typeof RECEIVED_LABELS) {
    field.onChange(part);
    if (part !== 'part') setValue('partCents', '');
  }

  const label = `Did they pay the ${formatAmount(owedCents)}${receivedCents > 0 ? ' balance' : ''}?`;
  return (
    <>
      <FieldFrame
        label={label}
        hint={
          extrasCents > 0 ? `That includes ${formatAmount(extrasCents)} of extras on the invoice.` : undefined
        }
      >
        <SegmentedControl
          label={label}
          options={listOptions(RECEIVED_LABELS)}
          value={field.value}
          onChange={choosePart}
        />
      </FieldFrame>
      {field.value === 'part' && (
        <AmountField control={control} name="partCents" label="They paid" autoFocus />
      )}
      {field.value !== 'none' && (
        <FieldRow weights={[1.8, 2.1]}>
          <SelectField control={control} name="method" label="Paid by" options={PAYMENT_METHOD_OPTIONS} />
          <DateField control={control} name="paymentDate" label="Paid on" />
        </FieldRow>
      )}
    </>
  );
}
