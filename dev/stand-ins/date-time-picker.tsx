import { useState } from 'react';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Column } from '@/components/Flex';
import { PeriodStepper } from '@/components/PeriodStepper';
import { getMonth, shiftMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import type { DateTimePicker, InlinePickerProps } from '@/ports/date-time-picker';
import { colors, radii, spacing, textStyles } from '@/theme';

function DatePicker({ value, onChange }: InlinePickerProps) {
  return (
    <Column gap="sm" style={{ alignSelf: 'stretch' }}>
      <PeriodStepper
        unit="month"
        title={formatDate(value, 'monthYear')}
        onStep={(step) => onChange(`${shiftMonth(getMonth(value), step)}-01`)}
      />
      <MonthGrid selectedDate={value} bookings={[]} onSelectDate={onChange} />
    </Column>
  );
}

function TimePicker({ value, onChange }: InlinePickerProps) {
  const [initialValue] = useState(value);
  const { fontFamily, fontSize } = textStyles.title;
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={initialValue}
      onChange={(event) => onChange(event.target.value || initialValue)}
      style={{
        fontFamily,
        fontSize,
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.input,
        background: colors.cardBackground,
        color: colors.textPrimary,
        colorScheme: 'dark',
      }}
    />
  );
}

function InlinePicker(props: InlinePickerProps) {
  return props.mode === 'date' ? <DatePicker {...props} /> : <TimePicker {...props} />;
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', InlinePicker };
