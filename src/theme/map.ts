import { colors } from './colors';
import { radii } from './layout';

export const mapColors = {
  land: '#1F182E',
  water: colors.screenBackground,
  coast: '#2E2C54',
  countryBorder: '#6A5A92',
  stateBorder: '#4E4270',
  countyBorder: '#2D2541',
  townGlow: '#6A35B0',
  highway: '#6E5A8E',
  mainRoad: '#4E426B',
  street: '#3A3152',
  path: '#2A223D',
  cityLabel: '#EBE4F7',
  townLabel: '#A59BC0',
  pinBorder: '#FFFFFF',
  creditBackground: `${colors.screenBackground}CC`,
  scrim: `${colors.screenBackground}73`,
  fanBackground: `${colors.sheetBackground}F0`,
};

export const mapFontSizes = { credit: 11, town: 12, city: 16, venue: 13 };

export const markerShadow = '0 2px 8px #000000A6';

/** An opaque control or card that lies on the map. */
export const mapOverlay = {
  backgroundColor: colors.sheetBackground,
  borderColor: colors.borderDefault,
  borderWidth: 1,
  borderRadius: radii.card,
  boxShadow: '0 4px 16px #00000059',
};
