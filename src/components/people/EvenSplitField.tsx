import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '../forms/field-props';
import { SwitchField } from '../forms/SwitchField';

export function EvenSplitField<Values extends FieldValues, Input>(
  props: Pick<FieldProps<Values, Input>, 'control' | 'name'>,
) {
  return (
    <SwitchField
      {...props}
      label="Split evenly"
      hint="The same for everyone, you included"
      icon="divide"
      iconColor="person"
    />
  );
}
