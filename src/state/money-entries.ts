import { router } from 'expo-router';

import { type EntryFilter, getEntryFeature, type MoneyEntry } from '@/lib/money-entry';
import type { ServiceContext } from '@/services/context';
import { getUpcomingCommission, listEntries } from '@/services/money/entries';
import type { EntryDraftSource } from '@/services/money/entry-draft';

import { openBooking } from './bookings';
import { usePagedQuery, useServiceQuery } from './queries';
import { openFormWithinLimit } from './tier';

export function useEntries(filter: EntryFilter) {
  return usePagedQuery(['entries', filter], (context, page) => listEntries(context, filter, page));
}

export function useUpcomingCommission() {
  return useServiceQuery(['upcomingCommission'], getUpcomingCommission);
}

export function openEntryForm(id: string) {
  router.push({ pathname: '/money/entry-form', params: { id } });
}

/** An automatic entry is read-only, so it opens its gig. */
export function openEntry({
  id,
  isAutomatic,
  bookingId,
}: Pick<MoneyEntry, 'id' | 'isAutomatic' | 'bookingId'>) {
  if (isAutomatic && bookingId) openBooking(bookingId);
  else openEntryForm(id);
}

/** `start: 'scan'` opens the camera as soon as the form appears. */
export function openNewEntryForm(
  context: ServiceContext,
  params: EntryDraftSource & Pick<MoneyEntry, 'kind'> & { start?: 'scan' },
) {
  return openFormWithinLimit(context, getEntryFeature(params.kind), {
    pathname: '/money/entry-form',
    params,
  });
}
