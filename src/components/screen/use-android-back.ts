import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back while `isEnabled` is true. The listener that was enabled last takes precedence. */
export function useAndroidBackListener(onBack: () => void, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Replaces Android's Back while the screen is focused. */
export function useAndroidBack(onBack: () => void) {
  useAndroidBackListener(onBack, useIsFocused());
}
