import {
  drawAlongStrokes,
  drawMark,
  drawRepeated,
  fillCanvas,
  type IconStyle,
  MARK_PATH,
  positionMark,
  strokePath,
} from './svg';

const TICKET_PATH = `M16 27H84a4 4 0 0 0 4 4V44a6 6 0 0 0 0 12V69a4 4 0 0 0 -4 4
  H16a4 4 0 0 0 -4 -4V56a6 6 0 0 0 0 -12V31a4 4 0 0 0 4 -4z`;

function drawTicketStar(index: number): string {
  return `<path d="M0 -3.4L2 2.8L-3.2 -1H3.2L-2 2.8z" fill="#E2372B" transform="translate(75.5 ${38 + index * 12})"/>`;
}

export const ticket: IconStyle = {
  background: fillCanvas('#1D4FE0'),
  foreground: `<path d="${TICKET_PATH}" fill="#FF6A4D" transform="rotate(8 50 50)"/>
    <g transform="rotate(-14 50 50)">
      <path d="${TICKET_PATH}" fill="#FFEFC7"/>
      <path d="M68 28V73" stroke="#1B2A6B" stroke-width="1" stroke-dasharray="2 2.2"/>
      ${drawRepeated(3, drawTicketStar)}
      ${positionMark(drawMark('#1B2A6B', '#E2372B'), 0.38, 43, 50)}
    </g>`,
};

/** Several thin, broken passes make one stroke of chalk. */
function drawChalkStroke(length: number, strokeIndex: number): string {
  const color = strokeIndex === 4 ? '#FFE27A' : '#F5F7F0';
  return drawRepeated(7, (passIndex) => {
    const phase = passIndex * 2.4 + strokeIndex;
    const y = (passIndex - 3) * 1.3;
    return `<path d="M${2.5 * Math.sin(phase) - 2} ${y}Q${length / 2} ${y + Math.cos(phase) - 1.5} ${length + 2 + 3 * Math.cos(phase * 2)} ${y * 0.8}"
      fill="none" stroke="${color}" stroke-width="1.9" stroke-linecap="round" opacity=".85"
      stroke-dasharray="${23 + passIndex * 5} 3 1 2.5" stroke-dashoffset="${phase * 9}"/>`;
  });
}

export const chalk: IconStyle = {
  background: `${fillCanvas('#1F4A3E')}
    <g opacity=".04">${strokePath('M4 34Q40 6 88 16M14 66Q52 40 98 46', '#FFF', 19)}</g>
    <rect x="-25" y="88" width="150" height="37" fill="#A8692F"/>
    <rect x="-25" y="88" width="150" height="2.5" fill="#D89A55"/>
    <rect x="60" y="84" width="17" height="4" rx="1.2" fill="#F5F7F0"/>`,
  foreground: positionMark(drawAlongStrokes(drawChalkStroke), 0.64, 50, 45),
};

const EXTRUSION_COLORS = ['#1D7F86', '#B8321F', '#EE6A1F', '#F9B02B'];
const EXTRUSION_STEP_COUNT = 96;

/** One copy of the mark along its diagonal extrusion, farthest first. */
function drawExtrusionStep(stepIndex: number): string {
  const offset = (EXTRUSION_STEP_COUNT - stepIndex) / 4;
  const color = EXTRUSION_COLORS[Math.floor((stepIndex * EXTRUSION_COLORS.length) / EXTRUSION_STEP_COUNT)];
  return `<g color="${color}" transform="translate(${offset} ${offset})">${strokePath(MARK_PATH, 'currentColor', 16)}</g>`;
}

export const groove: IconStyle = {
  background: fillCanvas('#FBE8C4'),
  foreground: positionMark(
    drawRepeated(EXTRUSION_STEP_COUNT, drawExtrusionStep) +
      strokePath(MARK_PATH, '#3D1A0E', 16) +
      drawMark('#FFF8E8'),
    0.6,
    43,
    43,
  ),
};

export const score: IconStyle = {
  background: `${fillCanvas('#FFF')}
    ${drawRepeated(5, (index) => strokePath(`M-25 ${26 + index * 12}h150`, '#C9C6CF', 0.9))}`,
  foreground: positionMark(drawMark('#121016'), 0.66),
};
