import type { ExternalApps } from '@/ports/external-apps';

export const SYSTEM_SETTINGS_URL = 'app-settings:';

export function createFakeExternalApps() {
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  const externalApps: ExternalApps = {
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push(SYSTEM_SETTINGS_URL),
    shareText: async (text) => void sharedTexts.push(text),
  };
  return { ...externalApps, openedUrls, sharedTexts };
}
