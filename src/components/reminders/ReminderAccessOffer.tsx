import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isBookingUpcoming } from '@/services/bookings/venue-status';
import { wasAccessRequested } from '@/services/reminders/reminder-access';
import { useAction } from '@/state/actions';
import { useNowMs } from '@/state/clock';

import { useRequestReminderAccess } from './use-request-reminder-access';
import type { BookingProps } from '../bookings/sheet/booking-props';
import { useOpenSheetStore } from '../overlays/Sheet';

/** Lets the screen finish its transition, so that the user sees the gig before the question. */
const OFFER_DELAY_MS = 700;

/** Asks for notifications once per install, the first time that a gig with reminders is on screen. */
export function ReminderAccessOffer({ booking }: BookingProps) {
  const { access, requestAccess } = useRequestReminderAccess();
  const isFocused = useIsFocused();
  const isSheetOpen = useOpenSheetStore((state) => state.openSheetCount > 0);
  const hasReminders = isBookingUpcoming(booking, useNowMs()) && booking.reminderKinds.length > 0;
  const isOfferDue =
    isFocused && !isSheetOpen && hasReminders && access !== undefined && access !== 'granted';

  const [offerAccess] = useAction(async (context) => {
    if (!(await wasAccessRequested(context))) await requestAccess();
  });
  const handleOfferDue = useEffectEvent(() => offerAccess());
  useEffect(() => {
    if (!isOfferDue) return;
    const timer = setTimeout(() => handleOfferDue(), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOfferDue]);
  return null;
}
