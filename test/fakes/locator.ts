import type { Locator } from '@/ports/locator';

export function createFakeLocator(): Locator {
  return {};
}
