import type { IconName } from '../Icon';

export interface DataFlow {
  icon: IconName;
  title: string;
  description: string;
}

/** Everything that leaves the phone. A new request to any server needs an entry. */
export const DATA_FLOWS: DataFlow[] = [
  {
    icon: 'map-pin',
    title: 'Venue addresses and the map',
    description:
      'A venue’s address goes to our server to place its pin, and the area you view goes there to load its streets. Neither is kept.',
  },
  {
    icon: 'navigation',
    title: 'Your location, if you allow it',
    description: 'Your position and the venue’s go to our server to work out the drive. Neither is kept.',
  },
  {
    icon: 'cloud-drizzle',
    title: 'Weather for outdoor gigs',
    description:
      'The venue’s position and the start time go to our server. It rounds the position to about 7 miles (11 km), asks its weather service about that area, and keeps the forecast for up to two hours.',
  },
  {
    icon: 'lock',
    title: 'Backup, with Premium',
    description:
      'Unless you turn it off, your records, settings, tax IDs and receipt photos go to our server, encrypted on this phone first. We can see their size and date, but we can’t read them. Your recovery code is never sent.',
  },
  {
    icon: 'hash',
    title: 'A random ID',
    description:
      'Each request to our server carries a random ID and, like anything online, your IP address. The server doesn’t record the address. It keeps a fingerprint of the ID only to find your backup.',
  },
  {
    icon: 'shopping-bag',
    title: 'Purchases',
    description: 'Apple or Google takes the payment and tells the app what you own. We never see your card.',
  },
  {
    icon: 'share',
    title: 'What you send yourself',
    description:
      'Invoices, exports, messages, directions and calendar events go to the app you pick. Your phone’s own iCloud or Google backup can include your records too.',
  },
];

interface Credit {
  title: string;
  subtitle: string;
  url: string;
}

export const CREDITS: Credit[] = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Streets, addresses, coasts and lakes · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'GeoNames', subtitle: 'Town names · CC BY 4.0', url: 'https://www.geonames.org' },
  {
    title: 'Natural Earth',
    subtitle: 'Country borders · Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  { title: 'US Census Bureau', subtitle: 'State borders · Public domain', url: 'https://www.census.gov' },
  {
    title: 'zipcodes',
    subtitle: 'US ZIP code locations · BSD',
    url: 'https://github.com/bluehive-health/zipcodes',
  },
  {
    title: 'Timezone Boundary Builder',
    subtitle: 'Time zones · ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { title: 'Open-Meteo.com', subtitle: 'Weather data · CC BY 4.0', url: 'https://open-meteo.com' },
  { title: 'MapLibre GL JS', subtitle: 'Map drawing · BSD 3-Clause', url: 'https://maplibre.org' },
  { title: 'Valhalla', subtitle: 'Drive times · MIT', url: 'https://github.com/valhalla/valhalla' },
  {
    title: 'Tesseract and tesseract-wasm',
    subtitle: 'Receipt reading · Apache 2.0, BSD 2-Clause',
    url: 'https://github.com/robertknight/tesseract-wasm',
  },
  { title: 'Feather', subtitle: 'Icons · MIT', url: 'https://feathericons.com' },
  {
    title: 'Typefaces',
    subtitle: 'Bricolage Grotesque, Inter Tight and JetBrains Mono · SIL Open Font License',
    url: 'https://openfontlicense.org',
  },
];
