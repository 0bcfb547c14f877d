import { useWatch } from 'react-hook-form';

import { parseDistance } from '@/lib/distance';
import { convertToMiles } from '@/lib/locale';
import { calculateMileageCents } from '@/lib/mileage';
import { useFormatter, useMileageRates, useSetting } from '@/state/settings';

import { DateField } from '../../forms/DateField';
import { AMOUNT_AND_DATE_WEIGHTS, FieldRow } from '../../forms/FieldRow';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import { RowGroup } from '../../RowGroup';
import { MileageRateNote } from '../MileageRateNote';
import type { EntryFieldsProps } from './entry-form-props';
import { LinkFields } from './LinkFields';

export function MileageFields({ form }: EntryFieldsProps) {
  const { control } = form;
  const [date, distanceText, isRoundTrip] = useWatch({ control, name: ['date', 'distance', 'isRoundTrip'] });
  const { distanceSymbol, formatAmount, formatDistance } = useFormatter();
  const distanceMiles = convertToMiles(
    (parseDistance(distanceText) ?? 0) * (isRoundTrip ? 2 : 1),
    useSetting('distanceUnit'),
  );
  const deductionCents = calculateMileageCents({ date, distanceMiles }, useMileageRates());
  const summary =
    distanceMiles > 0
      ? `${formatDistance(distanceMiles)} in all · ${formatAmount(deductionCents)} deduction`
      : 'Doubles the distance';

  return (
    <>
      <FieldRow weights={AMOUNT_AND_DATE_WEIGHTS}>
        <TextField
          control={control}
          name="distance"
          label="One way"
          content="decimal"
          placeholder="0"
          suffix={distanceSymbol}
        />
        <DateField control={control} name="date" label="Date" />
      </FieldRow>
      <RowGroup>
        <SwitchField
          control={control}
          name="isRoundTrip"
          label="Round trip"
          hint={summary}
          icon="repeat"
          iconColor="date"
        />
      </RowGroup>
      {distanceMiles > 0 && <MileageRateNote entries={[{ kind: 'mileage', date }]} />}
      <LinkFields form={form} />
      <TextField control={control} name="destination" label="Destination" content="name" hasNextField />
      <TextField control={control} name="note" label="Purpose" placeholder="Gig, rehearsal, gear pickup…" />
    </>
  );
}
