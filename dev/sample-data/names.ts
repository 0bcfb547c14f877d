import { getCyclicItem } from './random';

// The towns are real. The venues, people and shops are invented.

export const TOWNS = [
  { name: 'Portland, OR', latitude: 45.523, longitude: -122.676 },
  { name: 'Salem, OR', latitude: 44.943, longitude: -123.035 },
  { name: 'McMinnville, OR', latitude: 45.21, longitude: -123.199 },
  { name: 'Astoria, OR', latitude: 46.18, longitude: -123.831 },
  { name: 'Bend, OR', latitude: 44.058, longitude: -121.315 },
  { name: 'Eugene, OR', latitude: 44.052, longitude: -123.087 },
  { name: 'Hood River, OR', latitude: 45.7, longitude: -121.521 },
  { name: 'Corvallis, OR', latitude: 44.565, longitude: -123.262 },
  { name: 'Olympia, WA', latitude: 47.038, longitude: -122.901 },
  { name: 'Newport, OR', latitude: 44.637, longitude: -124.045 },
  { name: 'Sisters, OR', latitude: 44.291, longitude: -121.549 },
  { name: 'Tillamook, OR', latitude: 45.456, longitude: -123.844 },
];

const VENUE_NAMES = [
  'The Lantern Room',
  'Copper Kettle',
  'Alder Creek Winery',
  'Harbor Hall',
  'Old Mill Taproom',
  'Riverside Market',
  'Summit Lodge',
];
const VENUE_PREFIXES = [
  'Pine Street',
  'Blue Heron',
  'Foxglove',
  'Juniper',
  'Black Walnut',
  'Tin Roof',
  'Moonflower',
  'Driftwood',
  'Red Barn',
  'Kingfisher',
  'Larkspur',
  'Ironwood',
  'Saltgrass',
  'Huckleberry',
  'North Fork',
  'Velvet Antler',
  'Marigold',
  'Cobblestone',
  'Sawtooth',
  'Wild Plum',
  'Brass Compass',
  'Painted Hill',
  'Silver Fir',
  'Osprey',
  'Thimbleberry',
  'Crooked Oak',
  'Steelhead',
  'Magpie',
  'Long Meadow',
  'Whistle Stop',
  'Green Gable',
];
const VENUE_TYPES = [
  'Social',
  'Brewing',
  'Theater',
  'Cider House',
  'Tavern',
  'Ballroom',
  'Café',
  'Gardens',
  'Lounge',
  'Grange',
  'Vineyard',
  'Music Hall',
  'Saloon',
];

const FIRST_NAMES = [
  'Dana',
  'Marcus',
  'Priya',
  'Theo',
  'Inés',
  'Wes',
  'Naomi',
  'Caleb',
  'Jo',
  'Renée',
  'Omar',
  'Lucy',
  'Felix',
  'Greta',
  'Andre',
  'Mei',
  'Silas',
];
const LAST_NAMES = [
  'Reyes',
  'Oyelaran',
  'Nair',
  'Lindqvist',
  'Duarte',
  'Holloway',
  'Feld',
  'Brandt',
  'Tanaka',
  'Boudreaux',
  'Haddad',
  'O’Neill',
  'Marsh',
  'Kowalski',
  'Pike',
  'Chen',
  'Abbott',
  'Quinn',
  'Vance',
];

export function getVenueName(index: number): string {
  const offset = index - VENUE_NAMES.length;
  return (
    VENUE_NAMES[index] ?? `${getCyclicItem(VENUE_PREFIXES, offset)} ${getCyclicItem(VENUE_TYPES, offset)}`
  );
}

export function getPersonDetails(index: number) {
  return {
    name: `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_NAMES, index)}`,
    phone: `(503) 555-01${String(index % 100).padStart(2, '0')}`,
    email: `${getCyclicItem(LAST_NAMES, index).replace(/\W/g, '').toLowerCase()}@example.com`,
  };
}
