import { describe, expect, test } from 'vitest';

import { calculateCutBalanceCents } from '@/lib/booking-totals';
import { TierError } from '@/lib/tiers';
import { addBandBooking, addBooking, addBookingPayment, changeBooking, reloadBooking } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { addSentInvoice } from '@test/invoice-factories';
import { createTestContext } from '@test/test-context';

import { getCutPaymentDraft } from './payment-draft';
import { listAttentionItems } from '../attention';
import { getPersonBalance, listOwedPeople, listReceivables } from './balances';
import { writeOffBalance } from './booking-payments';
import { saveCutPayment } from './cut-payments';
import { markCutsPaid } from './mark-paid';
import { setBookingStatus } from '../bookings/booking-status';

const PAST_DATE = '2027-06-04';
const EXTRA_HOUR = { extraLines: [{ description: 'Extra hour', amountCents: 15_000 }] };
const CASH_TODAY = { date: TODAY, method: 'cash' } as const;

describe('owed to the user', () => {
  test('is the pay minus payments and refunds of a played gig', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: PAST_DATE, payCents: 50_000 });

    await addBookingPayment(context, booking, { amountCents: 20_000 });
    await addBookingPayment(context, booking, { amountCents: -5_000 });

    expect(await listReceivables(context)).toMatchObject([{ owedCents: 35_000, isOverdue: true }]);
  });

  test('includes the extra lines of a sent invoice, after the pay has arrived', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: PAST_DATE });
    await addSentInvoice(context, booking, EXTRA_HOUR);
    await addBookingPayment(context, booking);

    expect(await listReceivables(context)).toMatchObject([{ owedCents: 15_000 }]);
  });

  test('is not overpaid when a payment covers the pay and the extra lines', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { payCents: 50_000 });
    await addSentInvoice(context, booking, EXTRA_HOUR);
    await addBookingPayment(context, booking, { amountCents: 65_000 });

    expect((await reloadBooking(context, booking)).owedCents).toBe(0);
  });

  test('excludes a gig that has not started', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: TODAY });

    expect(await listReceivables(context)).toEqual([]);
  });

  test('needs attention once the gig is completed', async () => {
    const context = await createTestContext();
    const { id } = await addBooking(context, { date: PAST_DATE });

    await setBookingStatus(context, id, 'completed');

    expect(await listAttentionItems(context)).toContainEqual(
      expect.objectContaining({ kind: 'overdueBalance', amountCents: 50_000 }),
    );
  });

  test('refuses a refund of more than was received', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);

    await expect(addBookingPayment(context, booking, { amountCents: -100 })).rejects.toThrow('refund more');
  });

  test('a write-off lowers the pay and keeps the cuts as manual', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { date: PAST_DATE, payCents: 50_000 });
    await addBookingPayment(context, booking, { amountCents: 30_000 });

    await writeOffBalance(context, booking.id);

    const expectedCut = { amountCents: 10_000, isManual: true };
    expect(await reloadBooking(context, booking)).toMatchObject({
      payCents: 30_000,
      cuts: [expectedCut, expectedCut],
    });
  });
});

describe('owed to bandmates', () => {
  test('falls by a partial payment', async () => {
    const context = await createTestContext();
    const { cuts } = await addBandBooking(context, { date: PAST_DATE });

    await saveCutPayment(context, { ...CASH_TODAY, id: 'payment', cutId: cuts[0]!.id, amountCents: 4_000 });

    expect(await listOwedPeople(context)).toMatchObject([
      { name: 'Marcus Oyelaran', owedCents: 10_000 },
      { name: 'Dana Reyes', owedCents: 6_000 },
    ]);
  });

  test('becomes an overpayment when the pay drops after a payment', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    await markCutsPaid(context, [booking.cuts[0]!.id], CASH_TODAY);

    const { cuts, status } = await changeBooking(context, booking, { payCents: 40_000 });

    expect(calculateCutBalanceCents(cuts[0]!, status)).toBe(-2_000);
  });

  test('offers an overpayment as a refund', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    const cutId = booking.cuts[0]!.id;
    await markCutsPaid(context, [cutId], CASH_TODAY);
    await changeBooking(context, booking, { payCents: 40_000 });

    expect((await getCutPaymentDraft(context, cutId))?.payment.amountCents).toBe(-2_000);
  });

  test('counts in the gig’s year, and a payment in its own', async () => {
    const context = await createTestContext();
    const [cut] = (await addBandBooking(context, { date: '2026-12-31' })).cuts;

    await saveCutPayment(context, {
      id: 'payment',
      cutId: cut!.id,
      date: '2027-01-02',
      method: 'cash',
      amountCents: 4_000,
    });

    expect((await getPersonBalance(context, cut!.personId)).years).toMatchObject([
      { year: 2027, paidCents: 4_000, owedCents: 0 },
      { year: 2026, paidCents: 0, owedCents: 6_000 },
    ]);
  });

  test('cannot be paid on the free tier', async () => {
    const context = await createTestContext({ tier: 'free' });
    const { cuts } = await addBandBooking(context);

    await expect(markCutsPaid(context, [cuts[0]!.id], CASH_TODAY)).rejects.toThrow(TierError);
  });
});
