export const DISTANCE_UNITS = ['miles', 'kilometers'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const TEMPERATURE_UNITS = ['fahrenheit', 'celsius'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** The phone's regional preferences. */
export interface DeviceLocale {
  languageTag: string;
  currencyCode: string;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const KILOMETERS_PER_MILE = 1.609344;

export function convertFromMiles(distanceMiles: number, unit: DistanceUnit): number {
  return unit === 'miles' ? distanceMiles : distanceMiles * KILOMETERS_PER_MILE;
}

export function convertToMiles(distance: number, unit: DistanceUnit): number {
  return unit === 'miles' ? distance : distance / KILOMETERS_PER_MILE;
}
