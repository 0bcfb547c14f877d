import { readSchedule, readTimeZone } from './booking-schedule';
import type { EntryFields } from './money-row';
import { readAddress } from './venue-row';
import type { Booking, BookingStatus, BookingType } from '../../booking';
import { type CalendarDate, getEarlierDate } from '../../calendar-date';
import { divideRoundingHalfUp, FULL_SHARE_BASIS_POINTS } from '../../money';
import { GIG_TRIP_PURPOSE } from '../../money-entry';
import type { Payment } from '../../payment';
import { classifyText, isYes } from '../cells';
import type { RowReader } from '../row-reader';
import { getHeader, hasColumn } from '../sheet';
import { METHOD_PATTERNS } from '../values/vocabulary';

const STATUS_PATTERNS: Partial<Record<BookingStatus, RegExp>> = {
  cancelled: /cancel|called off|rained out|postponed/,
  completed: /^(completed?|played|done)$/,
};
const LINEUP_PATTERNS: Record<BookingType, RegExp> = {
  solo: /solo/,
  duo: /duo/,
  band: /band|trio|[a-z]tet\b|piece/,
};
const PAID_PATTERNS = {
  paid: /^paid( in full)?$|^(received|settled)$/,
  unpaid: /^(n|no|false|unpaid|not (yet|paid)|owed|due|overdue|outstanding|invoiced|pending)$/,
};
const NO_PAY = /^(free|unpaid|no pay|volunteer|charity|tips( only)?)$/i;

export interface BookingRow {
  booking: Pick<
    Booking,
    | 'date'
    | 'arrivalTime'
    | 'startTime'
    | 'endTime'
    | 'title'
    | 'clientName'
    | 'notes'
    | 'status'
    | 'type'
    | 'payCents'
    | 'commissionBasisPoints'
  >;
  venueName: string;
  address: string;
  bandName: string;
  timeZone: string | null;
  /** Everything received for the gig so far. */
  received: Omit<Payment, 'id'>;
  entries: EntryFields[];
}

function readStatus(reader: RowReader, date: CalendarDate, today: CalendarDate): BookingStatus {
  if (isYes(reader.getValue('isCancelled'))) return 'cancelled';
  const status = classifyText(reader.getValue('status'), STATUS_PATTERNS);
  if (status === 'cancelled' || (status === 'completed' && date === today)) return status;
  return date < today ? 'completed' : 'booked';
}

/** A plain number is an amount here, not a spreadsheet's serial date. */
function readDateInPaidCell(reader: RowReader): CalendarDate | null {
  const text = reader.getValue('received');
  return /^\d*(\.\d+)?$/.test(text) ? null : reader.parseDateText(text);
}

/** The "Paid" column holds a yes or no, a method, a date or an amount. */
function readPaidCell(reader: RowReader): 'paid' | 'unpaid' | number | null {
  const text = reader.getValue('received');
  if (text === '') return null;
  if (isYes(text) || readDateInPaidCell(reader) || (!/\d/.test(text) && classifyText(text, METHOD_PATTERNS)))
    return 'paid';
  return classifyText(text, PAID_PATTERNS) ?? reader.readUnsignedCents('received');
}

/** For a row whose "Paid" cell is empty. The user is asked only when the file has no such column. */
function inferPaidState(reader: RowReader, status: BookingStatus): 'paid' | 'unpaid' {
  if (reader.getValue('paidDate')) return 'paid';
  const statedState = classifyText(reader.getValue('status'), PAID_PATTERNS);
  if (statedState) return statedState;
  const hasPaidColumn = hasColumn(reader.sheet, 'received') || hasColumn(reader.sheet, 'paidDate');
  return hasPaidColumn || status !== 'completed'
    ? 'unpaid'
    : reader.askQuestion('pastGigs', reader.getValue('pay'));
}

function readPay(reader: RowReader, status: BookingStatus): { payCents: number; receivedCents: number } {
  const agreedCents = NO_PAY.test(reader.getValue('pay')) ? 0 : reader.readUnsignedCents('pay');
  const paidCell = readPaidCell(reader);
  if (typeof paidCell === 'number') return { payCents: agreedCents ?? paidCell, receivedCents: paidCell };
  if (!agreedCents) return { payCents: 0, receivedCents: 0 };
  const isPaid = (paidCell ?? inferPaidState(reader, status)) === 'paid';
  return { payCents: agreedCents, receivedCents: isPaid ? agreedCents : 0 };
}

function parseCommission(reader: RowReader, text: string, payCents: number): number | null {
  // A spreadsheet saves an unformatted 15% as 0.15. Our own export writes half a percent as 0.5.
  if (/^0?[.,]\d+$/.test(text) && !reader.sheet.setup.isOwnExport)
    return Math.round(Number(text.replace(',', '.')) * FULL_SHARE_BASIS_POINTS);

  const hundredths = reader.parseNumberText(text.replace('%', ''));
  if (!hundredths) return hundredths;
  const unit =
    classifyText(text, { percent: /%/, amount: /\p{Sc}/u }) ??
    classifyText(getHeader(reader.sheet, 'commission'), {
      percent: /%|rate|percent/,
      amount: /\p{Sc}|fee/u,
    }) ??
    reader.askQuestion('commissionUnit', text);
  const basisPoints =
    unit === 'percent'
      ? Math.abs(hundredths)
      : divideRoundingHalfUp(Math.abs(hundredths) * FULL_SHARE_BASIS_POINTS, payCents);
  return basisPoints <= FULL_SHARE_BASIS_POINTS ? basisPoints : null;
}

function readEntries(reader: RowReader, date: CalendarDate, venueName: string): EntryFields[] {
  const entries: EntryFields[] = [
    { kind: 'tip', date, amountCents: reader.readUnsignedCents('tips') ?? 0 },
    {
      kind: 'expense',
      date,
      category: 'other',
      amountCents: Math.abs(reader.readSignedCents('bookingExpenses') ?? 0),
    },
    {
      kind: 'mileage',
      date,
      distanceMiles: reader.readDistanceMiles(),
      destination: venueName,
      note: GIG_TRIP_PURPOSE,
    },
  ];
  return entries.filter((entry) => entry.amountCents || entry.distanceMiles);
}

export function readBookingRow(reader: RowReader, today: CalendarDate): BookingRow {
  const schedule = readSchedule(reader);
  const venueName = reader.readName('bookingVenue') || reader.rejectMissing('bookingVenue');
  const status = readStatus(reader, schedule.date, today);
  const { payCents, receivedCents } = readPay(reader, status);
  const bandName = reader.readName('bandName');
  const commissionBasisPoints = reader.readParsed(
    'commission',
    (text) => parseCommission(reader, text, payCents),
    'isn’t a percent or a part of the pay.',
  );
  return {
    booking: {
      ...schedule,
      title: reader.readName('bookingTitle'),
      clientName: reader.readName('clientName'),
      notes: reader.readNotes(),
      status,
      type:
        classifyText(reader.getValue('lineup') || bandName, LINEUP_PATTERNS) ?? (bandName ? 'band' : 'solo'),
      payCents,
      commissionBasisPoints: commissionBasisPoints ?? 0,
    },
    venueName,
    address: readAddress(reader),
    bandName,
    timeZone: readTimeZone(reader),
    received: {
      amountCents: receivedCents,
      date: reader.readDate('paidDate') ?? readDateInPaidCell(reader) ?? getEarlierDate(schedule.date, today),
      method:
        classifyText(reader.getValue('method') || reader.getValue('received'), METHOD_PATTERNS) ?? 'cash',
    },
    entries: readEntries(reader, schedule.date, venueName),
  };
}
