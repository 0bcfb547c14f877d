import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { MAX_AUTOSCROLL_SPEED, MAX_STAGE_TEXT_SIZE } from '@/lib/setlists/setlist-settings';
import { useSettingState } from '@/state/settings';
import { colors, sizes } from '@/theme';

import { Row } from '../Flex';
import { Text } from '../Text';

const SLIDERS = {
  autoscrollSpeed: { label: 'Autoscroll speed', shortLabel: 'Speed', maxValue: MAX_AUTOSCROLL_SPEED },
  stageTextSize: { label: 'Text size', shortLabel: 'Size', maxValue: MAX_STAGE_TEXT_SIZE },
};

interface StageSliderProps {
  settingKey: keyof typeof SLIDERS;
}

export function StageSlider({ settingKey }: StageSliderProps) {
  const { label, shortLabel, maxValue } = SLIDERS[settingKey];
  const [value, setValue] = useSettingState(settingKey);
  return (
    <Row gap="sm">
      <Slider
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        value={value}
        minimumValue={1}
        maximumValue={maxValue}
        step={1}
        tapToSeek
        onValueChange={setValue}
        onSlidingComplete={setValue}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.trackBackground}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
      <Text variant="caption" aria-hidden style={styles.value}>
        {shortLabel} {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, minWidth: 0, height: sizes.touchTarget },
  value: { minWidth: 54, textAlign: 'right' },
});
