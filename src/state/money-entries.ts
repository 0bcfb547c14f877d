import { router } from 'expo-router';

import { getEntryFeature, type MoneyEntry } from '@/lib/money-entry';
import type { ServiceContext } from '@/services/context';
import type { EntryDraftSource } from '@/services/money/entry-draft';

import { openBooking } from './bookings';
import { openFormWithinLimit } from './tier';

/** An automatic entry is read-only, so it opens its gig. */
export function openEntry({
  id,
  isAutomatic,
  bookingId,
}: Pick<MoneyEntry, 'id' | 'isAutomatic' | 'bookingId'>) {
  if (isAutomatic && bookingId) openBooking(bookingId);
  else router.push({ pathname: '/money/entry-form', params: { id } });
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
