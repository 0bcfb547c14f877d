import { createInstantBilling } from '@dev/stand-ins/billing';

import { createFakeKeyValueStore } from './key-value-store';

export function createFakeBilling() {
  return createInstantBilling(createFakeKeyValueStore());
}
