import { type FieldValues, useController } from 'react-hook-form';

import type { Option } from '../options';
import { SegmentedControl } from '../SegmentedControl';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface SegmentedFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  options: Option<unknown>[];
}

export function SegmentedField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values, Input>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
