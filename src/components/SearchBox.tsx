import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, surface, textStyles } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextButton, type TextButtonProps } from './TextButton';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  icon?: IconName;
  /** Displayed in place of Clear while the box is empty. */
  emptyAction?: TextButtonProps;
  inputProps?: TextInputProps;
}

export function SearchBox(props: SearchBoxProps) {
  const { placeholder, value, onChange, autoFocus, icon = 'search', emptyAction, inputProps } = props;
  return (
    <Row gap="sm" style={[styles.box, value === '' && styles.emptyBox]}>
      <Icon name={icon} color="textSecondary" size={18} />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
      {value === '' && emptyAction && <TextButton {...emptyAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...surface, borderRadius: radii.pill, paddingLeft: spacing.lg },
  emptyBox: { paddingRight: spacing.lg },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
