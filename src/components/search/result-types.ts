import type { SearchResultType } from '@/lib/search/results';
import { openBooking } from '@/state/bookings';
import { openInvoice } from '@/state/invoices';
import { openEntryForm } from '@/state/money-entries';
import { openBandForm, openPerson } from '@/state/people';
import { openSetlist } from '@/state/setlists';
import { openSong } from '@/state/songs';
import { openVenue } from '@/state/venues';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';
import { ENTRY_STYLES } from '../money/entry-styles';

interface ResultType {
  icon: IconName;
  color: ColorName;
  openRecord: (id: string) => void;
}

export const RESULT_TYPES: Record<SearchResultType, ResultType> = {
  venue: { icon: 'map-pin', color: 'booked', openRecord: openVenue },
  contact: { icon: 'user', color: 'person', openRecord: openVenue },
  person: { icon: 'user', color: 'person', openRecord: openPerson },
  band: { icon: 'users', color: 'person', openRecord: openBandForm },
  booking: { icon: 'calendar', color: 'date', openRecord: openBooking },
  song: { icon: 'music', color: 'song', openRecord: openSong },
  setlist: { icon: 'list', color: 'song', openRecord: openSetlist },
  invoice: { icon: 'file-text', color: 'date', openRecord: openInvoice },
  commission: { ...ENTRY_STYLES.expense, openRecord: openBooking },
  income: { ...ENTRY_STYLES.income, openRecord: openEntryForm },
  expense: { ...ENTRY_STYLES.expense, openRecord: openEntryForm },
  tip: { ...ENTRY_STYLES.tip, openRecord: openEntryForm },
  mileage: { ...ENTRY_STYLES.mileage, openRecord: openEntryForm },
};
