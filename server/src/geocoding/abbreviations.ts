const STREET_TYPES = {
  alley: 'aly',
  avenue: 'ave',
  av: 'ave',
  boulevard: 'blvd',
  circle: 'cir',
  crescent: 'cres',
  court: 'ct',
  drive: 'dr',
  doctor: 'dr',
  expressway: 'expy',
  freeway: 'fwy',
  highway: 'hwy',
  lane: 'ln',
  parkway: 'pkwy',
  pky: 'pkwy',
  place: 'pl',
  plaza: 'plz',
  road: 'rd',
  square: 'sq',
  street: 'st',
  str: 'st',
  saint: 'st',
  terrace: 'ter',
  terr: 'ter',
  turnpike: 'tpke',
  trail: 'trl',
  wy: 'way',
};

const DIRECTIONS = {
  north: 'n',
  south: 's',
  so: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
};

const OTHER_WORDS = {
  first: '1st',
  second: '2nd',
  third: '3rd',
  fourth: '4th',
  fifth: '5th',
  sixth: '6th',
  seventh: '7th',
  eighth: '8th',
  ninth: '9th',
  tenth: '10th',
  eleventh: '11th',
  twelfth: '12th',
  centre: 'center',
  ctr: 'center',
  fort: 'ft',
  heights: 'hts',
  junior: 'jr',
  mount: 'mt',
  route: 'rte',
  rt: 'rte',
  theatre: 'theater',
};

const CANONICAL_WORDS = new Map(Object.entries({ ...STREET_TYPES, ...DIRECTIONS, ...OTHER_WORDS }));
const CANONICAL_STREET_TYPES = new Set(Object.values(STREET_TYPES));
const CANONICAL_DIRECTIONS = new Set(Object.values(DIRECTIONS));

export function canonicalizeWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

export function isStreetType(canonicalWord = ''): boolean {
  return CANONICAL_STREET_TYPES.has(canonicalWord);
}

/** Matches "Main St" and "Pennsylvania Ave NW". */
export function endsWithStreetType(canonicalWords: string[]): boolean {
  const endsWithDirection = CANONICAL_DIRECTIONS.has(canonicalWords.at(-1) ?? '');
  return isStreetType(canonicalWords.at(endsWithDirection ? -2 : -1));
}
