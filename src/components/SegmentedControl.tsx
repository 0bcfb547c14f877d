import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, surface } from '@/theme';

import { AccentFill } from './AccentFill';
import { playSelectionHaptic } from './haptics';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  function selectOption(option: Option<Value>) {
    playSelectionHaptic();
    onChange(option.value);
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={styles.segment}>
              {isSelected && <AccentFill borderRadius={radii.pill} />}
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...surface, flexDirection: 'row', borderRadius: radii.pill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, alignItems: 'center', justifyContent: 'center' },
});
