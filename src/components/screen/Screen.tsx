import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { Column } from '../Flex';
import { ToastHost } from '../overlays/ToastHost';
import { BackgroundGlow } from './BackgroundGlow';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollBody` or a `PagedList`. */
  children: ReactNode;
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasDock = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundGlow />
      {header}
      <Column isFlexible>
        {children}
        <ToastHost bottomInset={hasDock || footer ? 0 : insets.bottom} />
      </Column>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
});
