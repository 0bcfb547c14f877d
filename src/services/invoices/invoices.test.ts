import { describe, expect, test } from 'vitest';

import {
  createInvoiceFormSchema,
  getInvoiceFormValues,
  type InvoiceFormValues,
} from '@/lib/invoices/invoice-form';
import { incrementInvoiceNumber } from '@/lib/invoices/invoice-number';
import { TierError } from '@/lib/tiers';
import { addBooking, addBookingPayment, addVenue, changeBooking } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { addInvoice, addSentInvoice, reloadInvoice } from '@test/invoice-factories';
import { readSharedPdf } from '@test/tax-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { listAttentionItems } from '../attention';
import { setBookingStatus } from '../bookings/booking-status';
import { deleteBooking } from '../bookings/delete-booking';
import { updateSettings } from '../settings';
import { voidInvoice } from './invoice-status';
import { deleteInvoice } from './save-invoice';
import { shareInvoice } from './share-invoice';

const SENDER = {
  name: 'Alex Marín',
  address: '',
  email: '',
  phone: '',
  paymentInstructions: 'Checks to Alex',
};
const TRAVEL_LINE = { description: 'Travel', amountCents: 5_000 };

async function readInvoicePdf(context: TestContext, invoice: { id: string }) {
  await shareInvoice(context, await reloadInvoice(context, invoice));
  return readSharedPdf(context);
}

describe('numbers', () => {
  test.each([
    ['INV-0099', 'INV-0100'],
    ['2027-9', '2027-10'],
    ['14/DJ', '15/DJ'],
    ['WEDDING', 'WEDDING-2'],
  ])('%s is followed by %s', (number, expected) => {
    expect(incrementInvoiceNumber(number)).toBe(expected);
  });

  test('the number of a deleted invoice is not offered again', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await deleteInvoice(context, (await addInvoice(context, booking)).id);

    expect((await addInvoice(context, booking)).number).toBe('INV-0002');
  });

  test('the number of a deleted gig’s invoice is refused', async () => {
    const context = await createTestContext();
    const { bookingId, number } = await addInvoice(context, await addBooking(context));
    await deleteBooking(context, bookingId);

    await expect(addInvoice(context, await addBooking(context), { number })).rejects.toThrow(
      'used the number',
    );
  });

  test('counting on from a typed number skips the used ones', async () => {
    const context = await createTestContext();
    await addInvoice(context, await addBooking(context), { number: '8' });
    await addInvoice(context, await addBooking(context), { number: '7' });

    expect((await addInvoice(context, await addBooking(context))).number).toBe('9');
  });
});

describe('drafts', () => {
  test('the venue is billed when the gig has no client', async () => {
    const context = await createTestContext();
    const venue = await addVenue(context, { address: '12 Oak St' });

    const invoice = await addInvoice(context, await addBooking(context, { venueId: venue.id }));

    expect(invoice).toMatchObject({ billToName: 'The Lantern Room', billToAddress: '12 Oak St' });
  });

  test('a client is billed without the venue’s address', async () => {
    const context = await createTestContext();
    const venue = await addVenue(context, { address: '12 Oak St' });
    const booking = await addBooking(context, { venueId: venue.id, clientName: 'Morgan Lee' });

    expect(await addInvoice(context, booking)).toMatchObject({ billToName: 'Morgan Lee', billToAddress: '' });
  });

  test('a draft follows the gig’s pay', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    const invoice = await addInvoice(context, booking);

    await changeBooking(context, booking, { payCents: 60_000 });

    expect((await reloadInvoice(context, invoice)).openCents).toBe(60_000);
  });

  test('saving again edits the gig’s draft', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    const { id, number } = await addInvoice(context, booking);

    expect(await addInvoice(context, booking, { note: 'Thanks' })).toMatchObject({
      id,
      number,
      note: 'Thanks',
    });
  });

  test('a second invoice is refused while the first is out', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addSentInvoice(context, booking);

    await expect(addInvoice(context, booking)).rejects.toThrow('INV-0001 is already out');
  });

  test('the replacement of a void invoice has its lines and a new number', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await voidInvoice(context, (await addSentInvoice(context, booking, { extraLines: [TRAVEL_LINE] })).id);

    expect(await addInvoice(context, booking)).toMatchObject({
      number: 'INV-0002',
      extraLines: [TRAVEL_LINE],
    });
  });

  test('a cancelled gig cannot be invoiced', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await setBookingStatus(context, booking.id, 'cancelled');

    await expect(addInvoice(context, booking)).rejects.toThrow('cancelled');
  });

  test('a gig without pay or lines cannot be invoiced', async () => {
    const context = await createTestContext();

    await expect(addInvoice(context, await addBooking(context, { payCents: 0 }))).rejects.toThrow(
      'nothing to bill',
    );
  });

  test('invoices need Business', async () => {
    const context = await createTestContext({ tier: 'premium' });

    await expect(addInvoice(context, await addBooking(context))).rejects.toThrow(TierError);
  });

  test.each<[Partial<InvoiceFormValues>, string]>([
    [{ dueDate: '2027-06-10' }, 'dueDate'],
    [{ scope: 'deposit', depositCents: '500.01' }, 'depositCents'],
    [
      { scope: 'deposit', depositCents: '100', extraLines: [{ description: 'Travel', amountCents: '5' }] },
      'scope',
    ],
    [{ extraLines: [{ description: 'Discount', amountCents: '-5' }] }, 'extraLines'],
  ])('the form refuses %j', async (changes, expectedField) => {
    const context = await createTestContext();
    const values = getInvoiceFormValues(await addInvoice(context, await addBooking(context)));

    const result = createInvoiceFormSchema(50_000).safeParse({ ...values, ...changes });

    expect(result.error?.issues.map((issue) => issue.path[0])).toEqual([expectedField]);
  });
});

