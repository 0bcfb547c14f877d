import { brandMark } from '@/theme/brand-mark';
import { colors, gradients } from '@/theme/colors';

import {
  defineBlur,
  defineGradient,
  drawAlongStrokes,
  drawMark,
  drawRepeated,
  fillCanvas,
  type IconStyle,
  MARK_PATH,
  positionMark,
  strokePath,
} from './svg';

export const encore: IconStyle = {
  background: `${defineGradient('dusk', ['#1E0F38', '#45175E', '#8E1F62', '#F2592B'], -5, 108)}
    ${fillCanvas('url(#dusk)')}`,
  foreground:
    defineGradient('mark', gradients.mark, 20, 150) +
    positionMark(drawMark('url(#mark)', colors.textPrimary), 0.7),
};

function drawNeonTube(path: string, color: string): string {
  return `<g filter="url(#halo)">${strokePath(path, color, 12)}</g>
    ${strokePath(path, color, 7.5)}${strokePath(path, '#FFF', 3)}`;
}

export const neon: IconStyle = {
  background: `<pattern id="bricks" width="25" height="25" patternUnits="userSpaceOnUse">
      <path d="M.6 .6h23.8v11.3h-23.8zM0 13.1h11.9v11.3h-11.9zM13.1 13.1h11.9v11.3h-11.9z" fill="#221330"/>
    </pattern>
    ${fillCanvas('#0D0714')}${fillCanvas('url(#bricks)')}`,
  foreground: `${defineBlur('halo', 6)}
    ${positionMark(drawNeonTube(brandMark.barsPath, '#FF2E9F') + drawNeonTube(brandMark.strikePath, '#1FD8FF'), 0.66)}`,
};

function drawBulbRow(length: number): string {
  const gapCount = Math.round(length / 11);
  const bulbs = drawRepeated(gapCount + 1, (index) => {
    const x = (index * length) / gapCount;
    return `<circle cx="${x}" r="4.6" fill="#FFA51F"/><circle cx="${x}" r="3.2" fill="#FFFBE0"/>`;
  });
  return strokePath(`M0 0H${length}`, '#4A0610', 15) + bulbs;
}

export const marquee: IconStyle = {
  background: `${fillCanvas('#C8142D')}
    ${drawRepeated(12, (index) => `<path d="M50 50l-15 -115h30z" fill="#E3303A" transform="rotate(${index * 30} 50 50)"/>`)}`,
  foreground: positionMark(drawAlongStrokes(drawBulbRow), 0.7),
};

const CURTAIN = `<path d="M-25 -25H36C34 20 22 48 7 62C12 76 14 100 14 125H-25z" fill="#C21833"/>
  ${strokePath('M24 -25C23 20 15 46 3 61C6 76 7 100 7 125M11 -25C11 20 7 44 -1 60M-8 -25V125', '#8A0C26', 3)}
  ${strokePath('M-25 66L7 62', '#F5C14E', 3)}`;

export const spotlight: IconStyle = {
  background: `${defineGradient('beam', ['#FFF6D6', '#FFD980'])}
    ${fillCanvas('#140F33')}
    <rect x="-25" y="78" width="150" height="47" fill="#2A1D4A"/>
    <path d="M42 -25h16L85 83H15z" fill="url(#beam)"/>
    <ellipse cx="50" cy="83" rx="35" ry="8.5" fill="#FFFBEA"/>
    <ellipse cx="49" cy="83" rx="17" ry="2.4" fill="#EBCF92"/>
    ${CURTAIN}<g transform="translate(100 0) scale(-1 1)">${CURTAIN}</g>`,
  foreground: positionMark(drawMark('#1B1240'), 0.44, 50, 56),
};

const MIRROR_COLORS = ['#F4F1FF', '#BDB4F2', '#DDF6FF', '#9F95E0', '#FFD6F2', '#CFC8FA', '#FFFFFF'];
const MIRROR_ROW_COUNT = 10;

/** A grid point of a sphere of radius 37, seen from the side. */
function projectMirrorCorner(rowIndex: number, columnIndex: number): string {
  const polarAngle = (rowIndex * Math.PI) / MIRROR_ROW_COUNT;
  const azimuth = (columnIndex * Math.PI) / MIRROR_ROW_COUNT;
  return `${50 - 37 * Math.sin(polarAngle) * Math.cos(azimuth)},${52 - 37 * Math.cos(polarAngle)}`;
}

function drawMirror(row: number, column: number): string {
  const corners = [
    projectMirrorCorner(row, column),
    projectMirrorCorner(row, column + 1),
    projectMirrorCorner(row + 1, column + 1),
    projectMirrorCorner(row + 1, column),
  ];
  const color = MIRROR_COLORS[(row * row + column * 3) % MIRROR_COLORS.length];
  return `<polygon points="${corners.join(' ')}" fill="${color}" stroke="#8C7FD6" stroke-width=".5"/>`;
}

function drawSparkle(x: number, y: number, scale: number): string {
  return `<path d="M0 -1Q0 0 1 0Q0 0 0 1Q0 0 -1 0Q0 0 0 -1" fill="#FFF" transform="translate(${x} ${y}) scale(${scale})"/>`;
}

export const disco: IconStyle = {
  background: `${defineGradient('club', ['#4A1BD1', '#E2319F'])}${fillCanvas('url(#club)')}
    ${strokePath('M50 -25V18', '#CFC8FA', 1.5)}
    ${drawSparkle(83, 19, 9)}${drawSparkle(14, 83, 6)}${drawSparkle(16, 18, 4)}`,
  foreground: `<circle cx="50" cy="52" r="37.3" fill="#8C7FD6"/>
    ${drawRepeated(MIRROR_ROW_COUNT, (row) => drawRepeated(MIRROR_ROW_COUNT, (column) => drawMirror(row, column)))}
    ${positionMark(drawMark('#25096B'), 0.5, 50, 52)}`,
};

export const synth: IconStyle = {
  background: `${defineGradient('sky', ['#0B0636', '#7A1391'], 0, 70)}
    ${defineGradient('sun', ['#FFE45C', '#FF8A3D', '#FF2E8B'], 12, 72)}
    ${fillCanvas('url(#sky)')}
    <circle cx="50" cy="46" r="35" fill="url(#sun)"/>
    ${drawRepeated(4, (index) => `<rect y="${49 + index * 5.4}" width="100" height="${0.9 + index * 0.55}" fill="url(#sky)"/>`)}
    <rect x="-25" y="71" width="150" height="54" fill="#0B0636"/>
    ${drawRepeated(6, (index) => strokePath(`M-25 ${71 + index * 3 + index * index * 1.4}h150`, '#25E0FF', 0.7))}
    ${drawRepeated(17, (index) => strokePath(`M${50 + (index - 8) * 9} 71L${50 + (index - 8) * 34} 125`, '#25E0FF', 0.7))}`,
  foreground: positionMark(strokePath(MARK_PATH, '#0B0636', 19) + drawMark('#FFF', '#25E0FF'), 0.5, 50, 47),
};
