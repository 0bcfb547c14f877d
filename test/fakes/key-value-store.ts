import type { KeyValueStore } from '@/ports/key-value-store';

export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...store, values };
}
