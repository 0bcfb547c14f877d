import { z } from 'zod';

import { backupSettingsShape } from './backup/backup-settings';
import { type DeviceLocale, DISTANCE_UNITS, TEMPERATURE_UNITS } from './locale';
import { DEFAULT_QUICK_ACTION_IDS, QUICK_ACTION_IDS } from './quick-actions';
import { setlistSettingsShape } from './setlists/setlist-settings';
import { taxSettingsShape } from './taxes/tax-settings';

/** A setting added later needs a default, so that settings stored by an earlier release still parse. */
const settingsSchema = z.object({
  currencyCode: z.string(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  defaultCommissionBasisPoints: z.int().default(0),
  isPrivacyModeOn: z.boolean().default(false),
  keepsFullResolution: z.boolean().default(false),
  quickActionIds: z.array(z.enum(QUICK_ACTION_IDS)).default(DEFAULT_QUICK_ACTION_IDS),
  customMileageRates: z.array(z.object({ startDate: z.iso.date(), tenthCentsPerMile: z.int() })).default([]),
  ...backupSettingsShape,
  ...setlistSettingsShape,
  ...taxSettingsShape,
});

export type Settings = z.output<typeof settingsSchema>;

/** The keys of the settings whose value is a `Value`. */
export type SettingKey<Value> = {
  [Key in keyof Settings]: Settings[Key] extends Value ? Key : never;
}[keyof Settings];

/** Completes `storedSettings` with the defaults. Currency and units default to those of `locale`. */
export function parseSettings(storedSettings: object, locale: DeviceLocale): Settings {
  const { currencyCode, distanceUnit, temperatureUnit } = locale;
  return settingsSchema.parse({ currencyCode, distanceUnit, temperatureUnit, ...storedSettings });
}
