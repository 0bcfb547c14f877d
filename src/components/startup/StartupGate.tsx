import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';

import { NewerSchemaError } from '@/db/migrate';
import type { Ports } from '@/ports';
import type { ServiceContext } from '@/services/context';
import { getSharedContext } from '@/services/open-context';
import { fontAssets } from '@/theme/font-assets';

import { iconFontAsset } from '../Icon';
import { FailureScreen } from './FailureScreen';
import { ServiceProvider } from './ServiceProvider';

type StartupResult = { context: ServiceContext } | { error: unknown };

interface StartupGateProps {
  ports: Ports;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the fonts are loaded and the database is open. */
export function StartupGate({ ports, children }: StartupGateProps) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAsset });
  const [result, setResult] = useState<StartupResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    getSharedContext(ports).then(
      (context) => setResult({ context }),
      (error: unknown) => {
        console.warn(error);
        setResult({ error });
      },
    );
  }, [ports, attemptCount]);

  if (!result || !(areFontsLoaded || fontError)) return null;
  if ('context' in result) return <ServiceProvider context={result.context}>{children}</ServiceProvider>;
  return (
    <FailureScreen
      title="Your data couldn’t be opened"
      message={
        result.error instanceof NewerSchemaError
          ? 'It was saved by a newer Showtally. Nothing has been changed. Update the app to open it.'
          : 'Nothing has been changed or deleted. Check that your phone has free storage, then try again.'
      }
      action={{ label: 'Try again', onPress: () => setAttemptCount(attemptCount + 1) }}
    />
  );
}
