import { expect, type Page, test } from '@playwright/test';

import type { Reminder } from '@/lib/reminders/reminder';

import { openPreview, tapControls } from './preview';
import { answerTravelRequests } from './travel-stand-ins';

async function listTonightsReminderKinds(page: Page) {
  const json = await page.evaluate(() => localStorage.getItem('showtally-sample-reminders'));
  const reminders: Reminder[] = JSON.parse(json ?? '[]');
  return reminders.filter(({ recordId }) => recordId === 'booking-tonight').map(({ kind }) => kind);
}

test('a reminder that is switched off in the form leaves the schedule', async ({ page }) => {
  await answerTravelRequests(page);
  await openPreview(page, '/bookings/edit?id=booking-tonight');
  await expect.poll(() => listTonightsReminderKinds(page)).toEqual(['arrival', 'leaveNow', 'wrapUp']);

  await tapControls(page, 'Reminders', /^Wrap up$/, 'Done', 'Save gig');

  await expect.poll(() => listTonightsReminderKinds(page)).toEqual(['arrival', 'leaveNow']);
});

test('a tap on a reminder opens its gig while the app is running', async ({ page }) => {
  await openPreview(page, '/venues');
  await expect.poll(() => listTonightsReminderKinds(page)).toContain('arrival');

  await page.evaluate('tapReminder(0)');

  await expect(page).toHaveURL('/bookings/booking-tonight');
});
