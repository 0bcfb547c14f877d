import { z } from 'zod';

import { type DeviceLocale, DISTANCE_UNITS, TEMPERATURE_UNITS } from './locale';

/** A setting added later needs a default, so that settings stored by an earlier release still parse. */
const settingsSchema = z.object({
  currencyCode: z.string(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  defaultCommissionBasisPoints: z.int().default(0),
  isPrivacyModeOn: z.boolean().default(false),
  customMileageRates: z.array(z.object({ startDate: z.iso.date(), tenthCentsPerMile: z.int() })).default([]),
});

export type Settings = z.output<typeof settingsSchema>;

/** Completes `storedSettings` with the defaults. Currency and units default to those of `locale`. */
export function parseSettings(storedSettings: object, locale: DeviceLocale): Settings {
  const { currencyCode, distanceUnit, temperatureUnit } = locale;
  return settingsSchema.parse({ currencyCode, distanceUnit, temperatureUnit, ...storedSettings });
}
