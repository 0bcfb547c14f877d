import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
