import type { Locator } from '@/ports/locator';

export const locator: Locator = {};
