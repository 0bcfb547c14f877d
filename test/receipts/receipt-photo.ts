import { Resvg } from '@resvg/resvg-js';
import { encode } from 'jpeg-js';

import { html } from '@/lib/html';
import type { TextLine } from '@/lib/receipts/text-line';

import { RECEIPT_WIDTH } from './receipt-layout';

const FONT_FILES = {
  monospace: 'node_modules/@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
  proportional: 'node_modules/@expo-google-fonts/inter-tight/400Regular/InterTight_400Regular.ttf',
};
const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1600;
const PAPER_MARGIN = 50;
const JPEG_QUALITY = 70;

export interface PhotoConditions {
  tiltDegrees: number;
  /** The shadow covers the lower part of the photo. */
  shadowOpacity: number;
  inkOpacity: number;
  blurPixels: number;
  tableColor: string;
  grainOpacity: number;
  typeface: keyof typeof FONT_FILES;
}

const GOOD_CONDITIONS: PhotoConditions = {
  tiltDegrees: 0,
  shadowOpacity: 0,
  inkOpacity: 0.85,
  blurPixels: 0.5,
  tableColor: '#5b4330',
  grainOpacity: 0,
  typeface: 'proportional',
};

/** Draws `lines` as a JPEG photo of a paper receipt on a table. */
export function drawReceiptPhoto(lines: TextLine[], conditions: Partial<PhotoConditions> = {}): Buffer {
  const { tiltDegrees, shadowOpacity, inkOpacity, blurPixels, tableColor, grainOpacity, typeface } = {
    ...GOOD_CONDITIONS,
    ...conditions,
  };
  const textHeight = Math.max(0, ...lines.map((line) => line.y + line.height));
  const texts = lines.map(
    ({ text, x, y, height }) =>
      html`<text x="${x}" y="${y + height * 0.8}" font-size="${height}">${text}</text>`,
  );
  // prettier-ignore
  const svg = html`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
      <filter id="blur"><feGaussianBlur stdDeviation="${blurPixels}" /></filter>
      <linearGradient id="shadow" x2="0.4" y2="1">
        <stop offset="0.55" stop-opacity="0" />
        <stop offset="0.62" stop-opacity="${shadowOpacity}" />
      </linearGradient>
      <pattern id="grain" width="23" height="170" patternUnits="userSpaceOnUse">
        <path d="M4 0 Q12 60 3 170 M12 10 Q16 50 13 90 M19 60 Q16 120 20 165" fill="none" stroke="#402810"
              stroke-width="2.5" stroke-opacity="${grainOpacity}" />
      </pattern>
      <rect width="100%" height="100%" fill="${tableColor}" />
      <rect width="100%" height="100%" fill="url(#grain)" />
      <g transform="translate(${PHOTO_WIDTH / 2} ${PHOTO_HEIGHT / 2}) rotate(${tiltDegrees})
                    translate(${-RECEIPT_WIDTH / 2} ${-textHeight / 2})">
        <rect x="${-PAPER_MARGIN}" y="${-PAPER_MARGIN}" fill="#f1eee6"
              width="${RECEIPT_WIDTH + 2 * PAPER_MARGIN}" height="${textHeight + 2 * PAPER_MARGIN}" />
        <g filter="url(#blur)" fill-opacity="${inkOpacity}" word-spacing="${typeface === 'proportional' ? 6 : 0}">${texts}</g>
      </g>
      <rect width="100%" height="100%" fill="url(#shadow)" />
    </svg>`;
  const { pixels, width, height } = new Resvg(svg.markup, {
    font: { loadSystemFonts: false, fontFiles: [FONT_FILES[typeface]] },
  }).render();
  return encode({ data: pixels, width, height }, JPEG_QUALITY).data;
}
