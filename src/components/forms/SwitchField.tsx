import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { FieldProps } from './field-props';

type SwitchFieldProps<Values extends FieldValues, Input> = FieldProps<Values, Input> &
  Pick<SwitchRowProps, 'icon' | 'iconColor'> & {
    /** Called after the user changed the value. */
    onEdited?: (isOn: boolean) => void;
  };

/** A row for a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  onEdited,
  ...iconProps
}: SwitchFieldProps<Values, Input>) {
  const { field } = useController({ control, name });

  function handleChange(isOn: boolean) {
    field.onChange(isOn);
    onEdited?.(isOn);
  }

  return (
    <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={handleChange} {...iconProps} />
  );
}
