import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { DEFAULT_APP_ICON_ID, parseAppIconId } from '@/lib/app-icons';
import type { AppIcons } from '@/ports/app-icons';

/** modules/app-icon. A null name is the default icon. */
interface AppIconModule {
  getIconName(): Promise<string | null>;
  setIconName(name: string | null): Promise<void>;
}

function getModule() {
  return requireNativeModule<AppIconModule>('AppIcon');
}

export const appIcons: AppIcons = {
  canCloseApp: Platform.OS === 'android',
  getIconId: async () => parseAppIconId(await getModule().getIconName()),
  setIconId: async (iconId) => getModule().setIconName(iconId === DEFAULT_APP_ICON_ID ? null : iconId),
};
