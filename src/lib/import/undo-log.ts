import type { CalendarDate } from '../calendar-date';
import type { Venue } from '../venue';
import type { ImportKind } from './kinds';
import {
  type Change,
  type ImportChanges,
  listAddedChildIds,
  listAddedIds,
  type PlannedBooking,
} from './plan/changes';
import type { RecordCounts, RowStatus } from './preview';

export interface ImportSummary {
  fileName: string;
  kind: ImportKind;
  date: CalendarDate;
  addedCounts: RecordCounts;
  rowCounts: Record<RowStatus, number>;
}

export interface Edit<Value> {
  before: Value;
  after: Value;
}

export type AddedIds = Record<keyof ImportChanges | 'payments' | 'cuts' | 'cutPayments', string[]>;

/** What it takes to undo one import. */
export interface UndoLog {
  addedIds: AddedIds;
  venueEdits: Edit<Venue>[];
  bookingEdits: Edit<PlannedBooking>[];
}

function listEdits<Value>(changes: Change<Value>[]): Edit<Value>[] {
  return changes.flatMap(({ before, after }) => (before ? [{ before, after }] : []));
}

export function buildUndoLog(changes: ImportChanges): UndoLog {
  return {
    addedIds: {
      venues: listAddedIds(changes.venues),
      bookings: listAddedIds(changes.bookings),
      payments: listAddedChildIds(changes, 'payments'),
      cuts: listAddedChildIds(changes, 'cuts'),
      cutPayments: listAddedChildIds(changes, 'cutPayments'),
      contacts: changes.contacts.map(({ id }) => id),
      people: changes.people.map(({ id }) => id),
      entries: changes.entries.map(({ id }) => id),
      songs: changes.songs.map(({ id }) => id),
    },
    venueEdits: listEdits(changes.venues),
    bookingEdits: listEdits(changes.bookings),
  };
}

/** Restores the fields that still have the value that the import gave them, so later edits are kept. */
export function revertFields<Value extends object>(current: Value, { before, after }: Edit<Value>): Value {
  const keys = (Object.keys(before) as (keyof Value)[]).filter((key) => current[key] === after[key]);
  return { ...current, ...Object.fromEntries(keys.map((key) => [key, before[key]])) };
}

/** Removes the items that the import added, and restores those that it edited or removed. */
function revertItems<Item extends { id: string }>(current: Item[], { before, after }: Edit<Item[]>): Item[] {
  const remainingItems = current.flatMap((item) => {
    const [itemBefore, itemAfter] = [before, after].map((items) => items.find(({ id }) => id === item.id));
    if (!itemAfter) return [item];
    return itemBefore ? [revertFields(item, { before: itemBefore, after: itemAfter })] : [];
  });
  return [...remainingItems, ...before.filter((item) => !after.some(({ id }) => id === item.id))];
}

/** An imported cut stays when the user has since recorded a payment on it. */
export function revertBooking(current: PlannedBooking, edit: Edit<PlannedBooking>): PlannedBooking {
  const { before, after } = edit;
  const cutPayments = revertItems(current.cutPayments, {
    before: before.cutPayments,
    after: after.cutPayments,
  });
  const cuts = revertItems(current.cuts, { before: before.cuts, after: after.cuts });
  const paidCuts = current.cuts.filter(
    ({ id }) => !cuts.some((cut) => cut.id === id) && cutPayments.some((payment) => payment.cutId === id),
  );
  return {
    ...revertFields(current, edit),
    payments: revertItems(current.payments, { before: before.payments, after: after.payments }),
    cuts: [...cuts, ...paidCuts],
    cutPayments,
  };
}
