import { useController, useFieldArray } from 'react-hook-form';

import { INVOICE_SCOPE_LABELS, type InvoiceScope } from '@/lib/invoices/invoice-form';
import { joinParts } from '@/lib/text';
import { useFormatter } from '@/state/settings';

import { ExtraLineFields } from './ExtraLineFields';
import type { InvoiceFormPartProps } from './invoice-form-props';
import { AmountField } from '../../forms/AmountField';
import { FieldFrame } from '../../forms/FieldFrame';
import { TextField } from '../../forms/TextField';
import { listOptions } from '../../options';
import { SegmentedControl } from '../../SegmentedControl';
import { SuggestionRow } from '../../SuggestionRow';

interface ChargeFieldsProps extends InvoiceFormPartProps {
  onScopeChange: (scope: InvoiceScope) => void;
}

export function ChargeFields({ control, draft: { booking, creditCents }, onScopeChange }: ChargeFieldsProps) {
  const { formatAmount } = useFormatter();
  const { fields: extraLines, append, remove } = useFieldArray({ control, name: 'extraLines' });
  const { field: scopeField, fieldState: scopeState } = useController({ control, name: 'scope' });
  const isDeposit = scopeField.value === 'deposit';
  const payHint = joinParts(
    [
      `The gig pays ${formatAmount(booking.payCents)}.`,
      creditCents > 0 && `The ${formatAmount(creditCents)} you’ve received is credited.`,
    ],
    ' ',
  );

  return (
    <>
      <FieldFrame label="Bill for" hint={payHint} errorMessage={scopeState.error?.message}>
        <SegmentedControl
          label="Bill for"
          options={listOptions(INVOICE_SCOPE_LABELS)}
          value={scopeField.value}
          onChange={onScopeChange}
        />
      </FieldFrame>
      {isDeposit && <AmountField control={control} name="depositCents" label="Deposit" />}
      <TextField control={control} name="description" label="Description" />
      {extraLines.map((line, index) => (
        <ExtraLineFields key={line.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {!isDeposit && (
        <SuggestionRow
          icon="plus"
          iconColor="income"
          title="Add a line"
          subtitle="Travel, sound, an extra hour…"
          onPress={() => append({ description: '', amountCents: '' })}
        />
      )}
    </>
  );
}
