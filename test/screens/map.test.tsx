import { act, screen } from '@testing-library/react-native';

import { MAP_LOAD_TIMEOUT_MS } from '@/components/map/MapView';
import type { MapPageProps } from '@/components/map/page/MapPage';
import type { VenueInput } from '@/lib/venue';
import { setManualPin } from '@/services/map/venue-locations';
import { getVenue } from '@/services/venues';
import { addVenue } from '@test/factories';
import { AUSTIN, AUSTIN_MATCH } from '@test/fakes/geocoding';
import { HOME_POSITION } from '@test/fakes/locator';
import { type FakeServer, startInProcessServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';

import { advanceTime, expectText, renderApp, tapControl, typeText } from './render-app';

// Jest has no WebView. These tests take the page's part, and test/browser/map.spec.ts runs the real one.
jest.mock('@/components/map/page/MapPage', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props: object) => <View testID="map-page" {...props} /> };
});

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = startInProcessServer();
  context = await createTestContext({ serverUrl: server.url });
});

afterEach(() => server.stopServer());

function getPageProps() {
  return screen.getByTestId('map-page').props as Required<MapPageProps>;
}

async function callFromPage(callback: (props: Required<MapPageProps>) => void) {
  await screen.findByTestId('map-page');
  act(() => void callback(getPageProps()));
  await advanceTime();
}

async function openMap() {
  await renderApp(context, '/venues');
  await tapControl('Map');
  await callFromPage((page) => page.onLoad());
}

async function openPinPicker(venueId: string) {
  await renderApp(context, `/venues/${venueId}`);
  await tapControl(/Tap to (place|move) the pin/);
  await callFromPage((page) => page.onLoad());
}

async function addPinnedVenue(overrides: Partial<VenueInput> = {}) {
  const venue = await addVenue(context, overrides);
  await setManualPin(context, venue.id, AUSTIN);
  return venue;
}

describe('the map', () => {
  test('shows the booked pin after its venue is set to booked', async () => {
    const { id } = await addPinnedVenue();
    await openMap();

    await callFromPage((page) => page.onOpenVenues([id]));
    await tapControl('Booked');
    await tapControl('Back');

    expect(getPageProps().pins).toMatchObject([{ id, status: 'booked' }]);
  });

  test('is filtered by its legend', async () => {
    await addPinnedVenue({ name: 'Copper Kettle', status: 'contacted' });
    await addPinnedVenue({ name: 'Harbor Hall' });
    await openMap();

    await tapControl('Contacted 1');

    expect(getPageProps().pins).toMatchObject([{ name: 'Copper Kettle' }]);
  });

  test('gives the page no venue name before it has loaded', async () => {
    await addPinnedVenue();
    await renderApp(context, '/venues');

    await tapControl('Map');

    expect((await screen.findByTestId('map-page')).props.pins).toEqual([]);
  });

  test('falls back to the list when the page does not load in time', async () => {
    await addPinnedVenue({ name: 'Harbor Hall' });
    await renderApp(context, '/venues');
    await tapControl('Map');

    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    await expectText('Map unavailable offline');
    await expectText('Harbor Hall');
  });

  test('lists the venues whose pin is missing or approximate', async () => {
    server.setReply('GET /geocode', { json: { ...AUSTIN_MATCH, matchPrecision: 'town' } });
    await addPinnedVenue({ name: 'Harbor Hall' });
    await addVenue(context, { address: 'Austin, TX' });
    await addVenue(context);
    await openMap();

    await tapControl('1 without a pin · 1 approximate');

    await expectText(/It has no address/);
    await expectText(/Only the town was found/);
    expect(screen.queryByText('Harbor Hall')).toBeNull();
  });
});

test('saving a venue does not wait for geocoding', async () => {
  server.setReply('GET /geocode', () => new Promise(() => undefined));
  await renderApp(context, '/venues/form');

  await typeText('Name', 'The Blue Heron');
  await typeText('Address', '100 Pecan St, Austin');
  await tapControl('Save venue');

  await expectText('No pin yet');
});

describe('the pin picker', () => {
  test('saves a pin that directions then lead to', async () => {
    await openPinPicker((await addVenue(context)).id);

    await callFromPage((page) => page.onCameraChange({ center: AUSTIN, zoom: 15, isMoving: false }));
    await tapControl('Save pin');
    await tapControl(/^Directions$/);

    expect(context.ports.externalApps.openedUrls).toEqual([expect.stringContaining('30.264%2C-97.748')]);
  });

  test('refuses a pin while the map is zoomed out', async () => {
    await openPinPicker((await addVenue(context)).id);

    await callFromPage((page) => page.onCameraChange({ center: AUSTIN, zoom: 4, isMoving: false }));
    await tapControl('Save pin');

    await expectText('Zoom in closer to place the pin.');
  });

  test('moves the map to the phone’s position', async () => {
    const { latitude, longitude } = HOME_POSITION;
    await openPinPicker((await addVenue(context)).id);

    await tapControl('I’m here now');

    expect(getPageProps().framing.bounds).toEqual([longitude, latitude, longitude, latitude]);
  });

  test('offers Undo after a pin is removed', async () => {
    const { id } = await addPinnedVenue();
    await openPinPicker(id);
    await tapControl('Remove my pin');
    await expectText('No pin');

    await tapControl('Undo');

    expect(await getVenue(context, id)).toMatchObject({ ...AUSTIN, pinPrecision: 'manual' });
  });
});
