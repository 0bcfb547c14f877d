export const colors = {
  screenBackground: '#0C0914',
  sheetBackground: '#171022',
  tabBarBackground: '#0D0A17',
  toastBackground: '#2B1E3F',
  stageBackground: '#000000',
  backdrop: '#000000',
  cardBackground: '#FFFFFF0F',
  borderDefault: '#FFFFFF1F',
  divider: '#FFFFFF14',
  trackBackground: '#4A4060',
  textPrimary: '#F7F1F6',
  textSecondary: '#BDB4CF',
  textPlaceholder: '#A198B5',
  onAccent: '#1C0A14',
  onHero: '#FFE3D0',
  heroButtonBackground: '#FFFFFF',
  accent: '#FF7A66',
  underline: '#FFAE4A',
  date: '#FFC27A',
  income: '#5BE3A4',
  expense: '#FF94AD',
  person: '#CFB0FF',
  song: '#6FD8FF',
  potential: '#A8A3B3',
  contacted: '#FFB020',
  booked: '#62A8FF',
  completed: '#3ED584',
  cancelled: '#A8A3B3',
};

export type ColorName = keyof typeof colors;

export const gradients = {
  accent: ['#FF9A3D', '#FF5A82'],
  hero: ['#3D1A52', '#7A1F57', '#B23C0E'],
  mark: ['#FFD0A0', '#FF7F9C'],
} as const;

export const backgroundGlows = {
  plum: { color: '#703098', opacity: 0.62 },
  ember: { color: '#CD5C28', opacity: 0.3 },
};

export const shadows = {
  hero: '0 10px 32px #FF5A822E',
  toast: '0 8px 24px #00000080',
};

/** The fill (15%) and border (28%) of a tinted badge. `colorName` must be an opaque color. */
export function getTint(colorName: ColorName) {
  return { backgroundColor: `${colors[colorName]}26`, borderColor: `${colors[colorName]}47` };
}

export function getAmountColor(amountCents: number): ColorName {
  return amountCents < 0 ? 'expense' : 'income';
}
