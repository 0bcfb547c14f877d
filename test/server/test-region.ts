import { getGridPoint, OsmBuilder } from './osm-builder';
import { type OsmElement, type OsmTags } from '../../server/src/import/osm-file';

const AUSTIN = { lat: 30.264, lng: -97.748 };
const ROUND_ROCK = { lat: 30.506, lng: -97.68 };

/** The points of an invented street grid in Austin, Texas, and of one in Round Rock that no road joins to it. */
export const TEST_POINTS = {
  /** The Blue Heron, 100 Pecan Street, Austin, TX 78701. */
  blueHeron: getGridPoint(AUSTIN, 0, 0),
  /** 500 Pecan Street: 768 m east of the Blue Heron, on a road limited to 40 km/h. */
  pecan500: getGridPoint(AUSTIN, 0, 4),
  /** The two ends of a block of Cedar Street, which is one-way eastward. */
  cedarWest: getGridPoint(AUSTIN, 2, 1),
  cedarEast: getGridPoint(AUSTIN, 2, 2),
  /** Majestic Theatre, 713 Congress Avenue: a building outline. */
  majesticTheatre: getGridPoint(AUSTIN, 3.5, 1.2),
  /** Waterloo Amphitheater: a multipolygon without an address. */
  amphitheater: getGridPoint(AUSTIN, 4.5, 4.5),
  southCongress713: getGridPoint(AUSTIN, 0.5, 5),
  /** Café O'Malley, 20 and 22 East 6th Street. */
  cafe: getGridPoint(AUSTIN, 1, 2.5),
  roundRockPecan100: getGridPoint(ROUND_ROCK, 0, 0),
  /** 5 km west of the nearest road. */
  outsideRoads: getGridPoint(AUSTIN, 0, -26),
};

export const AUSTIN_TILE_PATH = '/tiles/14/3743/6745';

function createStreetTags(name: string): OsmTags {
  return { highway: 'residential', maxspeed: '40', oneway: name === 'Cedar Street' ? 'yes' : 'no', name };
}

function createAddressTags(houseNumber: string, street: string): OsmTags {
  return { 'addr:housenumber': houseNumber, 'addr:street': street };
}

export function buildAustinElements(): OsmElement[] {
  const builder = new OsmBuilder();
  const rows = [
    'Pecan Street',
    'East 6th Street',
    'Cedar Street',
    'Houston Street',
    'Elm Street',
    'Ash Street',
  ];
  const columns = [
    'Lavaca Avenue',
    'Congress Avenue',
    'Brazos Avenue',
    'Trinity Avenue',
    'Sabine Avenue',
    'South Congress Avenue',
  ];
  builder.addStreetGrid(AUSTIN, rows.map(createStreetTags), columns.map(createStreetTags));

  builder.addNode(TEST_POINTS.blueHeron, {
    ...createAddressTags('100', 'Pecan Street'),
    'addr:city': 'Austin',
    'addr:postcode': '78701',
    amenity: 'bar',
    name: 'The Blue Heron',
  });
  builder.addNode(TEST_POINTS.pecan500, createAddressTags('500', 'Pecan Street'));
  builder.addNode(TEST_POINTS.southCongress713, createAddressTags('713', 'South Congress Avenue'));
  builder.addNode(TEST_POINTS.cafe, {
    ...createAddressTags('20;22', 'East 6th Street'),
    amenity: 'cafe',
    name: "Café O'Malley",
  });
  builder.addOutline(TEST_POINTS.majesticTheatre, {
    ...createAddressTags('713', 'Congress Avenue'),
    amenity: 'theatre',
    name: 'Majestic Theatre',
  });
  builder.addMultipolygon(builder.addOutline(TEST_POINTS.amphitheater), {
    leisure: 'park',
    name: 'Waterloo Amphitheater',
  });
  for (const branch of [getGridPoint(AUSTIN, 0, 1), getGridPoint(AUSTIN, 5, 5)]) {
    builder.addNode(branch, { amenity: 'restaurant', name: 'Taco Depot' });
  }
  return builder.elements;
}

export function buildRoundRockElements(): OsmElement[] {
  const builder = new OsmBuilder(10_000);
  const rows = ['Pecan Street', 'Liberty Street', 'Milam Street'];
  const columns = ['Mays Avenue', 'Lampasas Avenue', 'Sheppard Avenue'];
  builder.addStreetGrid(ROUND_ROCK, rows.map(createStreetTags), columns.map(createStreetTags));
  builder.addNode(TEST_POINTS.roundRockPecan100, createAddressTags('100', 'Pecan Street'));
  return builder.elements;
}
