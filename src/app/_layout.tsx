import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { NotificationRouter } from '@/components/reminders/NotificationRouter';
import { getStackOptions } from '@/components/screen/stack-options';
import { colors } from '@/theme';

/** Puts the tabs beneath a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.screenBackground },
};

export default function RootLayout() {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider value={navigationTheme}>
      <OverlayProvider>
        <Stack
          screenOptions={({ route, navigation }) => ({
            headerShown: false,
            ...getStackOptions(route, navigation.getState().routes),
          })}
        />
        <NotificationRouter />
      </OverlayProvider>
    </ThemeProvider>
  );
}
