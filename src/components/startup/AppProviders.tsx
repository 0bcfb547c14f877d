import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Ports } from '@/ports';
import { colors } from '@/theme';

import { ErrorBoundary } from './ErrorBoundary';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  ports: Ports;
  children: ReactNode;
}

/** Everything around the router. */
export function AppProviders({ ports, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ErrorBoundary>
          <StartupGate ports={ports}>{children}</StartupGate>
        </ErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.screenBackground },
});
