import type { FieldValues } from 'react-hook-form';

import { useFormatter, useSetting } from '@/state/settings';

import { TextField, type TextFieldProps } from './TextField';

export function AmountField<Values extends FieldValues, Input>(props: TextFieldProps<Values, Input>) {
  const { currencySymbol } = useFormatter();
  return (
    <TextField
      content="decimal"
      placeholder="0"
      prefix={currencySymbol}
      isMasked={useSetting('isPrivacyModeOn')}
      {...props}
    />
  );
}
