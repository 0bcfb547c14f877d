import type { CalendarMonth } from '@/lib/calendar-date';
import { getMonthlyAudit, listMonthTotals } from '@/services/money/audit';
import {
  getPersonBalance,
  listBandmateTotals,
  listOwedPeople,
  listReceivables,
} from '@/services/money/balances';
import { getVenueEarnings, listVenueRanking } from '@/services/money/venue-earnings';
import { getWrapUpView } from '@/services/money/wrap-up';

import { useServiceQuery } from './queries';

const STEPPED_PERIOD_OPTIONS = { keepsPreviousData: true };

export function useMonthTotals(lastMonth: CalendarMonth) {
  return useServiceQuery(['monthTotals', lastMonth], (context) => listMonthTotals(context, lastMonth));
}

export function useMonthlyAudit(month: CalendarMonth) {
  return useServiceQuery(
    ['monthlyAudit', month],
    (context) => getMonthlyAudit(context, month),
    STEPPED_PERIOD_OPTIONS,
  );
}

export function useReceivables() {
  return useServiceQuery(['receivables'], listReceivables);
}

export function useOwedPeople() {
  return useServiceQuery(['owedPeople'], listOwedPeople);
}

export function useBandmateTotals(year: number) {
  return useServiceQuery(
    ['bandmateTotals', year],
    (context) => listBandmateTotals(context, year),
    STEPPED_PERIOD_OPTIONS,
  );
}

export function usePersonBalance(personId: string) {
  return useServiceQuery(['personBalance', personId], (context) => getPersonBalance(context, personId));
}

export function useVenueEarnings(venueId: string) {
  return useServiceQuery(['venueEarnings', venueId], (context) => getVenueEarnings(context, venueId));
}

export function useVenueRanking(year: number) {
  return useServiceQuery(
    ['venueRanking', year],
    (context) => listVenueRanking(context, year),
    STEPPED_PERIOD_OPTIONS,
  );
}

export function useWrapUpView(bookingId: string) {
  return useServiceQuery(['wrapUpView', bookingId], (context) => getWrapUpView(context, bookingId));
}
