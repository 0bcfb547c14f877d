import { useController } from 'react-hook-form';

import { calculateCutBalanceCents } from '@/lib/booking-totals';
import { toggleItem } from '@/lib/collections';
import { useFormatter } from '@/state/settings';
import { useHasFeature } from '@/state/tier';

import { Avatar } from '../../Avatar';
import { CheckRow } from '../../CheckRow';
import { FieldFrame } from '../../forms/FieldFrame';
import { SelectField } from '../../forms/SelectField';
import { LockedRow } from '../../LockedRow';
import { RowGroup } from '../../RowGroup';
import { PAYMENT_METHOD_OPTIONS } from '../mark-paid';
import type { WrapUpFieldsProps } from './wrap-up-props';

export function BandPayFields({ form: { control }, view: { booking } }: WrapUpFieldsProps) {
  const { field } = useController({ control, name: 'paidCutIds' });
  const { formatAmount } = useFormatter();
  const hasCutPayments = useHasFeature('cutPayments');
  const openCuts = booking.cuts.filter((cut) => calculateCutBalanceCents(cut, booking.status) > 0);

  if (openCuts.length === 0) return null;
  if (!hasCutPayments) return <LockedRow feature="cutPayments" title="Paid the lineup?" />;
  return (
    <>
      <FieldFrame label="Paid the lineup?">
        <RowGroup>
          {openCuts.map((cut) => {
            const isPaid = field.value.includes(cut.id);
            const subtitle = `${formatAmount(calculateCutBalanceCents(cut, booking.status))} ${isPaid ? 'paid' : 'owed'}`;
            return (
              <CheckRow
                key={cut.id}
                leading={<Avatar name={cut.personName} />}
                title={cut.personName}
                subtitle={subtitle}
                isChecked={isPaid}
                onToggle={() => field.onChange(toggleItem(field.value, cut.id))}
              />
            );
          })}
        </RowGroup>
      </FieldFrame>
      {field.value.length > 0 && (
        <SelectField
          control={control}
          name="cutMethod"
          label="Lineup paid by"
          options={PAYMENT_METHOD_OPTIONS}
        />
      )}
    </>
  );
}
