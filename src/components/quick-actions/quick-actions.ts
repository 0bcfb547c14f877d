import { router } from 'expo-router';

import type { CalendarDate } from '@/lib/calendar-date';
import type { MoneyEntryKind } from '@/lib/money-entry';
import type { QuickActionId } from '@/lib/quick-actions';
import { assertFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { updateSettings } from '@/services/settings';
import { openBookingPicker } from '@/state/bookings';
import { openInvoiceForm } from '@/state/invoices';
import { openNewEntryForm } from '@/state/money-entries';
import { openFormWithinLimit } from '@/state/tier';
import { openVenuePicker } from '@/state/venues';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';
import { ENTRY_STYLES } from '../money/entry-styles';

/** What the screen that runs a quick action is about. */
export interface QuickActionTarget {
  bookingId?: string;
  venueId?: string;
  date?: CalendarDate;
}

interface QuickAction {
  label: string;
  icon: IconName;
  color: ColorName;
  runAction: (context: ServiceContext, target: QuickActionTarget) => unknown;
}

function defineEntryAction(label: string, kind: MoneyEntryKind): QuickAction {
  return {
    label,
    ...ENTRY_STYLES[kind],
    runAction: (context, { bookingId }) => openNewEntryForm(context, { kind, bookingId }),
  };
}

function openOutreachForm({ id }: { id: string }) {
  router.push({ pathname: '/venues/outreach-form', params: { venueId: id } });
}

export const QUICK_ACTIONS: Record<QuickActionId, QuickAction> = {
  bookGig: {
    label: 'Book gig',
    icon: 'plus',
    color: 'accent',
    runAction: (_, { venueId, date }) =>
      router.push({ pathname: '/bookings/new', params: { venueId, date } }),
  },
  scanReceipt: {
    label: 'Scan receipt',
    icon: 'camera',
    color: 'expense',
    runAction: (context, { bookingId }) =>
      openNewEntryForm(context, { kind: 'expense', bookingId, start: 'scan' }),
  },
  addTips: defineEntryAction('Add tips', 'tip'),
  logMiles: defineEntryAction('Log miles', 'mileage'),
  addExpense: defineEntryAction('Add expense', 'expense'),
  addIncome: defineEntryAction('Add income', 'income'),
  addVenue: {
    label: 'Add venue',
    icon: 'map-pin',
    color: 'booked',
    runAction: (context) => openFormWithinLimit(context, 'venues', '/venues/form'),
  },
  logOutreach: {
    label: 'Log outreach',
    icon: 'send',
    color: 'date',
    runAction: (_, { venueId }) =>
      venueId ? openOutreachForm({ id: venueId }) : openVenuePicker(openOutreachForm),
  },
  newSetlist: {
    label: 'New setlist',
    icon: 'list',
    color: 'song',
    runAction(context, { bookingId }) {
      assertFeature(context, 'setlists');
      router.push({ pathname: '/setlists/form', params: { bookingId } });
    },
  },
  addSong: { label: 'Add song', icon: 'music', color: 'song', runAction: () => router.push('/songs/form') },
  newInvoice: {
    label: 'New invoice',
    icon: 'file-text',
    color: 'income',
    runAction(context, { bookingId }) {
      assertFeature(context, 'invoices');
      if (bookingId) openInvoiceForm(bookingId);
      else openBookingPicker((booking) => openInvoiceForm(booking.id));
    },
  },
  search: { label: 'Search', icon: 'search', color: 'person', runAction: () => router.push('/search') },
  togglePrivacy: {
    label: 'Privacy mode',
    icon: 'eye-off',
    color: 'person',
    runAction: (context) =>
      updateSettings(context, { isPrivacyModeOn: !context.settingsStore.getState().isPrivacyModeOn }),
  },
};
