import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  title: string;
  titleColor?: ColorName;
  caption?: string;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({ unit, title, titleColor = 'date', caption, onStep }: PeriodStepperProps) {
  return (
    <Row gap="sm">
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Column isFlexible>
        <Text variant="heading" color={titleColor} role="heading" style={styles.centered}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" style={styles.centered}>
            {caption}
          </Text>
        ) : null}
      </Column>
      <IconButton icon="chevron-right" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
