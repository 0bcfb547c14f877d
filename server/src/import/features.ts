import { type OsmElement } from './osm-file';

const PLACE_CATEGORY_KEYS = [
  'amenity',
  'tourism',
  'leisure',
  'club',
  'craft',
  'shop',
  'historic',
  'office',
  'building',
];
const MAX_OUTLINE_NODE_COUNT = 8;

/** What the geocoder keeps of an OSM element. A road has only `street`. */
export interface Feature {
  name?: string;
  category?: string;
  /** One number, or a list such as "530;532". */
  houseNumbers?: string;
  street?: string;
  town?: string;
  postcode?: string;
}

/** Returns undefined for an element that is not an address, a named place or a named road. */
export function parseFeature({ type, tags = {} }: OsmElement): Feature | undefined {
  if (type === 'way' && tags.highway && tags.name) return { street: tags.name };

  const category = PLACE_CATEGORY_KEYS.map((key) => tags[key]).find(Boolean);
  // An element on a corner may list both streets.
  const street = (tags['addr:street'] ?? tags['addr:place'])?.replace(/[;,].*/, '');
  const houseNumbers = street && tags['addr:housenumber'];
  if (!houseNumbers && !(tags.name && category)) return undefined;
  return {
    name: tags.name,
    category,
    houseNumbers,
    street,
    town: tags['addr:city'],
    postcode: tags['addr:postcode'],
  };
}

/** Returns the ids of the ways that locate a relation, or of the nodes that locate a way. */
export function listLocatingMemberIds(element: OsmElement): number[] {
  if (element.type === 'node') return [];
  if (element.type === 'relation') {
    return element.members
      .filter(({ type, role }) => type === 'way' && role !== 'inner')
      .map(({ ref }) => ref);
  }
  const nodeIds = [...new Set(element.refs)];
  // The average of a curved road's nodes is off the road.
  if (element.tags?.highway) return nodeIds.filter((_, index) => index === Math.floor(nodeIds.length / 2));
  const step = Math.ceil(nodeIds.length / MAX_OUTLINE_NODE_COUNT);
  return nodeIds.filter((_, index) => index % step === 0);
}
