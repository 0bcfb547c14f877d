import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAction } from '@/state/actions';
import { hideToast, useToastStore } from '@/state/toast';
import { colors, getTint, radii, shadows, sizes, spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface ToastHostProps {
  bottomInset?: number;
}

/** Each screen hosts the toast at the bottom of its body, which puts it above the dock or the footer. */
export function ToastHost({ bottomInset = 0 }: ToastHostProps) {
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  const [undoChange] = useAction(async (context) => {
    hideToast();
    await toast?.undoChange?.(context);
  });
  if (!toast || !isFocused) return null;

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: bottomInset + spacing.md }]}>
      <Animated.View entering={FadeInDown.duration(160)} role="alert" style={styles.toast}>
        <Icon
          name={toast.isError ? 'alert-circle' : 'check-circle'}
          color={toast.isError ? 'expense' : 'income'}
          size={18}
        />
        <Text style={styles.message}>{toast.message}</Text>
        {toast.undoChange && <TextButton label="Undo" color="date" onPress={undoChange} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: getTint('person').borderColor,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.toast,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
