import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { useBottomInset } from './use-bottom-inset';
import { Column } from '../Flex';
import { BackgroundGlow } from './BackgroundGlow';
import { ScreenFooter } from './ScreenFooter';
import { ToastHost } from '../overlays/ToastHost';

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollBody` or a `PagedList`. */
  children: ReactNode;
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundGlow />
      {header}
      <Column isFlexible>
        {children}
        <ToastHost bottomInset={footer ? 0 : bottomInset} />
      </Column>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
});
