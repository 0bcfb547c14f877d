import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { StageSlider } from './StageSlider';

interface StageControlsProps {
  hasLyrics: boolean;
  isScrolling: boolean;
  onScrollingChange: (isScrolling: boolean) => void;
  children: ReactNode;
}

/** The one slider sets the speed or the text size, so that no sheet covers the lyrics. */
export function StageControls({ hasLyrics, isScrolling, onScrollingChange, children }: StageControlsProps) {
  const [isSizing, setIsSizing] = useState(false);
  const settingKey = isSizing ? 'stageTextSize' : 'autoscrollSpeed';
  return (
    <Column style={styles.controls}>
      {hasLyrics && (
        <Row gap="sm" style={styles.scrollControls}>
          <IconButton
            icon={isScrolling ? 'pause' : 'play'}
            label={isScrolling ? 'Pause autoscroll' : 'Start autoscroll'}
            variant="primary"
            onPress={() => onScrollingChange(!isScrolling)}
          />
          <Column isFlexible>
            <StageSlider key={settingKey} settingKey={settingKey} />
          </Column>
          <IconButton
            icon={isSizing ? 'check' : 'type'}
            label={isSizing ? 'Done with text size' : 'Change text size'}
            onPress={() => setIsSizing(!isSizing)}
          />
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, borderTopWidth: 1, borderTopColor: colors.borderDefault },
  scrollControls: { paddingTop: spacing.md },
});
