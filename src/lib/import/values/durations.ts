import { formatDuration, parseDurationSeconds } from '../../songs/duration';
import { getMedian } from '../../statistics';

const PLAIN_NUMBER = /^\d+([.,]\d+)?$/;
const GROUPED_DIGITS = /^\d{1,3}([.,\s'’]\d{3})+$/;
/** "3m 50s", "3 min 50 sec", "3'50" or "230s". */
const WITH_UNITS = /^(?:(\d+)\s*(?:m|mins?|['’′])\s*)?(\d+)\s*(s|secs?|seconds|["”″])?$/i;
/** Excel reads "3:50" as a time of day and saves it as "3:50:00". No song lasts that many hours. */
const SAVED_AS_TIME_OF_DAY = /^(0?[2-9]|[1-5]\d):([0-5]\d):00( AM)?$/i;

const UNIT_SECONDS = { milliseconds: 0.001, seconds: 1, minutes: 60 };
type DurationUnit = keyof typeof UNIT_SECONDS;

function parsePlainNumber(text: string): number | null {
  if (GROUPED_DIGITS.test(text)) return Number(text.replace(/\D/g, ''));
  return PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** The unit of a column's plain numbers: the header's, else the one that makes their median a song's length. */
export function detectDurationUnit(header: string, values: string[]): DurationUnit {
  if (/ms\)?$|milli/i.test(header)) return 'milliseconds';
  if (/min/i.test(header)) return 'minutes';
  if (/sec|\(s\)/i.test(header)) return 'seconds';
  const median = getMedian(values.flatMap((value) => parsePlainNumber(value) ?? []));
  if (median >= 10_000) return 'milliseconds';
  return median > 60 ? 'seconds' : 'minutes';
}

/** Rewrites `text` in a form that the song form accepts. */
function toClockText(text: string, unit: DurationUnit): string {
  const plainNumber = parsePlainNumber(text);
  if (plainNumber !== null)
    return unit === 'minutes' ? text : formatDuration(Math.round(plainNumber * UNIT_SECONDS[unit]));
  if (/^\d+\s*ms$/i.test(text)) return formatDuration(Math.round(parseInt(text, 10) / 1_000));

  const [, minutes = '0', seconds] = WITH_UNITS.exec(text) ?? SAVED_AS_TIME_OF_DAY.exec(text) ?? [];
  return seconds ? formatDuration(Number(minutes) * 60 + Number(seconds)) : text;
}

/** Returns 0 for a length of zero, which music apps write for an unknown one. */
export function parseImportedDuration(text: string, unit: DurationUnit): number | null {
  return /^[0:]+$/.test(text) ? 0 : parseDurationSeconds(toClockText(text, unit));
}
