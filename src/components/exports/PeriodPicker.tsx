import type { DateRange } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import {
  changePeriodUnit,
  changeRangeBound,
  formatPeriod,
  type Period,
  PERIOD_UNIT_LABELS,
  shiftPeriod,
} from '@/lib/exports/period';
import { useAction } from '@/state/actions';
import { useToday } from '@/state/settings';

import { FieldRow } from '../forms/FieldRow';
import { pickDateTime } from '../forms/pick-date-time';
import { SelectBox } from '../forms/SelectBox';
import { listOptions } from '../options';
import { PeriodStepper } from '../PeriodStepper';
import { SegmentedControl } from '../SegmentedControl';

const BOUND_LABELS: Record<keyof DateRange, string> = { startDate: 'From', endDate: 'To' };
const BOUND_FIELD_WEIGHTS = [1.8, 1.8];

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { unit, range } = period;
  const today = useToday();
  const [chooseBound] = useAction(async (context, bound: keyof DateRange) => {
    const date = await pickDateTime(context, {
      title: BOUND_LABELS[bound],
      mode: 'date',
      value: range[bound],
    });
    if (date) onChange({ unit: 'range', range: changeRangeBound(range, bound, date) });
  });

  return (
    <>
      <SegmentedControl
        label="Period"
        options={listOptions(PERIOD_UNIT_LABELS)}
        value={unit}
        onChange={(nextUnit) => onChange(changePeriodUnit(period, nextUnit, today))}
      />
      {unit === 'range' ? (
        <FieldRow weights={BOUND_FIELD_WEIGHTS}>
          {listOptions(BOUND_LABELS).map(({ value: bound, label }) => (
            <SelectBox
              key={bound}
              label={label}
              valueText={formatDate(range[bound], 'monthDayYear')}
              placeholder="Pick a day"
              icon="calendar"
              iconColor="date"
              hasChevron={false}
              onPress={() => chooseBound(bound)}
            />
          ))}
        </FieldRow>
      ) : (
        <PeriodStepper
          unit={unit}
          title={formatPeriod(range)}
          onStep={(step) => onChange(shiftPeriod(unit, range, step))}
        />
      )}
    </>
  );
}
