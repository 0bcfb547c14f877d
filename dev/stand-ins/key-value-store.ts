import type { KeyValueStore } from '@/ports/key-value-store';

import { getStorageKey } from './storage-keys';

export function createBrowserKeyValueStore(storeName: string): KeyValueStore {
  const prefix = `${getStorageKey(storeName)}.`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}
