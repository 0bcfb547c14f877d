import { describe, expect, test } from 'vitest';

import { getBookingInput } from '@/lib/booking-input';
import { FIRST_PAGE } from '@/lib/page';
import {
  addBand,
  addBooking,
  addPerson,
  addVenue,
  buildBookingInput,
  changeBooking,
  getBandFields,
  reloadBooking,
} from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { createTestContext } from '@test/test-context';

import { listOverlappingBookings } from './booking-draft';
import { listMonthBookings, listUpcomingBookings } from './booking-lists';
import { setBookingStatus } from './booking-status';
import { deleteBooking } from './delete-booking';
import { createBooking, editBooking } from './save-booking';
import { markCutsPaid } from '../money/mark-paid';

describe('a series', () => {
  async function addWeeklySeries(date: string) {
    const context = await createTestContext();
    const input = buildBookingInput({
      ...getBandFields(await addBand(context)),
      venueId: (await addVenue(context)).id,
      date,
    });
    await createBooking(context, input, { frequency: 'weekly', count: 3 });
    return { context, bookings: await listUpcomingBookings(context, null, FIRST_PAGE) };
  }

  test('reports an overlap on one of its later dates', async () => {
    const context = await createTestContext();
    const { id, venueId } = await addBooking(context, { date: '2027-07-16' });
    const input = buildBookingInput({ venueId, date: '2027-07-02' });

    const overlaps = await listOverlappingBookings(context, {
      ...input,
      repeat: { frequency: 'weekly', count: 3 },
    });

    expect(overlaps).toMatchObject([{ id }]);
  });

  test('keeps its wall-clock time across daylight saving', async () => {
    const { bookings } = await addWeeklySeries('2027-10-29');

    expect(bookings[2]?.startsAtMs).toBe(Date.parse('2027-11-12T20:00-08:00'));
  });

  test.each([
    ['single', [50_000, 70_000, 50_000]],
    ['following', [50_000, 70_000, 70_000]],
  ] as const)('applies an edit of the second booking with scope %s', async (scope, expected) => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');
    const second = await reloadBooking(context, bookings[1]!);

    await editBooking(context, second.id, { ...getBookingInput(second), payCents: 70_000 }, scope);

    expect((await listMonthBookings(context, '2027-07')).map((booking) => booking.payCents)).toEqual(
      expected,
    );
  });

  test('deletes a booking together with the later ones', async () => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');

    await deleteBooking(context, bookings[1]!.id, 'following');

    expect(await listMonthBookings(context, '2027-07')).toEqual([bookings[0]]);
  });

  test('un-cancels a booking together with the later ones', async () => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');
    await setBookingStatus(context, bookings[0]!.id, 'cancelled', 'following');

    await setBookingStatus(context, bookings[0]!.id, 'booked', 'following');

    expect(await listMonthBookings(context, '2027-07')).toEqual(bookings);
  });

  test('keeps a later booking’s own notes when an edit changes only the pay', async () => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');
    const first = await reloadBooking(context, bookings[0]!);
    const last = await changeBooking(context, await reloadBooking(context, bookings[2]!), {
      notes: 'Birthday set',
    });

    await editBooking(context, first.id, { ...getBookingInput(first), payCents: 70_000 }, 'following');

    expect((await reloadBooking(context, last)).notes).toBe('Birthday set');
  });

  test('keeps a sub on one booking when another member’s percent changes for the later ones', async () => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');
    const first = await reloadBooking(context, bookings[0]!);
    const [dana, marcus] = getBookingInput(first).lineup;
    const sub = { ...marcus!, personId: (await addPerson(context, 'Priya Nair')).id };
    const input = getBookingInput(await changeBooking(context, first, { lineup: [dana!, sub] }));

    await editBooking(
      context,
      first.id,
      { ...input, lineup: [{ ...dana!, shareBasisPoints: 3_000 }, sub] },
      'following',
    );

    expect((await reloadBooking(context, bookings[1]!)).cuts).toMatchObject([
      { personName: 'Dana Reyes', amountCents: 15_000 },
      { personName: 'Marcus Oyelaran', amountCents: 10_000 },
    ]);
  });

  test('does not copy a paid cut to later bookings that become solo', async () => {
    const { context, bookings } = await addWeeklySeries('2027-07-02');
    const first = await reloadBooking(context, bookings[0]!);
    const paidCut = first.cuts[0]!;
    await markCutsPaid(context, [paidCut.id], { date: TODAY, method: 'cash' });
    const lineup = [{ ...paidCut, isManual: true }];

    await editBooking(context, first.id, { ...getBookingInput(first), type: 'solo', lineup }, 'following');

    expect((await reloadBooking(context, bookings[1]!)).cuts).toEqual([]);
  });
});
