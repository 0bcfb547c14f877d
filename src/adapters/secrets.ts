import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '@/ports/key-value-store';

// The default accessibility refuses reads while the phone is locked, which is when background tasks run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secrets: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
