import { joinParts } from '../text';

const MAX_DURATION_HOURS = 10;

const MINUTES = /^(\d{1,4}(?:[.,]5)?)\s*(?:m|mins?|minutes?)?$/i;
const MINUTES_SECONDS = /^(\d{0,4}):([0-5]\d)$/;
const HOURS_MINUTES_SECONDS = /^(\d{1,2}):([0-5]\d):([0-5]\d)$/;

function readSeconds(text: string): number | null {
  const minutes = MINUTES.exec(text)?.[1];
  if (minutes) return Number(minutes.replace(',', '.')) * 60;
  const units = (MINUTES_SECONDS.exec(text) ?? HOURS_MINUTES_SECONDS.exec(text))?.slice(1);
  return units?.reduce((total, unit) => total * 60 + Number(unit), 0) ?? null;
}

/**
 * Parses "3:45", "1:02:00" or "4" (minutes), and returns null for other text. "3.45" is rejected
 * because it can mean 3:45 or 3:27.
 */
export function parseDurationSeconds(text: string): number | null {
  const seconds = readSeconds(text.normalize('NFKC').trim());
  return seconds && seconds <= MAX_DURATION_HOURS * 3_600 ? seconds : null;
}

export function describeDurationError(text: string): string {
  return readSeconds(text.trim())
    ? `Keep the length to ${MAX_DURATION_HOURS} hours or less.`
    : 'Enter a length like 3:45, 1:02:00, or 4 for minutes.';
}

/** "3:45" or "1:02:00". */
export function formatDuration(durationSeconds: number): string {
  const hours = Math.floor(durationSeconds / 3_600);
  const minutes = String(Math.floor(durationSeconds / 60) % 60);
  const seconds = String(durationSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 sec", "20 min" or "1 hr 9 min", rounded to the nearest minute. */
export function formatTotalDuration(durationSeconds: number): string {
  if (durationSeconds < 60) return `${durationSeconds} sec`;
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return joinParts([hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`], ' ');
}
