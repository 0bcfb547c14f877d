import { type FieldValues, useController } from 'react-hook-form';

import type { WallTime } from '@/lib/calendar-date';
import { useAction } from '@/state/actions';
import { useFormatter } from '@/state/settings';

import type { FieldProps } from './field-props';
import { pickDateTime } from './pick-date-time';
import { SelectBox } from './SelectBox';

interface TimeFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  /** Where the picker opens while the field is empty. */
  suggestedTime: WallTime;
}

/** The form's value is a `WallTime` or null. */
export function TimeField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  suggestedTime,
}: TimeFieldProps<Values, Input>) {
  const { field, fieldState } = useController({ control, name });
  const { formatTime } = useFormatter();
  const [chooseTime] = useAction(async (context) => {
    const time = await pickDateTime(context, {
      title: label,
      mode: 'time',
      value: field.value ?? suggestedTime,
      isClearable: field.value !== null,
    });
    if (time !== null) field.onChange(time || null);
  });
  return (
    <SelectBox
      label={label}
      valueText={field.value ? formatTime(field.value) : ''}
      placeholder="Add"
      hasChevron={false}
      onPress={chooseTime}
      errorMessage={fieldState.error?.message}
    />
  );
}
