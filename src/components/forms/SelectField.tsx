import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './field-props';
import { SelectBox } from './SelectBox';
import type { MenuOption } from '../overlays/MenuSheet';
import { showMenu } from '../overlays/prompts';

interface SelectFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  options: MenuOption<string>[];
}

export function SelectField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  options,
}: SelectFieldProps<Values, Input>) {
  const { field, fieldState } = useController({ control, name });

  async function chooseOption() {
    const value = await showMenu({ title: label, options, selectedValue: field.value });
    if (value === null) return;
    field.onChange(value);
    field.onBlur();
  }
  return (
    <SelectBox
      label={label}
      valueText={options.find((option) => option.value === field.value)?.label ?? ''}
      placeholder="Choose"
      onPress={chooseOption}
      hint={hint}
      errorMessage={fieldState.error?.message}
    />
  );
}
