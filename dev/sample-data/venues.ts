import { upsertContacts } from '@/db/contacts';
import { upsertOutreachLogs } from '@/db/outreach-logs';
import { upsertVenues } from '@/db/venues';
import { shiftDate } from '@/lib/calendar-date';
import { OUTREACH_METHODS } from '@/lib/outreach';
import { buildVenue, UNKNOWN_LOCATION, type Venue, type VenueStatus } from '@/lib/venue';

import type { Generation } from './generation';
import { getPersonDetails, getVenueName, TOWNS } from './names';
import { getCyclicItem } from './random';

const STREETS = ['Mill Street', 'Main Street', 'Oak Avenue', 'Front Street', 'Ferry Road', 'Third Avenue'];
const NOTES = [
  'Load in through the alley. House PA, bring your own mics.',
  '',
  'Pays by check at the end of the night.',
  '',
  '',
];
const OUTREACH_NOTES = [
  'Sent our open dates',
  'Wants a duo for the patio',
  'Left a voicemail',
  'Sent the live video',
  'Books three months out',
];

/** The bookings step plays the completed ones, and marks those with an upcoming gig as booked. */
const STATUS_CYCLE: VenueStatus[] = [
  ...Array<VenueStatus>(7).fill('completed'),
  'potential',
  'contacted',
  'potential',
  'contacted',
  'potential',
];

/** Its follow-up is due today. */
export const FOLLOW_UP_VENUE_ID = 'venue-1';
const UNPINNED_VENUE_ID = 'venue-19';

function buildSampleVenue(
  { random, today, adjustName, adjustAmountCents }: Generation,
  index: number,
): Venue {
  const id = `venue-${index}`;
  // Every second round of venues is spread across the first town, where the performer lives.
  const isNearHome = Math.floor(index / TOWNS.length) % 2 === 1;
  const town = getCyclicItem(TOWNS, isNearHome ? 0 : index);
  const spreadDegrees = isNearHome ? 0.2 : 1 / 60;
  const status = id === FOLLOW_UP_VENUE_ID ? 'contacted' : getCyclicItem(STATUS_CYCLE, index);
  const input = {
    name: adjustName(getVenueName(index)),
    address: `${random.getInteger(100, 980)} ${random.pickItem(STREETS)}, ${town.name}`,
    isOutdoor: index % 5 === 0 || index === 2,
    status,
    typicalPayCents: status === 'potential' ? null : adjustAmountCents(random.getInteger(5, 14) * 5_000),
    notes: getCyclicItem(NOTES, index),
  };
  return {
    ...buildVenue(id, input, 0),
    latitude: town.latitude + (random.getFraction() - 0.5) * spreadDegrees,
    longitude: town.longitude + (random.getFraction() - 0.5) * spreadDegrees,
    timeZone: 'America/Los_Angeles',
    pinPrecision: index % 15 === 7 ? 'town' : 'address',
    locatedAtMs: 0,
    ...(id === UNPINNED_VENUE_ID && { address: '', ...UNKNOWN_LOCATION }),
    lastOutreachDate:
      status === 'potential'
        ? null
        : shiftDate(today, -random.getInteger(7, status === 'contacted' ? 21 : 200)),
    outreachReminderDate:
      status === 'contacted'
        ? shiftDate(today, id === FOLLOW_UP_VENUE_ID ? 0 : random.getInteger(2, 20))
        : null,
  };
}

export async function generateVenues(generation: Generation): Promise<Venue[]> {
  const { db, random, size, adjustName } = generation;
  const venues = Array.from({ length: size.venueCount }, (_, index) => buildSampleVenue(generation, index));
  const contacts = venues
    .filter((venue) => venue.status !== 'potential')
    .map((venue, index) => {
      const details = getPersonDetails(size.personCount + index);
      return {
        ...details,
        name: adjustName(details.name),
        id: `contact-${index}`,
        venueId: venue.id,
        role: random.pickItem(['Booker', 'Owner', 'Events manager']),
      };
    });
  const outreachLogs = venues.flatMap(({ id, lastOutreachDate }) =>
    (lastOutreachDate ? [lastOutreachDate, shiftDate(lastOutreachDate, -16)] : []).map((date, index) => ({
      id: `outreach-${id}-${index}`,
      venueId: id,
      date,
      method: random.pickItem(OUTREACH_METHODS),
      note: random.pickItem(OUTREACH_NOTES),
      createdAtMs: 0,
    })),
  );

  await upsertVenues(db, venues);
  await upsertContacts(db, contacts);
  await upsertOutreachLogs(db, outreachLogs);
  return venues;
}
