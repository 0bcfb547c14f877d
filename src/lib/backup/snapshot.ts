import { z } from 'zod';

export const MAX_SNAPSHOT_BYTES = 64 * 1024 ** 2;

export const snapshotDescriptionSchema = z.object({
  revision: z.int(),
  createdAt: z.iso.datetime(),
  sizeBytes: z.int(),
  idempotencyKey: z.string(),
});

/** What the server knows about a snapshot. */
export type SnapshotDescription = z.output<typeof snapshotDescriptionSchema>;

export const RECORD_COUNT_LABELS = {
  bookings: 'Gigs',
  venues: 'Venues',
  people: 'People',
  moneyEntries: 'Money entries',
  invoices: 'Invoices',
  setlists: 'Setlists',
  songs: 'Songs',
};

export type RecordCounts = Record<keyof typeof RECORD_COUNT_LABELS, number>;

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
