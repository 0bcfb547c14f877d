import type { Song } from '../songs/song';

/** A setlist's entry with everything that stage mode displays. */
export interface StageEntry {
  id: string;
  sectionName: string;
  isFirstInSection: boolean;
  song: Song;
}

export interface StagePosition {
  entryId: string | undefined;
  index: number;
}

/** Follows the entry when the setlist was reordered. If it was removed, its successor takes its index. */
export function resolveStageIndex(entries: Pick<StageEntry, 'id'>[], position: StagePosition): number {
  const index = entries.findIndex((entry) => entry.id === position.entryId);
  return index >= 0 ? index : Math.min(position.index, entries.length - 1);
}

const SLOWEST_LINES_PER_SECOND = 0.08;
const SPEED_STEP_RATIO = 1.33;

/** From a line every 12 seconds at speed 1 to a line a second at speed 10, at any text size. */
export function getScrollPointsPerSecond(speed: number, lineHeight: number): number {
  return SLOWEST_LINES_PER_SECOND * SPEED_STEP_RATIO ** (speed - 1) * lineHeight;
}
