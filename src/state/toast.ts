import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { ServiceContext } from '@/services/context';

/** Also the window in which Undo is available. */
const TOAST_DURATION_MS = 5_000;

export interface Toast {
  message: string;
  isError?: boolean;
  undoChange?: (context: ServiceContext) => Promise<unknown>;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(toast: Toast) {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