describe('the PDF', () => {
  test('it credits the deposit', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addBookingPayment(context, booking, { amountCents: 15_000 });
    const invoice = await addInvoice(context, booking, { extraLines: [TRAVEL_LINE] });

    expect(await readInvoicePdf(context, invoice)).toContain(
      'Total $550.00 Deposit received −$150.00 Balance due $400.00',
    );
  });

  test('once sent, it ignores changes to the gig and to the performer’s details', async () => {
    const context = await createTestContext({ settings: { invoiceSender: SENDER } });
    const booking = await addBooking(context);
    const invoice = await addSentInvoice(context, booking);
    const sentText = await readInvoicePdf(context, invoice);

    await changeBooking(context, booking, { payCents: 90_000, date: '2027-08-01' });
    await updateSettings(context, { invoiceSender: { ...SENDER, name: 'DJ Alex' } });

    expect(await readInvoicePdf(context, invoice)).toBe(sentText);
  });

  test('a copy after a part payment keeps the total and asks for the rest', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    const invoice = await addSentInvoice(context, booking);

    await addBookingPayment(context, booking, { amountCents: 20_000 });

    expect(await readInvoicePdf(context, invoice)).toContain(
      'Total $500.00 Settled since −$200.00 Balance due $300.00',
    );
  });

  test('a name is text, not markup', async () => {
    const context = await createTestContext();
    const invoice = await addInvoice(context, await addBooking(context), { billToName: '<b>Lee</b> & Co' });

    expect(await readInvoicePdf(context, invoice)).toContain('<b>Lee</b> & Co');
  });

  test('sharing it does not mark the invoice sent', async () => {
    const context = await createTestContext();
    const invoice = await addInvoice(context, await addBooking(context));

    await shareInvoice(context, invoice);

    expect((await reloadInvoice(context, invoice)).state).toBe('draft');
  });
});

describe('Home', () => {
  test.each([
    [TODAY, ['unsentInvoice']],
    ['2027-06-12', []],
    [null, []],
  ])('a draft with the reminder date %s lists %j', async (reminderDate, expectedKinds) => {
    const context = await createTestContext();
    await addInvoice(context, await addBooking(context), { reminderDate });

    expect((await listAttentionItems(context)).map((item) => item.kind)).toEqual(expectedKinds);
  });

  test.each([
    [TODAY, []],
    ['2027-06-10', ['overdueInvoice']],
  ])('a sent invoice that is due on %s lists %j', async (dueDate, expectedKinds) => {
    const context = await createTestContext();
    await addSentInvoice(context, await addBooking(context), { issueDate: '2027-06-01', dueDate });

    expect((await listAttentionItems(context)).map((item) => item.kind)).toEqual(expectedKinds);
  });
});
