import { describe, expect, test } from 'vitest';

import { describeDeletionImpact } from '@/lib/deletion-impact';
import { NO_ENTRY_FILTER } from '@/lib/money-entry';
import { FIRST_PAGE } from '@/lib/page';
import { TierError } from '@/lib/tiers';
import { DEFAULT_VENUE_FILTER } from '@/lib/venue';
import { addBandBooking, addBooking, addBookingPayment, addEntry, addVenue } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { createTestContext } from '@test/test-context';

import { setBookingStatus } from './bookings/booking-status';
import { listEntries } from './money/entries';
import { logOutreach } from './outreach';
import { removePerson } from './people';
import { deleteVenue, getVenue, getVenueDeletionImpact, listVenues, setVenueArchived } from './venues';

const OUTREACH = { date: TODAY, method: 'call', note: '', reminderDays: null } as const;

describe('status', () => {
  test('outreach moves potential to contacted', async () => {
    const context = await createTestContext();
    const { id } = await addVenue(context);

    await logOutreach(context, id, OUTREACH);

    expect(await getVenue(context, id)).toMatchObject({ status: 'contacted', lastOutreachDate: TODAY });
  });

  test('an upcoming booking sets booked', async () => {
    expect((await addBooking(await createTestContext())).venue.status).toBe('booked');
  });

  test('completing the last open booking sets completed', async () => {
    const context = await createTestContext();
    const { id, venueId } = await addBooking(context);

    await setBookingStatus(context, id, 'completed');

    expect(await getVenue(context, venueId)).toMatchObject({ status: 'completed' });
  });

  test('completing one of two open bookings keeps booked', async () => {
    const context = await createTestContext();
    const { id, venueId } = await addBooking(context);
    await addBooking(context, { venueId });

    await setBookingStatus(context, id, 'completed');

    expect(await getVenue(context, venueId)).toMatchObject({ status: 'booked' });
  });
});

test.each([
  ['before', 7, null],
  ['after', 30, '2027-07-11'],
])('a new booking leaves a follow-up %s its date, in %i days, as %s', async (_, reminderDays, expected) => {
  const context = await createTestContext();
  const { id: venueId } = await addVenue(context);
  await logOutreach(context, venueId, { ...OUTREACH, reminderDays });

  const { venue } = await addBooking(context, { venueId, date: '2027-06-19' });

  expect(venue.outreachReminderDate).toBe(expected);
});

describe('the free tier', () => {
  test('counts archived venues toward its limit', async () => {
    const context = await createTestContext({ tier: 'free' });
    for (let index = 0; index < 5; index++)
      await setVenueArchived(context, (await addVenue(context)).id, true);

    await expect(addVenue(context)).rejects.toThrow(TierError);
  });

  test('refuses a follow-up reminder', async () => {
    const context = await createTestContext({ tier: 'free' });
    const { id } = await addVenue(context);

    await expect(logOutreach(context, id, { ...OUTREACH, reminderDays: 7 })).rejects.toThrow(TierError);
  });
});

describe('deleting', () => {
  test('states the gigs, payments and tax years that go with a venue', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addBookingPayment(context, booking, { date: '2026-11-02', amountCents: 10_000 });

    const impact = await getVenueDeletionImpact(context, booking.venueId);

    expect(describeDeletionImpact(impact)).toBe(
      'This removes 1 gig and 1 payment for good. Your tax totals for 2026 will change.',
    );
  });

  test('keeps typed entries as standalone, and removes the commission entry', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: TODAY, commissionOverrideBasisPoints: 1_000 });
    await addEntry(context, { kind: 'tip', bookingId: booking.id });

    await deleteVenue(context, booking.venueId);

    expect(await listEntries(context, NO_ENTRY_FILTER, FIRST_PAGE)).toMatchObject([
      { kind: 'tip', bookingId: null },
    ]);
  });

  test('archives a person who has cuts', async () => {
    const context = await createTestContext();
    const { cuts } = await addBandBooking(context);

    expect(await removePerson(context, cuts[0]!.personId)).toBe('archived');
  });
});

describe('the list', () => {
  test.each([
    ['cafe oreilly', 'Café O’Reilly'],
    ['%', '100% Jazz'],
  ])('finds "%s" in "%s" alone', async (searchText, name) => {
    const context = await createTestContext();
    await addVenue(context, { name: 'Café O’Reilly' });
    await addVenue(context, { name: '100% Jazz' });

    expect(await listVenues(context, { ...DEFAULT_VENUE_FILTER, searchText }, FIRST_PAGE)).toMatchObject([
      { name },
    ]);
  });

  test('sorts by last outreach', async () => {
    const context = await createTestContext();
    await logOutreach(context, (await addVenue(context, { name: 'Alder' })).id, {
      ...OUTREACH,
      date: '2027-05-01',
    });
    await logOutreach(context, (await addVenue(context, { name: 'Birch' })).id, OUTREACH);

    const venues = await listVenues(context, { ...DEFAULT_VENUE_FILTER, sort: 'newestOutreach' }, FIRST_PAGE);

    expect(venues).toMatchObject([{ name: 'Birch' }, { name: 'Alder' }]);
  });
});
