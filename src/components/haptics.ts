import * as Haptics from 'expo-haptics';

// A phone without a vibrator rejects these calls, which changes nothing for the user.

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
