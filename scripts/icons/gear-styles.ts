import { brandMark } from '@/theme/brand-mark';

import {
  defineGradient,
  drawAlongStrokes,
  drawMark,
  drawRepeated,
  fillCanvas,
  type IconStyle,
  MARK_PATH,
  MARK_STROKES,
  positionMark,
  type Stroke,
  strokePath,
} from './svg';

export const vinyl: IconStyle = {
  background: fillCanvas('#FFC531'),
  foreground: `<circle cx="50" cy="50" r="43" fill="#141216"/>
    <path d="M50 50L70.5 14.5A41 41 0 0 1 85.5 29.5zM50 50L29.5 85.5A41 41 0 0 1 14.5 70.5z" fill="#45414B"/>
    ${drawRepeated(5, (index) => `<circle cx="50" cy="50" r="${27 + index * 3}" fill="none" stroke="#2A272E" stroke-width=".7"/>`)}
    <circle cx="50" cy="50" r="23.5" fill="#E8402A"/>
    ${positionMark(drawMark('#FFF6E3'), 0.34)}`,
};

function drawReel(centerX: number): string {
  return `<circle cx="${centerX}" cy="47" r="7" fill="#23202E"/>
    <circle cx="${centerX}" cy="47" r="3.8" fill="none" stroke="#FFF4DC" stroke-width="2" stroke-dasharray="2.4 1.58"/>`;
}

export const mixtape: IconStyle = {
  background: fillCanvas('#FF8FB1'),
  foreground: `<g transform="rotate(-8 50 50)">
    <rect x="11" y="24" width="78" height="52" rx="6" fill="#23202E"/>
    <rect x="15" y="28" width="70" height="37" rx="3" fill="#FFF4DC"/>
    <path d="M15 41h17v4H15zM68 41h17v4H68z" fill="#FFB62E"/>
    <path d="M15 45h17v4H15zM68 45h17v4H68z" fill="#F4552F"/>
    <path d="M15 49h17v4H15zM68 49h17v4H68z" fill="#1FA7A0"/>
    ${drawReel(26)}${drawReel(74)}
    <path d="M29 76l3 -8h36l3 8z" fill="#4B4660"/>
    ${drawRepeated(4, (index) => `<circle cx="${38 + index * 8}" cy="72" r="1.5" fill="#23202E"/>`)}
    ${positionMark(drawMark('#23202E', '#F4552F'), 0.31, 50, 46.5)}
  </g>`,
};

function drawKnob(index: number): string {
  return `<g transform="translate(${26 + index * 16} 15) rotate(${index * 62 - 60})">
    <circle r="5.2" fill="#1A1512"/>${strokePath('M0 -1.2V-4', '#FFF3D1', 1.3)}
  </g>`;
}

export const amp: IconStyle = {
  background: `<pattern id="grille" width="6.25" height="6.25" patternUnits="userSpaceOnUse">
      <path d="M0 0h3.125v3.125H0zM3.125 3.125h3.125v3.125h-3.125z" fill="#382E26"/>
    </pattern>
    ${defineGradient('panel', ['#F6D98A', '#C8963B'], 0, 26)}
    ${fillCanvas('#211A16')}${fillCanvas('url(#grille)')}
    <rect x="-25" y="-25" width="150" height="51" fill="url(#panel)"/>
    ${strokePath('M-25 26h150', '#FFF3D1', 1.6)}
    ${drawRepeated(4, drawKnob)}`,
  foreground: `${defineGradient('brass', ['#FFF6DA', '#E5B554'])}
    ${positionMark(strokePath(MARK_PATH, '#0D0A08', 16), 0.54, 50, 62.8)}
    ${positionMark(drawMark('url(#brass)'), 0.54, 50, 62)}`,
};

const PICK_PATH = 'M50 14C69 14 85 20 85 35C85 53 63 89 50 89S15 53 15 35C15 20 31 14 50 14z';

export const pick: IconStyle = {
  background: `${fillCanvas('#9FE6D2')}
    ${drawRepeated(6, (index) => strokePath(`M-25 ${17.5 + index * 13}h150`, '#5DB5A2', 0.7 + index * 0.3))}`,
  foreground: `${defineGradient('celluloid', ['#FF7A3D', '#D91F3D'], 14, 89)}
    <path d="${PICK_PATH}" fill="#14594F" opacity=".3" transform="translate(1.5 2.5)"/>
    <path d="${PICK_PATH}" fill="url(#celluloid)"/>
    ${positionMark(drawMark('#FFF8EA'), 0.44, 50, 45)}`,
};

const LED_COLORS = ['#FF4545', '#FF4545', '#FFC42E', '#FFC42E', ...Array<string>(6).fill('#35E57A')];

/** A column of segments, of which those along the bar are lit. */
function drawLedColumn({ x1, y1, y2 }: Stroke): string {
  return LED_COLORS.map((color, index) => {
    const centerY = 5 + index * 10;
    const isLit = centerY >= y1 - 5 && centerY <= y2 + 5;
    return `<rect x="${x1 - 7.5}" y="${centerY - 4}" width="15" height="8" rx="1.6" fill="${isLit ? color : '#1B2422'}"/>`;
  }).join('');
}

export const levels: IconStyle = {
  background: fillCanvas('#080C0B'),
  foreground: positionMark(
    `${MARK_STROKES.slice(0, -1).map(drawLedColumn).join('')}
    ${strokePath(brandMark.strikePath, '#080C0B', 14)}${strokePath(brandMark.strikePath, '#FFF', 8)}`,
    0.72,
  ),
};

const TAPE_COLORS = ['#FF4FA3', '#C8F531', '#FF8A1F', '#2FD3F5', '#F7F5EE'];

function drawTapeStrip(length: number, strokeIndex: number): string {
  const path = `M-5 -7H${length + 4}l2 3l-2.5 2.5l3 3l-2.5 2.5l1 3H-4l-2 -2.5l2.5 -3l-3 -3l2.5 -2.5z`;
  return `<path d="${path}" stroke="#000" stroke-width="2.5" stroke-linejoin="round" opacity=".35"/>
    <path d="${path}" fill="${TAPE_COLORS[strokeIndex]}"/>
    <path d="M-3 -3.5H${length + 3}M-3 0H${length + 3}M-3 3.5H${length + 3}" stroke="#000" stroke-width=".5" opacity=".1"/>`;
}

export const gaffer: IconStyle = {
  background: `${fillCanvas('#2C2B33')}
    ${drawRepeated(7, (index) => strokePath(`M-25 ${index * 22 - 5}h150`, '#1B1A20', 1))}
    ${strokePath('M74 -5v22M12 17v22M90 61v22M26 83v22', '#1B1A20', 1)}`,
  foreground: `<g transform="rotate(-5 50 50)">${positionMark(drawAlongStrokes(drawTapeStrip), 0.7)}</g>`,
};
