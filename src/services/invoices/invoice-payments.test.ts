import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { UserError } from '@/lib/errors';
import type { InvoiceInput } from '@/lib/invoices/invoice-form';
import { isAwaitingPayment, isMarkedPaid } from '@/lib/invoices/invoice-state';
import { addBooking, addBookingPayment, addEntry, changeBooking, reloadBooking } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { addInvoice, addSentInvoice, reloadInvoice } from '@test/invoice-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { loadInvoiceReminders } from './invoice-reminders';
import { markInvoicePaid, markInvoiceSent, markInvoiceUnpaid, voidInvoice } from './invoice-status';
import { deleteInvoice } from './save-invoice';
import { setBookingStatus } from '../bookings/booking-status';
import { deleteBookingPayment, writeOffBalance } from '../money/booking-payments';
import { getTaxYear } from '../taxes/tax-year';

const BY_CHECK = { date: TODAY, method: 'check' } as const;
const WITH_TRAVEL = { extraLines: [{ description: 'Travel', amountCents: 5_000 }] };

/** A $500 gig with a $150 deposit, and its sent invoice. */
async function createInvoicedGig(overrides: Partial<InvoiceInput> = {}) {
  const context = await createTestContext();
  const booking = await addBooking(context);
  await addBookingPayment(context, booking, { date: '2027-05-01', amountCents: 15_000 });
  return { context, booking, invoice: await addSentInvoice(context, booking, overrides) };
}

/** The amounts that the user would be reminded of. */
async function listRemindedCents(context: TestContext) {
  const reminders = await context.database.runQuery((db) => loadInvoiceReminders(context, db));
  return reminders.map((reminder) => reminder.invoice.openCents);
}

async function getRecordedCents(context: TestContext, booking: { id: string }) {
  const { totals } = await reloadBooking(context, booking);
  return { gigPay: totals.receivedCents, otherIncome: totals.otherIncomeCents };
}

describe('marking paid', () => {
  test('records the open balance as gig pay and the extra lines as other income', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await addBookingPayment(context, booking, { amountCents: 10_000 });

    await markInvoicePaid(context, invoice.id, BY_CHECK);

    expect(await getRecordedCents(context, booking)).toEqual({ gigPay: 50_000, otherIncome: 5_000 });
  });

  test('a second time is refused', async () => {
    const { context, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await markInvoicePaid(context, invoice.id, BY_CHECK);

    await expect(markInvoicePaid(context, invoice.id, BY_CHECK)).rejects.toThrow(UserError);
  });

  test('extra lines that the user already entered are not recorded again', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await addEntry(context, { kind: 'income', bookingId: booking.id, amountCents: 5_000 });

    await markInvoicePaid(context, invoice.id, { ...BY_CHECK, areExtrasRecorded: true });

    expect(await getRecordedCents(context, booking)).toEqual({ gigPay: 50_000, otherIncome: 5_000 });
    expect(await listRemindedCents(context)).toEqual([]);
  });

  test('undoing it removes what it recorded and keeps the deposit', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await markInvoicePaid(context, invoice.id, BY_CHECK);

    await markInvoiceUnpaid(context, invoice.id);

    expect(await getRecordedCents(context, booking)).toEqual({ gigPay: 15_000, otherIncome: 0 });
    expect(await listRemindedCents(context)).toEqual([40_000]);
  });

  test('deleting its payment on the gig sheet reopens the fee, and not the extra lines', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await markInvoicePaid(context, invoice.id, BY_CHECK);

    await deleteBookingPayment(context, (await reloadBooking(context, booking)).payments.at(-1)!);

    expect(await listRemindedCents(context)).toEqual([35_000]);
  });

  test('a later refund leaves the invoice paid', async () => {
    const { context, booking, invoice } = await createInvoicedGig();
    await markInvoicePaid(context, invoice.id, BY_CHECK);

    await addBookingPayment(context, booking, { amountCents: -10_000 });

    expect((await reloadInvoice(context, invoice)).state).toBe('paid');
  });

  test('deleting the paid invoice keeps its money in the books', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await markInvoicePaid(context, invoice.id, BY_CHECK);

    await deleteInvoice(context, invoice.id);

    expect(await getRecordedCents(context, booking)).toEqual({ gigPay: 50_000, otherIncome: 5_000 });
  });
});

