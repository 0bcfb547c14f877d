import { UserError } from '@/lib/errors';

import type { ServiceContext } from './context';

export async function openLink({ ports }: ServiceContext, url: string) {
  try {
    await ports.externalApps.openUrl(url);
  } catch (cause) {
    throw new UserError('No app on this phone can open that.', { cause });
  }
}
