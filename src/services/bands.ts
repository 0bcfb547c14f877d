import { deleteBandRow, selectBand, selectBands, upsertBand } from '@/db/bands';
import type { Band, BandInput } from '@/lib/band';

import type { ServiceContext } from './context';

export function listBands({ database }: ServiceContext) {
  return database.runQuery((db) => selectBands(db));
}

export function getBand({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => selectBand(db, id));
}

/** Creates the band when it has no `id`. Bookings hold a copy of their lineup, so none changes. */
export function saveBand(
  { database, ports }: ServiceContext,
  input: BandInput & { id?: string },
): Promise<Band> {
  return database.runTransaction(async (db) => {
    const band = { ...input, id: input.id ?? ports.device.createId() };
    await upsertBand(db, band);
    return band;
  });
}

export function deleteBand({ database }: ServiceContext, id: string) {
  return database.runTransaction((db) => deleteBandRow(db, id));
}
