import { Mutex } from 'async-mutex';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { mergeMileageRates, type MileageRate } from '@/lib/mileage';
import { parseSettings, type Settings } from '@/lib/settings';
import type { Ports } from '@/ports';

import type { ServiceContext } from './context';

const SETTINGS_KEY = 'settings';
const settingsMutex = new Mutex();

/** The first run stores the defaults, so that a later change of region does not change the currency. */
export async function loadSettings({ preferences, device }: Ports): Promise<Settings> {
  const storedJson = await preferences.getItem(SETTINGS_KEY);
  const settings = parseSettings(JSON.parse(storedJson ?? '{}'), device.getLocale());
  if (storedJson === null) await preferences.setItem(SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}

/** The store changes only after the settings are saved. */
export function updateSettings(
  { ports, settingsStore }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  return settingsMutex.runExclusive(async () => {
    await ports.preferences.setItem(
      SETTINGS_KEY,
      JSON.stringify({ ...settingsStore.getState(), ...changes }),
    );
    settingsStore.setState(changes);
  });
}

export function getMileageRates(context: ServiceContext): MileageRate[] {
  return mergeMileageRates(context.settingsStore.getState().customMileageRates);
}

/** A formatter for documents and messages, which privacy mode does not mask. */
export function getDocumentFormatter({ ports: { device }, settingsStore }: ServiceContext): Formatter {
  return createFormatter({
    ...device.getLocale(),
    ...settingsStore.getState(),
    isPrivacyModeOn: false,
    deviceTimeZone: device.getTimeZone(),
  });
}
