import { expect, test } from 'vitest';

import { wrapUpFormSchema, type WrapUpFormValues } from '@/lib/books/wrap-up';
import { addBandBooking, addBooking, addBookingPayment, addEntry, reloadBooking } from '@test/factories';
import { addInvoice, addSentInvoice } from '@test/invoice-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { getWrapUpDraft, wrapUpBooking } from './wrap-up';

const LAST_NIGHT = { date: '2027-06-10' };

/** Opens the form, applies `changes` and taps Done. Returns the booking afterwards. */
async function submitWrapUp(
  context: TestContext,
  { id }: { id: string },
  changes: Partial<WrapUpFormValues> = {},
) {
  await wrapUpBooking(
    context,
    id,
    wrapUpFormSchema.parse({ ...(await getWrapUpDraft(context, id)), ...changes }),
  );
  return reloadBooking(context, { id });
}

test('records the open balance on the gig’s date, and completes the gig', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { ...LAST_NIGHT, payCents: 60_000 });
  await addBookingPayment(context, booking, { date: '2027-05-01', amountCents: 15_000 });

  expect(await submitWrapUp(context, booking)).toMatchObject({
    status: 'completed',
    payments: [{ amountCents: 15_000 }, { ...LAST_NIGHT, amountCents: 45_000 }],
  });
});

test('takes the miles of the last trip to the venue', async () => {
  const context = await createTestContext();
  const { id, venueId } = await addBooking(context, { date: '2027-05-01' });
  await addEntry(context, { kind: 'mileage', bookingId: id, distance: 12, isRoundTrip: true });

  const { totals } = await submitWrapUp(context, await addBooking(context, { ...LAST_NIGHT, venueId }));

  expect(totals.distanceMiles).toBe(24);
});

test('suggests no second trip for the second show of a night', async () => {
  const context = await createTestContext();
  const earlyShow = await addBooking(context, LAST_NIGHT);
  const lateShow = await addBooking(context, { ...LAST_NIGHT, venueId: earlyShow.venueId });
  await submitWrapUp(context, earlyShow, { distance: '24' });

  expect((await submitWrapUp(context, lateShow)).totals.distanceMiles).toBe(0);
});

test('"In full" also pays the extra lines of a sent invoice', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { ...LAST_NIGHT, payCents: 50_000 });
  await addSentInvoice(context, booking, {
    extraLines: [{ description: 'Extra hour', amountCents: 15_000 }],
  });

  expect(await submitWrapUp(context, booking, { receivedPart: 'full' })).toMatchObject({
    openInvoice: undefined,
    totals: { receivedCents: 50_000, otherIncomeCents: 15_000 },
  });
});

test('records no payment by default while an invoice waits to be sent', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, LAST_NIGHT);
  await addInvoice(context, booking);

  expect((await submitWrapUp(context, booking)).payments).toEqual([]);
});

test('pays only the bandmates that were ticked', async () => {
  const context = await createTestContext();
  const booking = await addBandBooking(context, LAST_NIGHT);

  const { cuts } = await submitWrapUp(context, booking, { paidCutIds: [booking.cuts[0]!.id] });

  expect(cuts).toMatchObject([{ payments: [{ amountCents: 10_000 }] }, { payments: [] }]);
});

test('sets a follow-up a week ahead', async () => {
  const context = await createTestContext();

  const { venue } = await submitWrapUp(context, await addBooking(context, LAST_NIGHT));

  expect(venue.outreachReminderDate).toBe('2027-06-18');
});

test('duplicates nothing when it is submitted again', async () => {
  const context = await createTestContext();
  const booking = await addBandBooking(context, LAST_NIGHT);
  const changes = { tipsCents: '50', distance: '24', paidCutIds: [booking.cuts[0]!.id] };
  const expected = await submitWrapUp(context, booking, {
    ...changes,
    receivedPart: 'part',
    partCents: '200',
  });

  expect(await submitWrapUp(context, booking, changes)).toEqual(expected);
});

test('saves the rest on the free tier when the entry limit is reached', async () => {
  const context = await createTestContext({ tier: 'free' });
  for (let index = 0; index < 5; index++) await addEntry(context);

  const { totals } = await submitWrapUp(context, await addBooking(context, LAST_NIGHT), {
    tipsCents: '50',
    distance: '24',
  });

  expect(totals).toMatchObject({ balanceCents: 0, tipsCents: 0, distanceMiles: 24 });
});

test('records nothing when a late step fails', async () => {
  const context = await createTestContext();
  const booking = await addBandBooking(context, LAST_NIGHT);
  context.ports.sqlite.failingPattern = /^insert into "cut_payments"/;

  await expect(submitWrapUp(context, booking, { paidCutIds: [booking.cuts[0]!.id] })).rejects.toThrow();

  expect(await reloadBooking(context, booking)).toEqual(booking);
});
