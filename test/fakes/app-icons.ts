import { type AppIconId, DEFAULT_APP_ICON_ID } from '@/lib/app-icons';
import type { AppIcons } from '@/ports/app-icons';

export function createFakeAppIcons(): AppIcons {
  let currentIconId: AppIconId = DEFAULT_APP_ICON_ID;
  return {
    canCloseApp: false,
    getIconId: async () => currentIconId,
    async setIconId(iconId) {
      currentIconId = iconId;
    },
  };
}
