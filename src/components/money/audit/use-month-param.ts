import { useLocalSearchParams } from 'expo-router';

import { type CalendarMonth, getMonth } from '@/lib/calendar-date';
import { dateField } from '@/lib/fields';
import { useToday } from '@/state/settings';

/** The route's `month` parameter, or the current month when it is absent or invalid. */
export function useMonthParam(): CalendarMonth {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return getMonth(dateField.catch(useToday()).parse(`${month}-01`));
}
