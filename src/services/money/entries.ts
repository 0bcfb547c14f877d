import { selectBand } from '@/db/bands';
import type { Db } from '@/db/database';
import {
  deleteMoneyEntryRows,
  selectEntryPage,
  selectMoneyEntry,
  sumUpcomingCommission,
  upsertMoneyEntries,
} from '@/db/money-entries';
import { buildEntryFromInput, type EntryInput, isGigPay } from '@/lib/entry-form';
import { requireRecord, UserError } from '@/lib/errors';
import { type EntryFilter, getEntryFeature, type MoneyEntry } from '@/lib/money-entry';
import type { Page } from '@/lib/page';

import { assertCapacity } from '../access';
import { getToday, type ServiceContext } from '../context';
import { writeBookingPayment } from './booking-payments';

export function listEntries(context: ServiceContext, filter: EntryFilter, page: Page) {
  return context.database.runQuery((db) => selectEntryPage(db, filter, getToday(context), page));
}

export function getUpcomingCommission(context: ServiceContext) {
  return context.database.runQuery((db) => sumUpcomingCommission(db, getToday(context)));
}

async function loadTypedEntry(db: Db, id: string): Promise<MoneyEntry> {
  const entry = requireRecord(await selectMoneyEntry(db, id), 'entry');
  if (entry.isAutomatic) throw new UserError('Commission follows its gig. Change the rate on the gig.');
  return entry;
}

/** Creates an entry, or edits the entry `id`, and returns the id. Gig pay is saved as a payment on the gig. */
export function saveEntry(context: ServiceContext, input: EntryInput, id?: string): Promise<string> {
  const { kind, bookingId, bandId, date, amountCents, method } = input;
  const recordId = id ?? context.ports.device.createId();

  return context.database.runTransaction(async (db) => {
    const existing = id ? await loadTypedEntry(db, id) : null;
    if (isGigPay(input) && bookingId) {
      await deleteMoneyEntryRows(db, [recordId]);
      await writeBookingPayment(db, { id: recordId, bookingId, date, amountCents, method });
      return recordId;
    }

    const feature = getEntryFeature(kind);
    if (!existing || getEntryFeature(existing.kind) !== feature) await assertCapacity(context, db, feature);
    const band = bandId ? await selectBand(db, bandId) : null;
    const { distanceUnit } = context.settingsStore.getState();
    await upsertMoneyEntries(db, [
      buildEntryFromInput(input, { id: recordId, band, existing, distanceUnit }),
    ]);
    return recordId;
  });
}

/** Returns the deleted entry, for `restoreEntry`. */
export function deleteEntry({ database }: ServiceContext, id: string): Promise<MoneyEntry> {
  return database.runTransaction(async (db) => {
    const entry = await loadTypedEntry(db, id);
    await deleteMoneyEntryRows(db, [id]);
    return entry;
  });
}

/** Undoes a deletion. It ignores the free limit, so that a record over the limit is not lost. */
export function restoreEntry({ database }: ServiceContext, entry: MoneyEntry) {
  return database.runTransaction((db) => upsertMoneyEntries(db, [entry]));
}
