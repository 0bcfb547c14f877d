import type { CalendarDate } from '@/lib/calendar-date';
import type { MileageRate } from '@/lib/mileage';

import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';

function listCustomRatesExcept(context: ServiceContext, startDates: (CalendarDate | undefined)[]) {
  return context.settingsStore
    .getState()
    .customMileageRates.filter((rate) => !startDates.includes(rate.startDate));
}

/** Replaces the custom rate with the same start date, and the one that started on `previousStartDate`. */
export function saveMileageRate(
  context: ServiceContext,
  rate: MileageRate,
  previousStartDate?: CalendarDate,
) {
  const otherRates = listCustomRatesExcept(context, [rate.startDate, previousStartDate]);
  return updateSettings(context, { customMileageRates: [...otherRates, rate] });
}

export function deleteMileageRate(context: ServiceContext, startDate: CalendarDate) {
  return updateSettings(context, { customMileageRates: listCustomRatesExcept(context, [startDate]) });
}
