import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { type CalendarDate, getDateInTimeZone } from '@/lib/calendar-date';
import type { Settings } from '@/lib/settings';
import type { Tier } from '@/lib/tiers';
import type { Ports } from '@/ports';

/** The first parameter of every service. */
export interface ServiceContext {
  ports: Ports;
  database: Database;
  settingsStore: StoreApi<Settings>;
  tierStore: StoreApi<{ tier: Tier }>;
}

/** The date where the phone is. */
export function getToday({ ports: { device } }: ServiceContext): CalendarDate {
  return getDateInTimeZone(device.getNowMs(), device.getTimeZone());
}
