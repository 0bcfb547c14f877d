import { type CalendarDate, getYear } from './calendar-date';
import { divideRoundingHalfUp } from './money';

export interface MileageRate {
  startDate: CalendarDate;
  tenthCentsPerMile: number;
}

const EARLIEST_STANDARD_RATE: MileageRate = { startDate: '2020-01-01', tenthCentsPerMile: 575 };

/** The IRS standard rates for business use. */
const STANDARD_RATES: MileageRate[] = [
  EARLIEST_STANDARD_RATE,
  { startDate: '2021-01-01', tenthCentsPerMile: 560 },
  { startDate: '2022-01-01', tenthCentsPerMile: 585 },
  { startDate: '2022-07-01', tenthCentsPerMile: 625 },
  { startDate: '2023-01-01', tenthCentsPerMile: 655 },
  { startDate: '2024-01-01', tenthCentsPerMile: 670 },
  { startDate: '2025-01-01', tenthCentsPerMile: 700 },
  { startDate: '2026-01-01', tenthCentsPerMile: 725 },
  { startDate: '2026-07-01', tenthCentsPerMile: 760 },
];

/** Returns all rates, newest first. A custom rate replaces the standard rate with the same start date. */
export function mergeMileageRates(customRates: MileageRate[]): MileageRate[] {
  const ratesByStartDate = new Map([...STANDARD_RATES, ...customRates].map((rate) => [rate.startDate, rate]));
  return [...ratesByStartDate.values()].sort((first, second) =>
    first.startDate < second.startDate ? 1 : -1,
  );
}

/** `rates` is the result of `mergeMileageRates`. A date before every rate takes the earliest one. */
export function findMileageRate(date: CalendarDate, rates: MileageRate[]): MileageRate {
  return rates.find((rate) => rate.startDate <= date) ?? rates.at(-1) ?? EARLIEST_STANDARD_RATE;
}

/** True when `date` takes another year's rate, which screens state beside the figure. */
export function isMileageRateMissing(date: CalendarDate, rates: MileageRate[]): boolean {
  return getYear(findMileageRate(date, rates).startDate) !== getYear(date);
}

export function calculateMileageCents(
  trip: { date: CalendarDate; distanceMiles: number },
  rates: MileageRate[],
): number {
  const thousandthMiles = Math.round(trip.distanceMiles * 1_000);
  return divideRoundingHalfUp(thousandthMiles * findMileageRate(trip.date, rates).tenthCentsPerMile, 10_000);
}
