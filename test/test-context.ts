import type { Settings } from '@/lib/settings';
import type { Tier } from '@/lib/tiers';
import type { ServiceContext } from '@/services/context';
import { getSharedContext } from '@/services/open-context';
import { updateSettings } from '@/services/settings';

import { createFakePorts, type FakePorts } from './fakes';

export interface TestContext extends ServiceContext {
  ports: FakePorts;
}

interface TestContextOptions {
  /** The default is the top tier. */
  tier?: Tier;
  settings?: Partial<Settings>;
  serverUrl?: string;
}

/** A fresh install on real SQLite, with a fake for every other port. */
export async function createTestContext({
  tier = 'business',
  settings = {},
  serverUrl,
}: TestContextOptions = {}): Promise<TestContext> {
  const ports = await createFakePorts(serverUrl);
  if (tier !== 'free') await ports.billing.purchase(tier);
  const context = (await getSharedContext(ports)) as TestContext;
  await updateSettings(context, settings);
  return context;
}

/** The same phone after the app was closed and opened again. */
export async function restartApp({ ports }: TestContext): Promise<TestContext> {
  return (await getSharedContext({ ...ports })) as TestContext;
}
