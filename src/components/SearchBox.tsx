import { StyleSheet, TextInput } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, surface, textStyles } from '@/theme';

import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ placeholder, value, onChange, autoFocus }: SearchBoxProps) {
  return (
    <Row gap="sm" style={styles.box}>
      <Icon name="search" color="textSecondary" size={18} />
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
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { ...surface, borderRadius: radii.pill, paddingLeft: spacing.lg },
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
