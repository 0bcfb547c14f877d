import type { Coordinates } from '@/lib/coordinates';

import type { ServiceContext } from '../context';

const POSITION_TIMEOUT_MS = 10_000;

export async function isLocationOn({ ports: { locator } }: ServiceContext): Promise<boolean> {
  return (await locator.permission.getStatus()) === 'granted' && locator.isServiceEnabled();
}

/** Resolves with null when the phone reports an error, or has no fix within `POSITION_TIMEOUT_MS`. */
export function findPosition({ ports: { locator } }: ServiceContext): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    locator
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
