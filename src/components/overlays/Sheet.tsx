import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { spacing } from '@/theme';

import { Column } from '../Flex';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { useAndroidBackListener } from '../screen/use-android-back';

export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

function changeOpenSheetCount(step: number) {
  useOpenSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + step }));
}

interface SheetProps extends Omit<SheetFrameProps, 'isFullHeight'> {
  icon?: IconName;
  title: string;
}

/** A bottom sheet above everything, open for as long as it is mounted. Text entry belongs on a route. */
export function Sheet({ icon, title, isDraggable, onClose, children }: SheetProps) {
  useAndroidBackListener(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);

  const sheet = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <SheetFrame isDraggable={isDraggable} onClose={onClose}>
        <BottomSheetScrollView>
          <Column
            gap="md"
            style={[styles.content, { paddingBottom: useSafeAreaInsets().bottom + spacing.screen }]}
          >
            {icon && <IconTile icon={icon} color="accent" size={52} />}
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </Column>
        </BottomSheetScrollView>
      </SheetFrame>
    </View>
  );
  // On iOS, modal routes are view controllers above the root view, and only a window overlay covers them.
  return <Portal>{Platform.OS === 'ios' ? <FullWindowOverlay>{sheet}</FullWindowOverlay> : sheet}</Portal>;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
