import { screen } from '@testing-library/react-native';

import { readTaxId } from '@/services/tax-id-store';
import { saveTaxId } from '@/services/taxes/tax-ids';
import {
  addBandBooking,
  addBooking,
  addBookingPayment,
  addEntry,
  addPerson,
  reloadBooking,
} from '@test/factories';
import { addInvoice, addSentInvoice, reloadInvoice } from '@test/invoice-factories';
import { payFirstCut } from '@test/tax-factories';
import { createTestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

const SENDER = { name: 'Alex Marín', address: '', email: '', phone: '', paymentInstructions: '' };

describe('the tax year', () => {
  test('marking a past gig paid adds it to the year of the gig', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2026-12-19' });
    await renderApp(context, '/taxes/year?year=2026');

    await tapControl(/^Mark paid/);
    await tapControl('Check');

    await expectLabel('Net profit $500');
  });

  test('a line opens its records, and a record opens its entry', async () => {
    const context = await createTestContext();
    const id = await addEntry(context, { vendor: 'Eastside Music' });
    await renderApp(context, '/taxes/year');

    await tapControl('Supplies');
    await tapControl('Eastside Music');

    expect(screen).toHavePathnameWithParams(`/money/entry-form?id=${id}`);
  });

  test('setting the missing mileage rate changes the deduction', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'mileage', date: '2027-02-01', distance: 100 });
    await renderApp(context, '/taxes/year');

    await tapControl('Set rate');
    await tapControl('Add a rate');
    await typeText('Cents per mile', '78.5');
    await tapControl('Save rate');
    await tapControl('Back');

    await expectLabel('Deductions −$78.50');
  });
});

describe('exports', () => {
  test('a file that cannot be written is reported', async () => {
    const context = await createTestContext();
    await addEntry(context);
    jest.spyOn(context.ports.documents, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));
    await renderApp(context, '/taxes/exports');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await tapControl('PDF report');

    await expectText(/^The file couldn’t be made/);
  });
});

describe('1099 summaries', () => {
  test('a tax ID is stored whole and displayed masked', async () => {
    const context = await createTestContext();
    const person = await addPerson(context);
    await renderApp(context, `/people/${person.id}`);

    await tapControl('Tax ID');
    await typeText('Number', '000124821');
    await tapControl('Save tax ID');

    await expectText('•••-••-4821');
    expect(await readTaxId(context, person.id)).toBe('000-12-4821');
  });

  test('ticking the tax IDs applies to one export only', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context);
    await payFirstCut(context, booking);
    await saveTaxId(context, booking.cuts[0]!.personId, '000-12-4821');
    await renderApp(context, '/taxes/contractors');

    for (const name of [
      'Export 2027',
      'Include tax IDs',
      'Share spreadsheet',
      'Export 2027',
      'Share spreadsheet',
    ]) {
      await tapControl(name);
    }

    expect(context.ports.documents.sharedCsvs.map(({ text }) => text.includes('4821'))).toEqual([
      true,
      false,
    ]);
  });
});

describe('invoices', () => {
  test('an invoice from the gig sheet adds its extra line and credits the deposit', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addBookingPayment(context, booking, { amountCents: 15_000 });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Invoice');
    await tapControl('Add a line');
    await typeText('Extra line 1', 'Travel');
    await typeText('Extra line 1 amount', '50');
    await tapControl('Save draft');

    await expectText('Invoice INV-0001');
    await expectLabel('Balance due $400');
  });

  test('a shared draft is sent only when the user confirms it', async () => {
    const context = await createTestContext({ settings: { invoiceSender: SENDER } });
    const invoice = await addInvoice(context, await addBooking(context));
    await renderApp(context, `/invoices/${invoice.id}`);

    await tapControl('Send PDF');
    await tapControl('Not yet');
    await tapControl('Send PDF');
    await tapControl('Yes, it’s sent');

    expect((await reloadInvoice(context, invoice)).state).toBe('sent');
  });

  test('an overdue invoice is marked paid from Home', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await addSentInvoice(context, booking, { issueDate: '2027-05-01', dueDate: '2027-06-01' });
    await renderApp(context);

    await tapControl('The Lantern Room is overdue');
    await tapControl('Mark paid');
    await tapControl('Check');

    expect((await reloadBooking(context, booking)).payments).toMatchObject([
      { amountCents: 50_000, method: 'check' },
    ]);
  });

  test('choosing a deposit makes the invoice due by the gig', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: '2027-06-19' });
    await renderApp(context, `/invoices/form?bookingId=${booking.id}`);

    await tapControl('A deposit');

    await expectLabel('Due date: Sat, Jun 19, 2027');
  });

  test('the form of a gig whose invoice is out opens that invoice', async () => {
    const context = await createTestContext();
    const invoice = await addSentInvoice(context, await addBooking(context));

    await renderApp(context, `/invoices/form?bookingId=${invoice.bookingId}`);

    await expectText('Invoice INV-0001');
  });

  test('privacy mode masks the preview', async () => {
    const context = await createTestContext({ settings: { isPrivacyModeOn: true } });
    const invoice = await addSentInvoice(context, await addBooking(context));

    await renderApp(context, `/invoices/${invoice.id}`);

    await expectText('Invoice INV-0001');
    expect(screen.queryByText(/\$/)).toBeNull();
  });
});
