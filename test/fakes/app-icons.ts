import type { AppIcons } from '@/ports/app-icons';

export function createFakeAppIcons(): AppIcons {
  return {};
}
