import type { SeriesScope } from '@/lib/booking';
import type { BookingView } from '@/services/bookings/booking-view';

import { showMenu } from '../overlays/prompts';

/** Asks only when later bookings of the series exist. Resolves with null when the user dismisses it. */
export async function askSeriesScope(booking: BookingView, title: string): Promise<SeriesScope | null> {
  if (!booking.hasLaterInSeries) return 'single';
  return showMenu({
    title,
    options: [
      { value: 'single', label: 'This gig', icon: 'calendar', color: 'date' },
      { value: 'following', label: 'This and later gigs', icon: 'repeat', color: 'date' },
    ],
  });
}
