import type { Page } from '@playwright/test';

import { captureStates } from './capture';
import { addVenue, answerGeocodeRequests, blockBasemap, waitForMap } from '../browser/map-preview';
import { tapControls } from '../browser/preview';

const MAP_TAB = /^Map$/;
const VENUE_NAMES = [
  'The Blue Heron',
  'Majestic Theatre',
  'Café O’Malley',
  'Waterloo Amphitheater and Gardens',
  'Cedar Hall',
  'The Pecan',
  'Sixth Street Social',
];

async function openVenuesAtOnePoint(page: Page, venueCount: number) {
  for (const name of VENUE_NAMES.slice(0, venueCount)) await addVenue(page, name, 'Austin, TX');
  await tapControls(page, MAP_TAB, `${venueCount} venues:`);
  await waitForMap(page);
}

const MAP = { path: '/venues', taps: [MAP_TAB], prepare: waitForMap };
const ONE_POINT = { path: '/venues', beforeOpen: answerGeocodeRequests };
const PICKER = { path: '/map/pin-picker?venueId=venue-7', prepare: waitForMap };

captureStates([
  { ...MAP, name: 'map' },
  { ...MAP, name: 'map-filtered', taps: [MAP_TAB, /^Booked \d/] },
  { ...MAP, name: 'map-town', taps: [MAP_TAB, /^\d\d venues:/] },
  { ...MAP, name: 'map-empty', dataSetName: 'fresh' },
  { ...MAP, name: 'map-extreme', dataSetName: 'extreme' },
  {
    name: 'map-no-pins',
    path: '/venues',
    dataSetName: 'fresh',
    async prepare(page) {
      await addVenue(page, 'The Blue Heron', 'Austin, TX');
      await tapControls(page, MAP_TAB);
      await waitForMap(page);
    },
  },
  { ...ONE_POINT, name: 'map-fan', dataSetName: 'fresh', prepare: (page) => openVenuesAtOnePoint(page, 5) },
  { ...ONE_POINT, name: 'map-venue-menu', prepare: (page) => openVenuesAtOnePoint(page, 7) },
  { name: 'map-unavailable', path: '/venues', taps: [MAP_TAB], beforeOpen: blockBasemap },
  { name: 'map-review', path: '/map/review' },
  { name: 'map-review-empty', path: '/map/review', dataSetName: 'fresh' },
  { name: 'map-review-extreme', path: '/map/review', dataSetName: 'extreme' },
  { ...PICKER, name: 'map-picker' },
  { ...PICKER, name: 'map-picker-exact', path: '/map/pin-picker?venueId=venue-0' },
  { ...PICKER, name: 'map-picker-extreme', dataSetName: 'extreme' },
  { ...PICKER, name: 'map-picker-located', taps: ['I’m here now'] },
  { name: 'map-picker-unavailable', path: PICKER.path, beforeOpen: blockBasemap },
  { name: 'map-picker-missing', path: '/map/pin-picker?venueId=deleted' },
]);
