import type { CalendarDate, WallTime } from '../calendar-date';
import { formatList } from '../text';
import type { FieldId } from './fields';
import type { ImportQuestion } from './questions';

export const ROW_STATUSES = ['added', 'updated', 'rejected', 'duplicate'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

/** What importing one row does, and what the preview displays for it. */
export interface RowOutcome {
  status: RowStatus;
  title: string;
  date?: CalendarDate;
  startTime?: WallTime;
  detail?: string;
  /** Negative for money out. */
  amountCents?: number;
  distanceMiles?: number;
  /** Why the row is rejected. */
  reason?: string;
}

export interface PreviewRow extends RowOutcome {
  rowNumber: number;
  /** What was read from the row's cells. */
  values?: object;
}

const RECORD_LABELS = {
  bookings: ['gig', 'gigs'],
  moneyEntries: ['money entry', 'money entries'],
  mileageEntries: ['mileage log', 'mileage logs'],
  venues: ['venue', 'venues'],
  contacts: ['contact', 'contacts'],
  songs: ['song', 'songs'],
  bookingPayments: ['gig payment', 'gig payments'],
  cutPayments: ['bandmate payment', 'bandmate payments'],
  people: ['bandmate', 'bandmates'],
} as const;

export type RecordCounts = Record<keyof typeof RECORD_LABELS, number>;

export interface ImportPreview {
  /** The required fields that no column holds. */
  missingFields: FieldId[];
  questions: ImportQuestion[];
  /** Empty while a field is missing, or while an open question would change the values. */
  rows: PreviewRow[];
  addedCounts: RecordCounts;
}

function formatGroupedCount(count: number, [singular, plural]: readonly [string, string]): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "1,200 gigs, 3 venues and 1 contact". */
export function formatRecordCounts(counts: RecordCounts): string {
  const types = (Object.keys(RECORD_LABELS) as (keyof RecordCounts)[]).filter((type) => counts[type] > 0);
  return formatList(types.map((type) => formatGroupedCount(counts[type], RECORD_LABELS[type])));
}

export function formatRowCount(rowCount: number): string {
  return formatGroupedCount(rowCount, ['row', 'rows']);
}

export function countRowsByStatus(rows: PreviewRow[]): Record<RowStatus, number> {
  const counts = { added: 0, updated: 0, duplicate: 0, rejected: 0 };
  for (const row of rows) counts[row.status] += 1;
  return counts;
}
