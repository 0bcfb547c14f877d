import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/lib/calendar-date';
import { findControl, tapControls, typeText } from '@test/browser/preview';
import { answerTravelRequests, setStandInValue } from '@test/browser/travel-stand-ins';
import { NOW_MS } from '@test/fakes/device';

import { captureStates } from './capture';

const SHEET_ANIMATION_MS = 800;
const TONIGHT = '/bookings/booking-tonight';
const TONIGHT_FORM = '/bookings/edit?id=booking-tonight';

function denyPermission(name: string) {
  return async (page: Page) => {
    await answerTravelRequests(page);
    await setStandInValue(page, `permission-${name}`, 'denied');
  };
}

/** Opens the app again `delayMs` after noon, once it has stored the drive and the forecast. */
function reopenOffline(delayMs: number) {
  return async (page: Page) => {
    await waitForEstimate(page);
    await page.getByText(/71°F/).last().waitFor();
    await page.unrouteAll();
    await page.clock.setSystemTime(NOW_MS + delayMs);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
}

/** Playwright scrolls a sheet that is still sliding in, which would shift the screenshot. */
function tapAfterAnimations(...names: string[]) {
  return async (page: Page) => {
    for (const name of names) {
      await findControl(page, name).waitFor();
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      await tapControls(page, name);
    }
  };
}

function waitForEstimate(page: Page) {
  return page
    .getByText(/without traffic/)
    .last()
    .waitFor();
}

captureStates([
  { name: 'travel-hero', path: '/', beforeOpen: answerTravelRequests, prepare: waitForEstimate },
  { name: 'travel-hero-offline', path: '/' },
  { name: 'travel-hero-location-off', path: '/', beforeOpen: denyPermission('location') },
  {
    name: 'travel-hero-leave-now',
    path: '/',
    beforeOpen: answerTravelRequests,
    prepare: reopenOffline(6 * HOUR_MS + 15 * MINUTE_MS),
  },
  {
    name: 'travel-hero-started',
    path: '/',
    beforeOpen: answerTravelRequests,
    prepare: reopenOffline(9 * HOUR_MS),
  },
  {
    name: 'travel-hero-extreme',
    path: '/',
    dataSetName: 'extreme',
    beforeOpen: answerTravelRequests,
    prepare: waitForEstimate,
  },
  { name: 'travel-gig', path: TONIGHT, beforeOpen: answerTravelRequests, prepare: waitForEstimate },
  {
    name: 'travel-gig-indoor',
    path: '/bookings/booking-wedding',
    beforeOpen: answerTravelRequests,
    prepare: waitForEstimate,
  },
  { name: 'travel-gig-offline', path: TONIGHT },
  {
    name: 'travel-gig-cached',
    path: TONIGHT,
    beforeOpen: answerTravelRequests,
    prepare: reopenOffline(3.5 * HOUR_MS),
  },
  {
    name: 'travel-gig-location-off',
    path: TONIGHT,
    beforeOpen: denyPermission('location'),
    prepare: tapAfterAnimations('Location off'),
  },
  {
    name: 'travel-gig-extreme',
    path: TONIGHT,
    dataSetName: 'extreme',
    beforeOpen: answerTravelRequests,
    prepare: waitForEstimate,
  },
  {
    name: 'reminders-first-gig',
    path: '/bookings/new?date=2027-06-19',
    dataSetName: 'fresh',
    taps: ['Choose or add a venue'],
    async prepare(page) {
      await typeText(page, 'Find or add a venue', 'Copper Kettle');
      await tapControls(page, 'Add “Copper Kettle”', 'Save venue', 'Book gig');
      await page.getByText('Never miss a gig').waitFor();
    },
  },
  {
    name: 'travel-gig-far-off',
    path: '/bookings/new?venueId=venue-10&date=2027-09-04',
    beforeOpen: answerTravelRequests,
    taps: ['Book gig'],
    prepare: waitForEstimate,
  },
  { name: 'reminders-sheet', path: TONIGHT_FORM, taps: ['Reminders'] },
  {
    name: 'reminders-denied',
    path: TONIGHT_FORM,
    beforeOpen: denyPermission('notifications'),
    extraHeight: 400,
  },
  {
    name: 'reminders-inexact',
    path: TONIGHT_FORM,
    beforeOpen: (page) => setStandInValue(page, 'exact-alarms', false),
    taps: ['Reminders may be late'],
  },
  { name: 'calendar-export-calendars', path: TONIGHT, prepare: tapAfterAnimations('To calendar') },
  {
    name: 'calendar-export-fields',
    path: TONIGHT,
    prepare: tapAfterAnimations('To calendar', 'band@example.com'),
  },
  {
    name: 'calendar-export-fields-extreme',
    path: TONIGHT,
    dataSetName: 'extreme',
    prepare: tapAfterAnimations('To calendar', 'band@example.com'),
  },
  {
    name: 'calendar-export-done',
    path: TONIGHT,
    prepare: tapAfterAnimations('To calendar', 'Personal', 'Add to calendar'),
  },
  {
    name: 'calendar-export-update',
    path: TONIGHT,
    prepare: tapAfterAnimations('To calendar', 'Personal', 'Add to calendar', 'In calendar'),
  },
  {
    name: 'calendar-export-denied',
    path: TONIGHT,
    beforeOpen: denyPermission('calendar'),
    prepare: tapAfterAnimations('To calendar'),
  },
]);
