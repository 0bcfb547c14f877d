import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling, type StoreModule } from './store-billing';

export const billing = createStoreBilling(
  requireOptionalNativeModule<StoreModule>('StoreBilling'),
  AsyncStorage,
);
