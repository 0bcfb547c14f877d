import { createStoreBilling } from '@/adapters/store-billing';

import { createFakeStoreModule } from './fakes/store-module';
import { createTestContext, restartApp } from './test-context';

/** A fresh install whose `Billing` is the production one, on a fake native module. */
export async function createStoreContext() {
  const store = createFakeStoreModule();
  const install = await createTestContext({ tier: 'free' });

  function launchApp() {
    const billing = createStoreBilling(store, install.ports.preferences);
    return restartApp({ ...install, ports: { ...install.ports, billing } });
  }
  return { store, context: await launchApp(), launchApp };
}
