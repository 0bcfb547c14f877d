import { type FieldValues, useController } from 'react-hook-form';

import { TUNING_PRESETS } from '@/lib/songs/song';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import type { FieldProps } from '../forms/field-props';
import { TextField } from '../forms/TextField';

export function TuningField<Values extends FieldValues, Input>(props: FieldProps<Values, Input>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <>
      <TextField {...props} content="name" placeholder="Type one, or choose below" />
      <ChipScroller>
        {TUNING_PRESETS.map((tuning) => (
          <Chip
            key={tuning}
            label={tuning}
            color="date"
            isSelected={field.value === tuning}
            onPress={() => field.onChange(field.value === tuning ? '' : tuning)}
          />
        ))}
      </ChipScroller>
    </>
  );
}
