import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { HeaderBar } from '../screen/HeaderBar';
import { useAndroidBack } from '../screen/use-android-back';
import { Text } from '../Text';

interface SelectionHeaderProps {
  selectedCount: number;
  onClose: () => void;
  children?: ReactNode;
}

/** Replaces a screen's header while its rows are checkboxes. */
export function SelectionHeader({ selectedCount, onClose, children }: SelectionHeaderProps) {
  useAndroidBack(onClose);
  return (
    <HeaderBar>
      <IconButton icon="x" label="Stop selecting" onPress={onClose} />
      <Text variant="heading" role="heading" aria-live="polite" style={styles.title}>
        {selectedCount === 0 ? 'Select songs' : `${selectedCount} selected`}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.xs },
});
