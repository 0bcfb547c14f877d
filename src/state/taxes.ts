import { router, useLocalSearchParams } from 'expo-router';

import type { DateRange } from '@/lib/calendar-date';
import type { TaxLineId } from '@/lib/taxes/schedule-c';
import { parseYearParameter } from '@/lib/taxes/tax-year';
import { getExportOverview } from '@/services/exports/export-overview';
import { getContractorSummary } from '@/services/taxes/contractors';
import { getMaskedTaxId } from '@/services/taxes/tax-ids';
import { getTaxLineDetail, getTaxYear, listUnsettledBookings } from '@/services/taxes/tax-year';

import { usePagedQuery, useServiceQuery } from './queries';
import { useToday } from './settings';

/** The route's `year` parameter. The default is the current year. */
export function useYearParameter(): number {
  return parseYearParameter(useLocalSearchParams<{ year?: string }>().year, useToday());
}

export function openTaxLine(year: number, lineId: TaxLineId) {
  router.push({ pathname: '/taxes/line', params: { year, lineId } });
}

export function openTaxIdForm(personId: string) {
  router.push({ pathname: '/taxes/tax-id-form', params: { personId } });
}

export function useTaxYear(year: number) {
  return useServiceQuery(['taxYear', year], (context) => getTaxYear(context, year), {
    keepsPreviousData: true,
  });
}

export function useTaxLineDetail(year: number, lineId: string) {
  return useServiceQuery(['taxLine', year, lineId], (context) => getTaxLineDetail(context, year, lineId));
}

export function useUnsettledBookings(year: number) {
  return usePagedQuery(['unsettledBookings', year], (context, page) =>
    listUnsettledBookings(context, year, page),
  );
}

export function useExportOverview(range: DateRange) {
  return useServiceQuery(['exportOverview', range], (context) => getExportOverview(context, range), {
    keepsPreviousData: true,
  });
}

export function useContractorSummary(year: number) {
  return useServiceQuery(['contractorSummary', year], (context) => getContractorSummary(context, year), {
    keepsPreviousData: true,
  });
}

export function useMaskedTaxId(personId: string) {
  return useServiceQuery(['maskedTaxId', personId], (context) => getMaskedTaxId(context, personId));
}
