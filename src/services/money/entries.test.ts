import { describe, expect, test } from 'vitest';

import { entryFormSchema } from '@/lib/entry-form';
import { getCountedCents, NO_ENTRY_FILTER } from '@/lib/money-entry';
import { FIRST_PAGE } from '@/lib/page';
import { TierError } from '@/lib/tiers';
import { addBand, addBooking, addEntry, buildEntryInput, reloadBooking } from '@test/factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { saveBand } from '../bands';
import { updateSettings } from '../settings';
import { deleteEntry, getUpcomingCommission, listEntries, saveEntry } from './entries';
import { getEntryDraft, getEntryFormValuesById } from './entry-draft';

function listAllEntries(context: TestContext) {
  return listEntries(context, NO_ENTRY_FILTER, FIRST_PAGE);
}

describe('the free tier', () => {
  test.each([
    ['tip', 5],
    ['mileage', 10],
  ] as const)('refuses a %s entry after %i', async (kind, limit) => {
    const context = await createTestContext({ tier: 'free' });
    for (let index = 0; index < limit; index++) await addEntry(context, { kind });

    await expect(addEntry(context, { kind })).rejects.toThrow(TierError);
  });

  test('does not count commission entries', async () => {
    const context = await createTestContext({
      tier: 'free',
      settings: { defaultCommissionBasisPoints: 1_000 },
    });
    for (let index = 0; index < 5; index++) await addBooking(context);

    await expect(addEntry(context)).resolves.toEqual(expect.any(String));
  });

  test('keeps entries over the limit editable', async () => {
    const context = await createTestContext();
    for (let index = 0; index < 5; index++) await addEntry(context);
    const id = await addEntry(context);
    context.tierStore.setState({ tier: 'free' });

    await expect(saveEntry(context, buildEntryInput({ vendor: 'Edited' }), id)).resolves.toBe(id);
  });
});

describe('band income', () => {
  test('counts the share from the time of entry, also after an edit', async () => {
    const context = await createTestContext();
    const band = await addBand(context, { shareBasisPoints: 2_500 });
    const input = buildEntryInput({ kind: 'income', amountCents: 100_000, bandId: band.id });
    const id = await saveEntry(context, input);
    await saveBand(context, { ...band, members: band.members.slice(1) });

    await saveEntry(context, { ...input, note: 'Edited' }, id);

    expect((await listAllEntries(context)).map(getCountedCents)).toEqual([50_000]);
  });

  test('counts exactly a third in an even trio', async () => {
    const context = await createTestContext();
    const band = await addBand(context, { isSplitEvenly: true });

    await addEntry(context, { kind: 'income', amountCents: 90_000, bandId: band.id });

    expect((await listAllEntries(context)).map(getCountedCents)).toEqual([30_000]);
  });
});

test('saves gig pay as a payment and not as income', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context);

  await addEntry(context, {
    kind: 'income',
    incomeType: 'gigPay',
    bookingId: booking.id,
    amountCents: 20_000,
  });

  expect((await reloadBooking(context, booking)).totals).toMatchObject({
    balanceCents: 30_000,
    otherIncomeCents: 0,
  });
});

test('subtracts linked expenses and miles from the gig’s profit', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { payCents: 50_000 });

  await addEntry(context, { bookingId: booking.id, amountCents: 2_500 });
  await addEntry(context, { bookingId: booking.id, kind: 'mileage', distance: 50, isRoundTrip: true });

  expect((await reloadBooking(context, booking)).totals.profitCents).toBe(50_000 - 2_500 - 7_600);
});

test('stores a refund as a negative expense', async () => {
  const context = await createTestContext();

  await addEntry(context, { amountCents: 2_500, isRefund: true });

  expect(await listAllEntries(context)).toMatchObject([{ amountCents: -2_500 }]);
});

test('refuses to delete a commission entry', async () => {
  const context = await createTestContext();
  const { entries } = await addBooking(context, { commissionOverrideBasisPoints: 1_000 });

  await expect(deleteEntry(context, entries[0]!.id)).rejects.toThrow('Commission follows its gig');
});

test('keeps a trip’s miles when it is saved again in kilometers', async () => {
  const context = await createTestContext();
  const id = await addEntry(context, { kind: 'mileage', distance: 10 });
  await updateSettings(context, { distanceUnit: 'kilometers' });

  await saveEntry(context, entryFormSchema.parse(await getEntryFormValuesById(context, id)), id);

  expect(await listAllEntries(context)).toMatchObject([{ distanceMiles: 10 }]);
});

test('links new tips to last night’s gig', async () => {
  const context = await createTestContext();
  const { id, date } = await addBooking(context, { date: '2027-06-10' });

  expect(await getEntryDraft(context, { kind: 'tip' })).toMatchObject({ bookingId: id, date });
});

describe('the commission of an upcoming gig', () => {
  async function createContextWithCommission() {
    const context = await createTestContext();
    await addBooking(context, { payCents: 40_000, commissionOverrideBasisPoints: 1_500 });
    return context;
  }

  test('counts as commission to come', async () => {
    const context = await createContextWithCommission();

    expect(await getUpcomingCommission(context)).toEqual({ entryCount: 1, amountCents: 6_000 });
  });

  test('is listed under its category', async () => {
    const context = await createContextWithCommission();

    const entries = await listEntries(context, { ...NO_ENTRY_FILTER, category: 'commission' }, FIRST_PAGE);

    expect(entries).toMatchObject([{ amountCents: 6_000 }]);
  });
});
