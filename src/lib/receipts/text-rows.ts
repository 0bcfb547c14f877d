import { sumBy } from '../collections';
import { findMaxBy, listOffsets } from '../statistics';
import type { TextLine } from './text-line';

/** The lines that were printed side by side, joined from left to right with two spaces. */
export interface TextRow {
  text: string;
  height: number;
}

const SLOPES = listOffsets(0.08, 0.004);
/** A slope of 0.04 must align a fifth more than level rows do, or it may pair each label with the next row's amount. */
const SLOPE_PENALTY = 5;
/** Lines share a row when their centers are closer than this fraction of their height. */
const ROW_TOLERANCE = 0.55;
/** No receipt is wider. The limit bounds the time that the patterns take. */
const MAX_ROW_LENGTH = 200;

interface LeveledLine extends TextLine {
  centerY: number;
}

function levelLines(lines: readonly TextLine[], slope: number): LeveledLine[] {
  return lines
    .map((line) => ({ ...line, centerY: line.y + line.height / 2 - slope * (line.x + line.width / 2) }))
    .sort((first, second) => first.centerY - second.centerY);
}

/** Returns 1 for lines that are level and side by side, down to 0 for lines of different rows. */
function measureAlignment(first: LeveledLine, second: LeveledLine): number {
  const overlap = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  if (overlap > Math.min(first.width, second.width) / 2) return 0;
  const tolerance = (ROW_TOLERANCE * (first.height + second.height)) / 2;
  const distance = Math.abs(first.centerY - second.centerY);
  return distance < tolerance ? 1 - distance / tolerance : 0;
}

function estimateSlope(lines: readonly TextLine[]): number {
  function scoreSlope(slope: number): number {
    const alignments = levelLines(lines, slope).map((line, index, leveledLines) => {
      const nextLine = leveledLines[index + 1];
      return nextLine ? measureAlignment(line, nextLine) : 0;
    });
    return sumBy(alignments, Number) * (1 - SLOPE_PENALTY * Math.abs(slope));
  }
  return findMaxBy(SLOPES, scoreSlope) ?? 0;
}

function joinLines(lines: LeveledLine[]): TextRow {
  const texts = lines.sort((first, second) => first.x - second.x).map((line) => line.text.trim());
  return {
    text: texts.join('  ').slice(0, MAX_ROW_LENGTH),
    height: Math.max(...lines.map((line) => line.height)),
  };
}

/** Rebuilds the printed rows, from top to bottom, also when the receipt is slightly tilted. */
export function groupIntoRows(lines: readonly TextLine[]): TextRow[] {
  const visibleLines = lines.filter((line) => line.text.trim() !== '');
  const groups: LeveledLine[][] = [];
  for (const line of levelLines(visibleLines, estimateSlope(visibleLines))) {
    const group = groups.at(-1);
    if (group?.every((other) => measureAlignment(line, other) > 0)) group.push(line);
    else groups.push([line]);
  }
  return groups.map(joinLines);
}
