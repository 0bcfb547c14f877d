import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { UserError } from '@/lib/errors';
import { type Feature, TierError } from '@/lib/tiers';
import type { ServiceContext } from '@/services/context';

import { useServiceContext } from './service-context';
import { showToast } from './toast';

const WRITE_FAILURE_MESSAGE = 'That couldn’t be saved, so nothing was changed. Try again.';

export function openUpgrade(feature: Feature) {
  router.push({ pathname: '/upgrade', params: { feature } });
}

function reportFailure(error: unknown, failureMessage: string) {
  if (error instanceof TierError) {
    openUpgrade(error.feature);
  } else if (error instanceof UserError) {
    showToast({ message: error.message, isError: true });
  } else {
    console.warn(error);
    showToast({ message: failureMessage, isError: true });
  }
}

/**
 * Turns `action` into an event handler, returned with whether it is running. A call during a run is
 * ignored. A `TierError` opens Upgrade, a `UserError` displays its message, and any other error
 * displays `failureMessage`.
 */
export function useAction<Parameters extends unknown[] = []>(
  action: (context: ServiceContext, ...parameters: Parameters) => Promise<unknown>,
  failureMessage = WRITE_FAILURE_MESSAGE,
): [(...parameters: Parameters) => Promise<void>, boolean] {
  const context = useServiceContext();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that follows setIsRunning.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(context, ...parameters);
    } catch (error) {
      reportFailure(error, failureMessage);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }
  return [runAction, isRunning];
}
