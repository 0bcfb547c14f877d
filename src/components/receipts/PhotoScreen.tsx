import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { Column } from '../Flex';
import { IconButton } from '../IconButton';
import { ToastHost } from '../overlays/ToastHost';
import { HeaderBar } from '../screen/HeaderBar';
import { goBack } from '../screen/navigation';
import { Text } from '../Text';

interface PhotoScreenProps {
  title: string;
  /** Centered, unless it fills the screen. */
  children: ReactNode;
  footer?: ReactNode;
}

/** The black, full-screen frame of the camera and the viewer. */
export function PhotoScreen({ title, children, footer }: PhotoScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <HeaderBar>
        <IconButton icon="x" label="Close" onPress={goBack} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </HeaderBar>
      <Column isFlexible justify="center">
        {children}
        <ToastHost />
      </Column>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stageBackground },
  title: { flex: 1, paddingLeft: spacing.xs },
});
