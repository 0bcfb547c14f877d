import type { AppIcons } from '@/ports/app-icons';

export const appIcons: AppIcons = {};
