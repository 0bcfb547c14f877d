import * as Location from 'expo-location';

import type { Locator } from '@/ports/locator';

import { createPermission } from './permission';

export const locator: Locator = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  isServiceEnabled: Location.hasServicesEnabledAsync,
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise display its location accuracy dialog on every foreground.
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
