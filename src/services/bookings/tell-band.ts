import { buildBandMessage } from '@/lib/band-message';

import type { ServiceContext } from '../context';
import { getDocumentFormatter } from '../settings';
import type { BookingView } from './booking-view';

export async function shareBookingWithBand(context: ServiceContext, booking: BookingView) {
  const content = { booking, address: booking.venue.address, setlistText: null };
  await context.ports.externalApps.shareText(buildBandMessage(content, getDocumentFormatter(context)));
}
