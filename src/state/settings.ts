import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { CalendarDate } from '@/lib/calendar-date';
import type { Formatter } from '@/lib/formatter';
import type { DeviceLocale } from '@/lib/locale';
import { mergeMileageRates, type MileageRate } from '@/lib/mileage';
import type { Settings } from '@/lib/settings';
import { updateSettings } from '@/services/settings';

import { useAction } from './actions';
import { useServiceContext } from './service-context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServiceContext().settingsStore, (settings) => settings[key]);
}

/** Like `useState`, for a setting. A failed save is reported and leaves the value unchanged. */
export function useSettingState<Key extends keyof Settings>(key: Key) {
  const [saveValue] = useAction((context, value: Settings[Key]) => updateSettings(context, { [key]: value }));
  return [useSetting(key), saveValue] as const;
}

export function useMileageRates(): MileageRate[] {
  return mergeMileageRates(useSetting('customMileageRates'));
}

interface Display {
  formatter: Formatter;
  locale: DeviceLocale;
  today: CalendarDate;
}

export const DisplayContext = createContext<Display | null>(null);

function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay was called outside AppProviders.');
  return display;
}

/** Screens format every amount through it, so that privacy mode masks them all. */
export function useFormatter(): Formatter {
  return useDisplay().formatter;
}

export function useLocale(): DeviceLocale {
  return useDisplay().locale;
}

export function useToday(): CalendarDate {
  return useDisplay().today;
}
