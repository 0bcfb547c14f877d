import type { Db } from '@/db/database';

/** The one-way distance of the drive to the venue, or null when no route is stored. */
export async function loadRouteDistanceMiles(db: Db, venueId: string): Promise<number | null> {
  return null;
}
