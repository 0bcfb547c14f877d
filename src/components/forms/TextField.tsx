import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MASKED_AMOUNT } from '@/lib/formatter';
import { colors, MAX_FONT_SCALE, sizes, spacing, textStyles } from '@/theme';

import { Text } from '../Text';
import type { FieldProps } from './field-props';
import { fieldStyles } from './field-styles';
import { FieldFrame } from './FieldFrame';

/** The keyboard and capitalization of each kind of content. */
const CONTENT_PROPS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { autoCapitalize: 'sentences', multiline: true, enterKeyHint: 'enter' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

const NEXT_KEY_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface TextFieldProps<Values extends FieldValues, Input> extends FieldProps<Values, Input> {
  content?: keyof typeof CONTENT_PROPS;
  isLabelHidden?: boolean;
  placeholder?: string;
  prefix?: string;
  suffix?: string;
  /** The return key moves to the next text field. */
  hasNextField?: boolean;
  /** Hides the text while the field is not focused. */
  isMasked?: boolean;
  autoFocus?: boolean;
  /** Called after the user changed the text. */
  onEdited?: (text: string) => void;
  inputProps?: TextInputProps;
}

export function TextField<Values extends FieldValues, Input>(props: TextFieldProps<Values, Input>) {
  const {
    control,
    name,
    label,
    hint,
    content = 'text',
    prefix,
    suffix,
    hasNextField,
    isMasked,
    onEdited,
  } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string) {
    onChange(text);
    onEdited?.(text);
  }
  function handleBlur() {
    setIsFocused(false);
    // An empty required field is reported on save, not when the user merely passes through it.
    if (value !== '') onBlur();
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={props.isLabelHidden}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, fieldState.invalid && fieldStyles.invalid]}
      >
        {prefix ? <Text color="income">{prefix}</Text> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          value={isMasked && !isFocused && value !== '' ? MASKED_AMOUNT : value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholder={props.placeholder}
          autoFocus={props.autoFocus}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          enterKeyHint="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...CONTENT_PROPS[content]}
          {...(hasNextField && NEXT_KEY_PROPS)}
          {...props.inputProps}
          style={[styles.input, content === 'notes' && styles.multiline, props.inputProps?.style]}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    width: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.textPrimary,
    // The box around the input draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 240, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
