import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatDate } from '@/lib/date-format';
import { useAction } from '@/state/actions';
import { useToday } from '@/state/settings';

import type { FieldProps } from './field-props';
import { pickDateTime } from './pick-date-time';
import { SelectBox } from './SelectBox';

interface DateFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  /** Opens the picker once, as soon as this is true on the focused screen. */
  isAutoOpened?: boolean;
}

/** The form's value is a `CalendarDate`, or "" before one is chosen. */
export function DateField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  isAutoOpened,
}: DateFieldProps<Values, Input>) {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const [chooseDate] = useAction(async (context) => {
    const date = await pickDateTime(context, { title: label, mode: 'date', value: field.value || today });
    if (date === null) return;
    field.onChange(date);
    field.onBlur();
  });
  const isFocused = useIsFocused();
  const hasAutoOpenedRef = useRef(false);
  useEffect(() => {
    if (!isAutoOpened || !isFocused || hasAutoOpenedRef.current) return;
    hasAutoOpenedRef.current = true;
    void chooseDate();
  }, [isAutoOpened, isFocused, chooseDate]);

  return (
    <SelectBox
      label={label}
      valueText={field.value ? formatDate(field.value, 'weekdayMonthDayYear') : ''}
      placeholder="Pick a day"
      icon="calendar"
      iconColor="date"
      hasChevron={false}
      onPress={chooseDate}
      hint={hint}
      errorMessage={fieldState.error?.message}
    />
  );
}
