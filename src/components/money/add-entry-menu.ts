import type { ServiceContext } from '@/services/context';
import { openBookingPicker } from '@/state/bookings';
import { openNewEntryForm } from '@/state/money-entries';

import { ENTRY_STYLES } from './entry-styles';
import { openPaymentForm } from '../bookings/sheet/booking-routes';
import { showMenu } from '../overlays/prompts';

/** Asks for the kind of entry, then opens its form, linked to `bookingId` when it is given. */
export async function showAddEntryMenu(context: ServiceContext, bookingId?: string) {
  const kind = await showMenu({
    title: 'What do you want to add?',
    options: [
      { value: 'tip', label: 'Tips', description: 'From the jar or the app', ...ENTRY_STYLES.tip },
      {
        value: 'expense',
        label: 'Expense',
        description: 'Type it, or scan the receipt',
        ...ENTRY_STYLES.expense,
      },
      { value: 'mileage', label: 'Miles', description: 'A drive for work', ...ENTRY_STYLES.mileage },
      {
        value: 'gigPay',
        label: 'Gig pay',
        description: 'A deposit or the balance',
        icon: 'calendar',
        color: 'booked',
      },
      { value: 'income', label: 'Income', description: 'Merch, lessons, royalties', ...ENTRY_STYLES.income },
    ],
  });
  if (kind === null) return;
  if (kind !== 'gigPay') await openNewEntryForm(context, { kind, bookingId });
  else if (bookingId) openPaymentForm(bookingId);
  else openBookingPicker((booking) => openPaymentForm(booking.id));
}
