import { beforeEach, describe, expect, test } from 'vitest';

import { selectPersonNames } from '@/db/import';
import { moneyEntries } from '@/db/schema/money';
import { selectSongsByTitles } from '@/db/songs';
import { IMPORT_KINDS } from '@/lib/import/kinds';
import {
  addBand,
  addBooking,
  addBookingPayment,
  addEntry,
  addVenue,
  changeBooking,
  getBandFields,
  reloadBooking,
} from '@test/factories';
import {
  dumpRecords,
  FUTURE_GIG,
  importFixture,
  importText,
  loadBookings,
  loadVenues,
} from '@test/import-factories';
import { addInvoice } from '@test/invoice-factories';
import { addSetlist } from '@test/setlist-factories';
import { createTestContext, restartApp, type TestContext } from '@test/test-context';

import { undoLastImport } from './undo-import';
import type { BookingView } from '../bookings/booking-view';
import { setBookingSetlist } from '../setlists/booking-setlists';
import { readTaxId, writeTaxId } from '../tax-id-store';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('undo', () => {
  test.each(IMPORT_KINDS)(
    'restores every record after an import of %s, also after a restart',
    async (kind) => {
      await addVenue(context, { name: 'Harbor Hall' });
      const records = await dumpRecords(context);
      await importFixture(context, kind);

      await undoLastImport(await restartApp(context));

      expect(await dumpRecords(context)).toEqual(records);
    },
  );

  test('keeps an imported gig that was invoiced since, with its venue', async () => {
    await importFixture(context, 'gigs');
    const booking = (await loadBookings(context)).at(-1)!;
    await addInvoice(context, booking);

    expect(await undoLastImport(context)).toEqual({ keptCount: 2 });
    expect(await loadBookings(context)).toMatchObject([{ id: booking.id }]);
  });

  test('keeps an imported song that is in a setlist', async () => {
    await importFixture(context, 'songs');
    await addSetlist(context, {
      songs: await context.database.runQuery((db) => selectSongsByTitles(db, ['Shenandoah'])),
    });

    expect(await undoLastImport(context)).toEqual({ keptCount: 1 });
  });

  test('leaves a venue booked when the user has booked it since', async () => {
    const venue = await addVenue(context, { name: 'Harbor Hall' });
    await importText(context, 'gigs', FUTURE_GIG);
    await addBooking(context, { venueId: venue.id });

    await undoLastImport(context);

    expect(await loadVenues(context)).toMatchObject([{ status: 'booked' }]);
  });

  test.each<[string, (booking: BookingView) => Promise<unknown>]>([
    ['a payment', (booking) => addBookingPayment(context, booking)],
    ['an entry', ({ id }) => addEntry(context, { bookingId: id })],
    ['a cut', async (booking) => changeBooking(context, booking, getBandFields(await addBand(context)))],
    ['a setlist', async ({ id }) => setBookingSetlist(context, id, (await addSetlist(context)).id)],
  ])('keeps an imported gig that has %s since', async (_, attachRecord) => {
    await importText(context, 'gigs', FUTURE_GIG);
    await attachRecord(await reloadBooking(context, (await loadBookings(context))[0]!));

    await undoLastImport(context);

    expect(await loadBookings(context)).toHaveLength(1);
  });

  test('keeps an imported expense that has a receipt photo since', async () => {
    await importText(context, 'money', 'Date,Expense\n2024-03-15,5');
    await context.database.runTransaction(async (db) =>
      db.update(moneyEntries).set({ receiptPhotoId: 'photo' }),
    );

    expect(await undoLastImport(context)).toEqual({ keptCount: 1 });
  });

  test('erases the tax ID of a bandmate that it deletes', async () => {
    await importText(
      context,
      'money',
      'Date,Type,Name,Amount,Gig date,Gig venue\n2024-03-15,Bandmate payment,Dana,100,2024-03-15,Harbor Hall',
    );
    const { id } = (await context.database.runQuery(selectPersonNames))[0]!;
    await writeTaxId(context, id, '123-45-6789');

    await undoLastImport(context);

    expect(await readTaxId(context, id)).toBeNull();
  });
});
