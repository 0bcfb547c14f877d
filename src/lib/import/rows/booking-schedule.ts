import { isTimeZoneSupported } from '../../time-zone';
import type { FieldId } from '../fields';
import type { RowReader } from '../row-reader';
import { splitDateTime } from '../values/dates';
import { type ClockTime, parseTimeRange, resolveTimes } from '../values/times';

const TIME_PROBLEM = 'isn’t a time like 8:00 PM or 20:00.';
const MIDNIGHT = /^(0?0:00[:.0]*|12:00(:00)? AM)$/;
const STARTS_WITH_DATE = /^\d+[-/.]\d+[-/.]\d+[T\s]|^\D*\d.*\b\d{4},?\s.*:/;

/** The cell can hold a date before its time. */
function readTimes(reader: RowReader, fieldId: FieldId): ClockTime[] {
  const cellText = reader.getValue(fieldId);
  const timeText =
    fieldId === 'date' || STARTS_WITH_DATE.test(cellText) ? splitDateTime(cellText).timeText : cellText;
  // A spreadsheet writes midnight after a date that has no time.
  if (timeText === '' || (fieldId === 'date' && MIDNIGHT.test(timeText))) return [];

  const times = parseTimeRange(timeText) ?? reader.rejectValue(fieldId, TIME_PROBLEM);
  const isIsoTimestamp = /^\d{4}-\d\d-\d\d/.test(cellText);
  return isIsoTimestamp ? times.map((time) => ({ ...time, isPlain: false })) : times;
}

export function readSchedule(reader: RowReader) {
  const date = reader.readDate('date') ?? reader.rejectMissing('date');
  const [start, rangeEnd] = readTimes(reader, reader.getValue('startTime') ? 'startTime' : 'date');
  const [end = rangeEnd] = readTimes(reader, 'endTime');
  const [arrival] = readTimes(reader, 'arrivalTime');

  function askPlainTimes() {
    const fieldIds: FieldId[] = ['startTime', 'arrivalTime', 'endTime', 'date'];
    const cellText = fieldIds.map((fieldId) => reader.getValue(fieldId)).find(Boolean) ?? '';
    return reader.askQuestion('plainTimes', cellText, 'pm');
  }
  return { date, ...resolveTimes({ arrival, start, end }, askPlainTimes) };
}

/** Checking a zone takes a slow Intl call, and a file repeats a few zones. */
const validTimeZones = new Set<string>();

function parseTimeZone(text: string): string | null {
  if (validTimeZones.has(text)) return text;
  if (!/^[a-z]+\/|^UTC$/i.test(text) || !isTimeZoneSupported(text)) return null;
  validTimeZones.add(text);
  return text;
}

export function readTimeZone(reader: RowReader): string | null {
  return reader.readParsed('timeZone', parseTimeZone, 'isn’t a zone like America/Chicago.');
}
