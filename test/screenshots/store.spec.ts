import type { Page } from '@playwright/test';

import type { Purchases } from '@/lib/billing/purchases';
import type { PurchaseOutcome } from '@/ports/billing';

import { captureStates } from './capture';

/** Returns a `beforeOpen` that stores `value` for the instant billing of the fresh install. */
function presetBilling(key: string, value: string) {
  const item = { key: `showtally-fresh-billing.${key}`, value };
  return (page: Page) => page.addInitScript(({ key, value }) => localStorage.setItem(key, value), item);
}

function presetOutcome(outcome: PurchaseOutcome) {
  return presetBilling('instant-outcome', outcome);
}

function presetPurchases(purchases: Partial<Purchases>) {
  return presetBilling('instant-purchases', JSON.stringify(purchases));
}

/** The extreme data set buys Business while it is generated. */
async function refundExtremeInstall(page: Page) {
  await page.evaluate(() =>
    localStorage.setItem('showtally-extreme-billing.instant-purchases', '{"business":"revoked"}'),
  );
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

const UPGRADE = { path: '/upgrade?feature=venues', dataSetName: 'fresh' } as const;
const INVOICES_PATH = '/upgrade?feature=invoices';

captureStates([
  { ...UPGRADE, name: 'upgrade-limit' },
  { ...UPGRADE, name: 'upgrade-whole', path: '/upgrade', extraHeight: 900 },
  { ...UPGRADE, name: 'upgrade-invoices', path: INVOICES_PATH },
  {
    ...UPGRADE,
    name: 'upgrade-premium',
    path: INVOICES_PATH,
    beforeOpen: presetPurchases({ premium: 'owned' }),
  },
  { name: 'upgrade-business', path: '/upgrade' },
  { ...UPGRADE, name: 'upgrade-pending', beforeOpen: presetOutcome('pending'), taps: ['Get Premium'] },
  { ...UPGRADE, name: 'upgrade-cancelled', beforeOpen: presetOutcome('cancelled'), taps: ['Get Premium'] },
  { ...UPGRADE, name: 'upgrade-refused', beforeOpen: presetOutcome('refused'), taps: ['Get Premium'] },
  { ...UPGRADE, name: 'upgrade-offline', beforeOpen: presetOutcome('offline') },
  { ...UPGRADE, name: 'upgrade-unavailable', beforeOpen: presetOutcome('unavailable') },
  { ...UPGRADE, name: 'upgrade-nothing-to-restore', taps: ['Restore purchases'] },
  { ...UPGRADE, name: 'upgrade-refunded-extreme', dataSetName: 'extreme', prepare: refundExtremeInstall },
  { name: 'plan-free', path: '/settings', dataSetName: 'fresh' },
  { name: 'plan-purchased', path: '/settings', dataSetName: 'fresh', taps: ['Upgrade', 'Get Premium'] },
  { name: 'plan-refunded-extreme', path: '/settings', dataSetName: 'extreme', prepare: refundExtremeInstall },
  { name: 'app-icon', path: '/settings/app-icon', dataSetName: 'fresh', taps: ['Vinyl'] },
  { name: 'app-icon-extreme', path: '/settings/app-icon', dataSetName: 'extreme' },
  { name: 'about', path: '/settings/about', dataSetName: 'fresh', extraHeight: 1000 },
]);
