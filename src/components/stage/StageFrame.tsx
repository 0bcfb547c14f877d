import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

interface StageFrameProps {
  children: ReactNode;
}

/** A black screen that stays awake, without a status bar, for as long as its route is focused. */
export function StageFrame({ children }: StageFrameProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const wakeLockTag = useId();

  useEffect(() => {
    if (!isFocused) return;
    activateKeepAwakeAsync(wakeLockTag).catch(console.warn);
    return () => void deactivateKeepAwake(wakeLockTag).catch(console.warn);
  }, [isFocused, wakeLockTag]);

  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar hidden style="light" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.stageBackground },
});
