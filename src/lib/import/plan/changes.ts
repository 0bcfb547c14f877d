import type { Booking, BookingDetail } from '../../booking';
import type { BookingInstants } from '../../booking-times';
import type { Contact } from '../../contact';
import type { Cut } from '../../cuts';
import type { MoneyEntry } from '../../money-entry';
import type { BookingPayment, CutPayment } from '../../payment';
import type { Person } from '../../person';
import type { Song } from '../../songs/song';
import type { Venue } from '../../venue';
import type { RecordCounts } from '../preview';

/** A booking with its money. Its instants are slow to compute, so they are left until it is written. */
export interface PlannedBooking extends Omit<Booking, keyof BookingInstants> {
  payments: BookingPayment[];
  cuts: Cut[];
  cutPayments: CutPayment[];
}

export type BookingChildType = 'payments' | 'cuts' | 'cutPayments';

export interface Change<Value> {
  /** Null for a new record. */
  before: Value | null;
  after: Value;
}

/** Everything that an import writes. Only venues and bookings are ever edited. */
export interface ImportChanges {
  venues: Change<Venue>[];
  bookings: Change<PlannedBooking>[];
  contacts: Contact[];
  people: Person[];
  entries: MoneyEntry[];
  songs: Song[];
}

export const NO_CHANGES: ImportChanges = {
  venues: [],
  bookings: [],
  contacts: [],
  people: [],
  entries: [],
  songs: [],
};

/** Collects the records that an import adds or edits. Edits are made in place, so later rows see them. */
export class ChangeLog<Value extends { id: string }> {
  private readonly changesById = new Map<string, Change<Value>>();

  addRecord(record: Value): Value {
    this.changesById.set(record.id, { before: null, after: record });
    return record;
  }

  /** Returns whether any of `fields` differed. */
  editRecord(record: Value, fields: Partial<Value>): boolean {
    if ((Object.keys(fields) as (keyof Value)[]).every((key) => fields[key] === record[key])) return false;
    if (!this.changesById.has(record.id))
      this.changesById.set(record.id, { before: { ...record }, after: record });
    Object.assign(record, fields);
    return true;
  }

  listChanges(): Change<Value>[] {
    return [...this.changesById.values()];
  }
}

export function toPlannedBooking(booking: BookingDetail): PlannedBooking {
  const { entries, ...fields } = booking;
  return { ...fields, cutPayments: booking.cuts.flatMap((cut) => cut.payments) };
}

/** The ids that `booking` has among its children of `type`, and `other` lacks. */
export function listExtraChildIds(
  booking: PlannedBooking | null,
  other: PlannedBooking | null,
  type: BookingChildType,
): string[] {
  const otherIds = new Set(other?.[type].map((child) => child.id));
  return (booking?.[type] ?? []).map((child) => child.id).filter((id) => !otherIds.has(id));
}

export function listAddedChildIds({ bookings }: ImportChanges, type: BookingChildType): string[] {
  return bookings.flatMap(({ before, after }) => listExtraChildIds(after, before, type));
}

export function listAddedIds(changes: Change<{ id: string }>[]): string[] {
  return changes.filter((change) => !change.before).map((change) => change.after.id);
}

export function countAddedRecords(changes: ImportChanges): RecordCounts {
  const mileageEntries = changes.entries.filter((entry) => entry.kind === 'mileage').length;
  return {
    venues: listAddedIds(changes.venues).length,
    contacts: changes.contacts.length,
    bookings: listAddedIds(changes.bookings).length,
    bookingPayments: listAddedChildIds(changes, 'payments').length,
    cutPayments: listAddedChildIds(changes, 'cutPayments').length,
    people: changes.people.length,
    moneyEntries: changes.entries.length - mileageEntries,
    mileageEntries,
    songs: changes.songs.length,
  };
}