describe('payments recorded on the gig', () => {
  test.each([
    [10_000, [30_000]],
    [35_000, [5_000]],
    [37_000, [3_000]],
    [40_000, []],
  ])('after %i cents of the 40,000 due, the reminders are for %j', async (amountCents, expectedCents) => {
    const { context, booking } = await createInvoicedGig(WITH_TRAVEL);

    await addBookingPayment(context, booking, { amountCents });

    expect(await listRemindedCents(context)).toEqual(expectedCents);
  });

  test('the whole balance makes the invoice paid', async () => {
    const { context, booking, invoice } = await createInvoicedGig();

    await addBookingPayment(context, booking, { amountCents: 35_000 });

    expect((await reloadInvoice(context, invoice)).state).toBe('paid');
  });

  test('the tax year lists a past gig whose extra lines are still open', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: '2027-06-04' });
    await addSentInvoice(context, booking, WITH_TRAVEL);

    await addBookingPayment(context, booking);

    expect((await getTaxYear(context, 2027)).unsettledBookings).toMatchObject([{ owedCents: 5_000 }]);
  });

  test('a draft for a gig that was paid needs no sending', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addInvoice(context, booking);

    await addBookingPayment(context, booking);

    expect(await listRemindedCents(context)).toEqual([]);
  });

  test('in any order of payments, marking paid and undoing, recorded plus open is the total', async () => {
    const stepArbitrary = fc.oneof(
      fc.constantFrom('markPaid', 'undo', 'deletePayment'),
      fc.integer({ min: 1, max: 40_000 }),
    );
    const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { context, booking, invoice: sentInvoice } = await createInvoicedGig(WITH_TRAVEL);
      let invoice = sentInvoice;
      for (const step of steps) {
        const [, paymentAfterDeposit] = (await reloadBooking(context, booking)).payments;
        if (step === 'markPaid' && isAwaitingPayment(invoice))
          await markInvoicePaid(context, invoice.id, BY_CHECK);
        if (step === 'undo' && isMarkedPaid(invoice)) await markInvoiceUnpaid(context, invoice.id);
        if (step === 'deletePayment' && paymentAfterDeposit)
          await deleteBookingPayment(context, paymentAfterDeposit);
        if (typeof step === 'number')
          await addBookingPayment(context, booking, { amountCents: Math.min(step, invoice.openFeeCents) });

        invoice = await reloadInvoice(context, invoice);
        const { gigPay, otherIncome } = await getRecordedCents(context, booking);
        expect(gigPay + otherIncome + invoice.openCents).toBe(55_000);
      }
    });

    await fc.assert(property, { seed: 1099, numRuns: 40 });
  });
});

describe('money that is no longer owed', () => {
  test('cancelling the gig ends the reminders', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);

    await setBookingStatus(context, booking.id, 'cancelled');

    expect(await reloadInvoice(context, invoice)).toMatchObject({ state: 'cancelled', openCents: 0 });
    expect(await listRemindedCents(context)).toEqual([]);
  });

  test('un-cancelling the gig restores them', async () => {
    const { context, booking } = await createInvoicedGig();
    await setBookingStatus(context, booking.id, 'cancelled');

    await setBookingStatus(context, booking.id, 'booked');

    expect(await listRemindedCents(context)).toEqual([35_000]);
  });

  test('a write-off closes the invoice, extra lines included', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);

    await writeOffBalance(context, booking.id);

    expect(await reloadInvoice(context, invoice)).toMatchObject({ state: 'writtenOff', openCents: 0 });
  });

  test('voiding ends the reminders', async () => {
    const { context, invoice } = await createInvoicedGig();

    await voidInvoice(context, invoice.id);

    expect(await listRemindedCents(context)).toEqual([]);
  });

  test.each([
    [40_000, 25_000],
    [90_000, 35_000],
  ])('after the pay changes to %i cents, %i are open', async (payCents, expectedCents) => {
    const { context, booking } = await createInvoicedGig();

    await changeBooking(context, booking, { payCents });

    expect(await listRemindedCents(context)).toEqual([expectedCents]);
  });
});

describe('a second invoice', () => {
  test('the invoice for the balance credits a paid deposit invoice', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { payCents: 200_000 });
    await markInvoicePaid(
      context,
      (await addSentInvoice(context, booking, { depositCents: 50_000 })).id,
      BY_CHECK,
    );

    await addSentInvoice(context, booking);

    expect(await listRemindedCents(context)).toEqual([150_000]);
  });

  test('the money that paid the first invoice’s extra lines is not credited to the second', async () => {
    const { context, booking } = await createInvoicedGig(WITH_TRAVEL);
    await addBookingPayment(context, booking, { amountCents: 40_000 });

    await addSentInvoice(context, booking, { extraLines: [{ description: 'Overtime', amountCents: 8_000 }] });

    expect(await listRemindedCents(context)).toEqual([8_000]);
  });

  test('a draft cannot be sent after the first invoice has reopened', async () => {
    const { context, booking, invoice } = await createInvoicedGig();
    await markInvoicePaid(context, invoice.id, BY_CHECK);
    const draft = await addInvoice(context, booking, WITH_TRAVEL);
    await markInvoiceUnpaid(context, invoice.id);

    await expect(markInvoiceSent(context, draft.id)).rejects.toThrow('INV-0001 is already out');
  });

  test('a replacement leaves out the extra lines that are already in the books', async () => {
    const { context, booking, invoice } = await createInvoicedGig(WITH_TRAVEL);
    await markInvoicePaid(context, invoice.id, BY_CHECK);
    await deleteBookingPayment(context, (await reloadBooking(context, booking)).payments.at(-1)!);
    await voidInvoice(context, invoice.id);

    expect((await addInvoice(context, booking)).openCents).toBe(35_000);
  });

  test('when the first invoice reopens, the two never ask for the same money', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { payCents: 200_000 });
    const depositInvoice = await addSentInvoice(context, booking, { depositCents: 50_000, dueDate: TODAY });
    await markInvoicePaid(context, depositInvoice.id, BY_CHECK);
    await addSentInvoice(context, booking);

    await markInvoiceUnpaid(context, depositInvoice.id);

    expect(await listRemindedCents(context)).toEqual([50_000, 150_000]);
  });
});
