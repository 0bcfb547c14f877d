import type { Booking } from '../booking';
import { formatTotalDuration } from '../songs/duration';

interface SlotFit {
  /** The setlist's duration divided by the slot's. */
  fillRatio: number;
  isOver: boolean;
  description: string;
}

/** Compares a setlist's duration with the show's, to the minute. Null when either is unknown. */
export function compareWithSlot(
  durationSeconds: number,
  booking: Pick<Booking, 'startTime' | 'endTime' | 'startsAtMs' | 'endsAtMs'>,
): SlotFit | null {
  if (!booking.startTime || !booking.endTime || durationSeconds === 0) return null;
  const slotSeconds = (booking.endsAtMs - booking.startsAtMs) / 1_000;
  const excessSeconds = Math.round(durationSeconds / 60) * 60 - slotSeconds;
  const isOver = excessSeconds > 0;
  const difference = `${formatTotalDuration(Math.abs(excessSeconds))} ${isOver ? 'over' : 'under'}`;
  return {
    fillRatio: durationSeconds / slotSeconds,
    isOver,
    description: `${excessSeconds === 0 ? 'Fills' : difference} the ${formatTotalDuration(slotSeconds)} slot`,
  };
}
