import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/startup/AppProviders';
import type { Ports } from '@/ports';

import { routes } from './routes';

// The root layout, or a failure screen, hides the splash screen.
void preventAutoHideAsync();

interface AppRootProps {
  ports: Ports;
}

/** The component that both entry points render. */
export function AppRoot({ ports }: AppRootProps) {
  return (
    <AppProviders ports={ports}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
