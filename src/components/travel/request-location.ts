import { UserError } from '@/lib/errors';
import type { ServiceContext } from '@/services/context';

import { type PermissionCopy, requestPermission } from '../overlays/request-permission';

const LOCATION_COPY: PermissionCopy = {
  icon: 'navigation',
  title: 'Know when to leave',
  message:
    'While Showtally is open, it sends your location to our server to time the drive to your gig. The server doesn’t keep it.',
  deniedTitle: 'Location is off',
};

/** Resolves with whether the app can now read the phone's position. */
export async function requestLocation(context: ServiceContext): Promise<boolean> {
  const { locator } = context.ports;
  if (!(await locator.isServiceEnabled()))
    throw new UserError('Location is off for the whole phone. Turn it on in your phone’s Settings.');
  return requestPermission(context, locator.permission, LOCATION_COPY);
}
