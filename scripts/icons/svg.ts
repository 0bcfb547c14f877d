import { brandMark } from '@/theme/brand-mark';

/**
 * SVG fragments on a canvas whose visible square is 0 to 100. Android shifts and masks the layers, so
 * `background` covers -25 to 125, and `foreground` stays within 46 of the center.
 */
export interface IconStyle {
  background: string;
  foreground: string;
}

export interface Stroke {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

export const MARK_PATH = brandMark.barsPath + brandMark.strikePath;

/** The four bars, then the strike. */
export const MARK_STROKES: Stroke[] = [...MARK_PATH.matchAll(/M([\d.]+) (\d+)(?:V|L(\d+) )(\d+)/g)].map(
  ([, x1, y1, x2 = x1, y2]) => ({ x1: Number(x1), y1: Number(y1), x2: Number(x2), y2: Number(y2) }),
);

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function fillCanvas(paint: string): string {
  return `<rect x="-25" y="-25" width="150" height="150" fill="${paint}"/>`;
}

/** A vertical gradient through `colors`, from `top` to `bottom` in the coordinates of the shape it paints. */
export function defineGradient(id: string, colors: readonly string[], top = 0, bottom = 100): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${top}" y2="${bottom}">
    ${stops.join('')}
  </linearGradient>`;
}

export function defineBlur(id: string, radius: number): string {
  return `<filter id="${id}" x="-50%" y="-100%" width="200%" height="300%">
    <feGaussianBlur stdDeviation="${radius}"/>
  </filter>`;
}

export function strokePath(path: string, paint: string, width = brandMark.strokeWidth): string {
  return `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Scales `content`, which is drawn in the mark's coordinates, and puts its center at the given point. */
export function positionMark(content: string, scale: number, centerX = 50, centerY = 50): string {
  return `<g transform="translate(${centerX} ${centerY}) scale(${scale}) translate(-50 -50)">${content}</g>`;
}

/** The mark, with a gap between the strike and the bars. */
export function drawMark(barsPaint: string, strikePaint = barsPaint): string {
  return `<mask id="gap" maskUnits="userSpaceOnUse" x="-25" y="-25" width="150" height="150">
      ${fillCanvas('#FFF')}${strokePath(brandMark.strikePath, '#000', brandMark.strokeWidth + 5)}
    </mask>
    <g mask="url(#gap)">${strokePath(brandMark.barsPath, barsPaint)}</g>
    ${strokePath(brandMark.strikePath, strikePaint)}`;
}

/** Calls `drawStroke` for each stroke of the mark, in coordinates where it runs from 0 to `length` on x. */
export function drawAlongStrokes(drawStroke: (length: number, strokeIndex: number) => string): string {
  return MARK_STROKES.map(({ x1, y1, x2, y2 }, strokeIndex) => {
    const degrees = (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;
    const content = drawStroke(Math.hypot(x2 - x1, y2 - y1), strokeIndex);
    return `<g transform="translate(${x1} ${y1}) rotate(${degrees})">${content}</g>`;
  }).join('');
}
