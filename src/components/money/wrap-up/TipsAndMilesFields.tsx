import { useFormatter } from '@/state/settings';

import { AmountField } from '../../forms/AmountField';
import { FieldRow } from '../../forms/FieldRow';
import { TextField } from '../../forms/TextField';
import { LockedRow } from '../../LockedRow';
import { RowGroup } from '../../RowGroup';
import { EntryRow } from '../EntryRow';
import type { WrapUpFieldsProps } from './wrap-up-props';

/** Tips or miles that the gig already has are listed in place of their field, so none is entered twice. */
export function TipsAndMilesFields({
  form: { control },
  view: { booking, canAddTips, canAddMiles },
}: WrapUpFieldsProps) {
  const { distanceSymbol } = useFormatter();
  const tips = booking.entries.filter((entry) => entry.kind === 'tip');
  const trips = booking.entries.filter((entry) => entry.kind === 'mileage');
  return (
    <>
      <FieldRow>
        {tips.length === 0 && canAddTips && <AmountField control={control} name="tipsCents" label="Tips" />}
        {trips.length === 0 && canAddMiles && (
          <TextField
            control={control}
            name="distance"
            label="Round trip"
            content="decimal"
            placeholder="0"
            suffix={distanceSymbol}
          />
        )}
      </FieldRow>
      {tips.length === 0 && !canAddTips && <LockedRow feature="moneyEntries" title="Tips" />}
      {trips.length === 0 && !canAddMiles && <LockedRow feature="mileageEntries" title="Miles" />}
      <RowGroup>
        {[...tips, ...trips].map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}
