import { updateVenue } from '@/db/venues';
import type { CalendarField } from '@/lib/booking';
import { type BookingInput, DEFAULT_BOOKING_INPUT } from '@/lib/booking-input';
import type { Venue } from '@/lib/venue';
import { saveCalendarSelection } from '@/services/calendar-export/chosen-calendars';
import type { ServiceContext } from '@/services/context';
import { PERSONAL_CALENDAR } from '@dev/stand-ins/simulated-calendar';

import { addBooking, addVenue } from './factories';
import { TIME_ZONE, TODAY } from './fakes/device';
import type { FakeServer } from './fakes/server';

export function changeVenue(context: ServiceContext, id: string, changes: Parameters<typeof updateVenue>[2]) {
  return context.database.runTransaction((db) => updateVenue(db, id, changes));
}

/** Tonight at a pinned venue in Portland: arrive 6:30 PM, play 8:00–11:00 PM. */
export async function addPinnedBooking(
  context: ServiceContext,
  overrides: Partial<BookingInput> = {},
  location: Partial<Pick<Venue, 'latitude' | 'longitude' | 'timeZone'>> = {},
) {
  const { id: venueId } = await addVenue(context, { address: '418 Mill Street, Portland, OR' });
  await changeVenue(context, venueId, {
    latitude: 45.523,
    longitude: -122.676,
    timeZone: TIME_ZONE,
    pinPrecision: 'address',
    locatedAtMs: 0,
    ...location,
  });
  return addBooking(context, { venueId, date: TODAY, arrivalTime: '18:30', ...overrides });
}

/** The default is a drive of 21 minutes and 12 miles. */
export function setDriveReply(server: FakeServer, seconds = 1_260, distanceMeters = 19_312) {
  server.setReply('GET /drive-time', { json: { seconds, distanceMeters } });
}

export function setWeatherReply(server: FakeServer) {
  server.setReply('GET /weather', { json: { tempF: 71, rainChance: 20 } });
}

/** Resolves with the booking fields that export to `calendar`. */
export function chooseCalendar(
  context: ServiceContext,
  fields: CalendarField[] = DEFAULT_BOOKING_INPUT.calendarFields,
  calendar = PERSONAL_CALENDAR,
) {
  return saveCalendarSelection(context, { calendar, fields });
}
