import { useEffect } from 'react';

import type { Reminder } from '@/lib/reminders/reminder';
import { openBooking } from '@/state/bookings';
import { openInvoice } from '@/state/invoices';
import { useServiceContext } from '@/state/service-context';
import { openVenue } from '@/state/venues';

import { openWrapUp } from '../bookings/sheet/booking-routes';
import { usePromptStore } from '../overlays/prompts';

const RECORD_OPENERS: Record<Reminder['kind'], (recordId: string) => void> = {
  dayOf: openBooking,
  arrival: openBooking,
  leaveNow: openBooking,
  wrapUp: openWrapUp,
  outreach: openVenue,
  invoice: openInvoice,
};

function openReminder({ kind, recordId }: Reminder) {
  // A menu or question that was left open would cover the record.
  usePromptStore.getState().prompt?.dismissPrompt();
  RECORD_OPENERS[kind](recordId);
}

/** Opens the record of a tapped reminder, including the one that launched the app. */
export function NotificationRouter() {
  const { notifier } = useServiceContext().ports;
  useEffect(() => notifier.addTapListener(openReminder), [notifier]);
  return null;
}
