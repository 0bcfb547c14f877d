import { useFieldArray, useWatch } from 'react-hook-form';

import { INVOICE_SCOPE_LABELS } from '@/lib/invoices/invoice-form';
import { joinParts } from '@/lib/text';
import { useFormatter } from '@/state/settings';

import { ExtraLineFields } from './ExtraLineFields';
import type { InvoiceFormPartProps } from './invoice-form-props';
import { AmountField } from '../../forms/AmountField';
import { SegmentedField } from '../../forms/SegmentedField';
import { TextField } from '../../forms/TextField';
import { listOptions } from '../../options';
import { SuggestionRow } from '../../SuggestionRow';

export function ChargeFields({ control, draft: { booking, creditCents } }: InvoiceFormPartProps) {
  const { formatAmount } = useFormatter();
  const { fields: extraLines, append, remove } = useFieldArray({ control, name: 'extraLines' });
  const isDeposit = useWatch({ control, name: 'scope' }) === 'deposit';
  const payHint = joinParts(
    [
      `The gig pays ${formatAmount(booking.payCents)}.`,
      creditCents > 0 && `The ${formatAmount(creditCents)} you’ve received is credited.`,
    ],
    ' ',
  );

  return (
    <>
      <SegmentedField
        control={control}
        name="scope"
        label="Bill for"
        options={listOptions(INVOICE_SCOPE_LABELS)}
        hint={payHint}
      />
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
