import { getMedian } from '../../statistics';
import type { TextLine } from '../text-line';

/** x and y, in pixels from the image's top left corner. */
type Corner = [number, number];

/** A line at any angle. The corners are named as the text is read. */
export interface TextQuad {
  text: string;
  topLeft: Corner;
  topRight: Corner;
  bottomLeft: Corner;
}

function measureDistance([firstX, firstY]: Corner, [secondX, secondY]: Corner): number {
  return Math.hypot(secondX - firstX, secondY - firstY);
}

/** Turns `quads` by their common angle, so that a tilted or sideways receipt has level rows. */
export function straightenQuads(quads: TextQuad[]): TextLine[] {
  // An upside-down line's angle is near π or -π, so the median is taken of the direction's components.
  const angles = quads.map(({ topLeft, topRight }) =>
    Math.atan2(topRight[1] - topLeft[1], topRight[0] - topLeft[0]),
  );
  const cosine = getMedian(angles.map(Math.cos));
  const sine = getMedian(angles.map(Math.sin));

  return quads.map(({ text, topLeft, topRight, bottomLeft }) => {
    const width = measureDistance(topLeft, topRight);
    const height = measureDistance(topLeft, bottomLeft);
    const centerX = (topRight[0] + bottomLeft[0]) / 2;
    const centerY = (topRight[1] + bottomLeft[1]) / 2;
    return {
      text,
      x: centerX * cosine + centerY * sine - width / 2,
      y: centerY * cosine - centerX * sine - height / 2,
      width,
      height,
    };
  });
}
