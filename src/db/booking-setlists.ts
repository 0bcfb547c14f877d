import type { Db } from './database';
import { bookingSetlists } from './schema/setlists';

export async function upsertBookingSetlist(db: Db, bookingId: string, setlistId: string) {
  await db
    .insert(bookingSetlists)
    .values({ bookingId, setlistId })
    .onConflictDoUpdate({ target: bookingSetlists.bookingId, set: { setlistId } });
}
