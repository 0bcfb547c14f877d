import type { ExternalApps } from '@/ports/external-apps';
import { showToast } from '@/state/toast';

/** Reports what a phone would open. Shared text goes to the clipboard. */
export const externalApps: ExternalApps = {
  openUrl: async (url) => showToast({ message: `A phone opens ${decodeURIComponent(url)}` }),
  openSystemSettings: async () => showToast({ message: 'A phone opens its Settings' }),
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast({ message: 'Copied. A phone opens its share sheet.' });
  },
};
