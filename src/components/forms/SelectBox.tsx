import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldStyles } from './field-styles';
import { FieldFrame } from './FieldFrame';

interface SelectBoxProps {
  label: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  placeholder: string;
  onPress: () => void;
  /** Adds a button that clears a chosen value. */
  onClear?: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  hasChevron?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** A field whose value is chosen in a picker, menu or another screen. */
export function SelectBox(props: SelectBoxProps) {
  const {
    label,
    valueText,
    placeholder,
    onPress,
    onClear,
    icon,
    iconColor,
    hasChevron = true,
    hint,
    errorMessage,
  } = props;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Row gap="sm">
        <Touchable
          aria-label={`${label}: ${valueText || placeholder}`}
          onPress={onPress}
          style={[
            fieldStyles.box,
            styles.box,
            !hasChevron && styles.withoutChevron,
            errorMessage !== undefined && fieldStyles.invalid,
          ]}
        >
          {icon && <Icon name={icon} color={iconColor} size={18} />}
          <Text
            variant="input"
            color={valueText ? 'textPrimary' : 'textPlaceholder'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText || placeholder}
          </Text>
          {hasChevron && <Icon name="chevron-down" size={18} />}
        </Touchable>
        {onClear && valueText !== '' && (
          <IconButton icon="x" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  withoutChevron: { paddingRight: spacing.xs },
  value: { flex: 1 },
});
