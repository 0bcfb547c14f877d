import type { AppIconId } from '@/lib/app-icons';

/** The system holds the choice, so it is not a setting and is not backed up. */
export interface AppIcons {
  /** Android can close the app when the launcher entry that opened it is replaced. */
  canCloseApp: boolean;
  getIconId(): Promise<AppIconId>;
  setIconId(iconId: AppIconId): Promise<void>;
}
