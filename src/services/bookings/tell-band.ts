import { buildBandMessage } from '@/lib/band-message';
import { getEntries } from '@/lib/setlists/setlist';
import { buildSetlistText } from '@/lib/setlists/setlist-documents';

import type { ServiceContext } from '../context';
import { getBookingSetlist } from '../setlists/booking-setlists';
import { getDocumentFormatter } from '../settings';
import type { BookingView } from './booking-view';

export async function shareBookingWithBand(context: ServiceContext, booking: BookingView) {
  const setlist = await getBookingSetlist(context, booking.id);
  const setlistText = setlist && getEntries(setlist.sections).length > 0 ? buildSetlistText(setlist) : null;
  const content = { booking, address: booking.venue.address, setlistText };
  await context.ports.externalApps.shareText(buildBandMessage(content, getDocumentFormatter(context)));
}
