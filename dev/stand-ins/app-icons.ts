import { parseAppIconId } from '@/lib/app-icons';
import type { AppIcons } from '@/ports/app-icons';

import { getStorageKey } from './storage-keys';

export const appIcons: AppIcons = {
  canCloseApp: false,
  getIconId: async () => parseAppIconId(localStorage.getItem(getStorageKey('app-icon'))),
  setIconId: async (iconId) => localStorage.setItem(getStorageKey('app-icon'), iconId),
};
