// Writes every app icon, the splash image and the notification icon to assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { APP_ICON_IDS, type AppIconId } from '@/lib/app-icons';

import * as gearStyles from './icons/gear-styles';
import * as printStyles from './icons/print-styles';
import * as stageStyles from './icons/stage-styles';
import { drawMark, type IconStyle, positionMark } from './icons/svg';

const ICON_STYLES: Record<AppIconId, IconStyle> = { ...stageStyles, ...gearStyles, ...printStyles };

interface ImageFormat {
  sizePixels: number;
  viewBox: string;
  isOpaque: boolean;
}

/** The App Store refuses an icon with an alpha channel. */
const STORE_ICON: ImageFormat = { sizePixels: 1024, viewBox: '0 0 100 100', isOpaque: true };
const PREVIEW: ImageFormat = { ...STORE_ICON, sizePixels: 264 };
/** 108 dp at xxxhdpi, of which a launcher displays the central 72 dp. */
const ADAPTIVE_LAYER: ImageFormat = { sizePixels: 432, viewBox: '-25 -25 150 150', isOpaque: false };
const SPLASH: ImageFormat = { sizePixels: 800, viewBox: '0 0 100 100', isOpaque: false };
const NOTIFICATION: ImageFormat = { ...SPLASH, sizePixels: 96 };

function writeImage(relativePath: string, content: string, { sizePixels, viewBox, isOpaque }: ImageFormat) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">
    ${content}
  </svg>`;
  const image = PNG.sync.read(new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
  const outputPath = path.join('assets', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  // PNG color type 2 is RGB and 6 is RGBA. Strategy 0 is zlib's default, which pngjs otherwise replaces with RLE.
  writeFileSync(outputPath, PNG.sync.write(image, { colorType: isOpaque ? 2 : 6, deflateStrategy: 0 }));
}

for (const iconId of APP_ICON_IDS) {
  const { background, foreground } = ICON_STYLES[iconId];
  writeImage(`app-icons/${iconId}/icon.png`, background + foreground, STORE_ICON);
  writeImage(`app-icons/${iconId}/preview.png`, background + foreground, PREVIEW);
  writeImage(`app-icons/${iconId}/background.png`, background, { ...ADAPTIVE_LAYER, isOpaque: true });
  writeImage(`app-icons/${iconId}/foreground.png`, foreground, ADAPTIVE_LAYER);
}
writeImage('monochrome-icon.png', positionMark(drawMark('#FFF'), 0.6), ADAPTIVE_LAYER);
writeImage('notification-icon.png', positionMark(drawMark('#FFF'), 0.92), NOTIFICATION);
writeImage('splash.png', stageStyles.encore.foreground, SPLASH);
