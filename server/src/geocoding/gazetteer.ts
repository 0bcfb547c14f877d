import {
  getCountryName,
  type Locality,
  readAreaNames,
  readTowns,
  readZipCenters,
  type Town,
} from './gazetteer-data';
import { normalizeWords } from './normalize';
import { calculateDistanceKm } from '../coordinates';

const POSTAL_TOWN_RADIUS_KM = 40;
const TOWN_KEY_ALIASES = new Map([
  ['newyorkcity', 'newyork'],
  ['nyc', 'newyork'],
  ['sf', 'sanfrancisco'],
  ['la', 'losangeles'],
]);

/** The towns, ZIP codes, regions and countries that are known without an import. */
interface Gazetteer {
  townsByKey: Map<string, Town[]>;
  zipCenters: Map<string, Locality>;
  /** An area code is a country ("US") or a region ("US.CA"). */
  areaCodesByName: Map<string, string[]>;
}

let gazetteer: Gazetteer | undefined;

/** Identifies a town name whatever its spacing: "La Grange" and "LaGrange" have one key. */
export function createTownKey(words: string[]): string {
  const key = words.join('');
  return TOWN_KEY_ALIASES.get(key) ?? key;
}

export function parseTownKey(townName: string): string {
  return createTownKey(normalizeWords(townName));
}

function indexTowns(zipCenters: Locality[]): Map<string, Town[]> {
  const zipCentersByKey = new Map<string, Locality[]>();
  for (const center of zipCenters) {
    const key = parseTownKey(center.town);
    zipCentersByKey.set(key, [...(zipCentersByKey.get(key) ?? []), center]);
  }

  const townsByKey = new Map<string, Town[]>();
  function addFirstOfRegion(key: string, town: Town): void {
    const namesakes = townsByKey.get(key) ?? [];
    if (!namesakes.some(({ regionCode }) => regionCode === town.regionCode))
      townsByKey.set(key, namesakes.concat(town));
  }

  for (const town of readTowns().sort((first, second) => second.population - first.population)) {
    const key = parseTownKey(town.town);
    const centers =
      zipCentersByKey.get(key)?.filter(({ regionCode }) => regionCode === town.regionCode) ?? [];
    // Of two towns with one name in a state, an address means the one whose ZIP codes have that name.
    const isPostalTown = centers.some((center) => calculateDistanceKm(center, town) <= POSTAL_TOWN_RADIUS_KM);
    if (isPostalTown || centers.length === 0) addFirstOfRegion(key, town);
  }
  // GeoNames omits towns of under 1,000 people, but most have a ZIP code.
  for (const [key, centers] of zipCentersByKey) {
    for (const { lat, lng, town, regionCode } of centers)
      addFirstOfRegion(key, { lat, lng, town, regionCode, population: 0 });
  }
  return townsByKey;
}

function buildGazetteer(): Gazetteer {
  const zipCenters = readZipCenters();
  const areaCodesByName = new Map<string, string[]>();
  for (const area of readAreaNames()) {
    const name = normalizeWords(area.name).join(' ');
    areaCodesByName.set(name, [...(areaCodesByName.get(name) ?? []), area.code]);
  }
  return {
    townsByKey: indexTowns(zipCenters),
    areaCodesByName,
    zipCenters: new Map(zipCenters.map((center) => [center.postcode, center])),
  };
}

/** The first call blocks for about two seconds, so an entry point makes it before it listens. */
export function loadGazetteer(): Gazetteer {
  gazetteer ??= buildGazetteer();
  return gazetteer;
}

/** Returns the largest town with this key in each region, largest first. */
export function findTowns(townKey: string): Town[] {
  return loadGazetteer().townsByKey.get(townKey) ?? [];
}

export function findZipCenter(postcode: string): Locality | undefined {
  return loadGazetteer().zipCenters.get(postcode);
}

export function findAreaCodes(words: string[]): string[] {
  return loadGazetteer().areaCodesByName.get(words.join(' ')) ?? [];
}

/** An empty `areaCodes` matches everywhere. */
export function isInArea(regionCode: string, areaCodes: string[]): boolean {
  return (
    areaCodes.length === 0 ||
    areaCodes.some((code) => regionCode === code || regionCode.startsWith(`${code}.`))
  );
}

/** Returns "Austin, TX 78701" in the United States, and "Berlin, Germany" elsewhere. */
export function formatLocality({ town, regionCode, postcode }: Omit<Locality, 'lat' | 'lng'>): string {
  const [country = '', region] = regionCode.split('.');
  return `${town}, ${country === 'US' ? region : getCountryName(country)} ${postcode ?? ''}`.trim();
}
