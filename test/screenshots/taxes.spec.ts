import { test } from '@playwright/test';

import { captureStates } from './capture';
import { openPrintedDocument } from '../browser/documents';
import { openPreview, tapControls, typeText } from '../browser/preview';

captureStates([
  { name: 'tax-year', path: '/taxes/year', extraHeight: 900 },
  { name: 'tax-year-settled', path: '/taxes/year?year=2026' },
  { name: 'tax-year-empty', path: '/taxes/year?year=2020' },
  { name: 'tax-year-locked', path: '/taxes/year', dataSetName: 'fresh' },
  { name: 'tax-year-extreme', path: '/taxes/year', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'tax-unsettled', path: '/taxes/unsettled' },
  { name: 'tax-line-receipts', path: '/taxes/line?lineId=1' },
  { name: 'tax-line-car', path: '/taxes/line?lineId=9' },
  { name: 'tax-line-extreme', path: '/taxes/line?lineId=11', dataSetName: 'extreme' },
  { name: 'mileage-rates', path: '/taxes/mileage-rates', dataSetName: 'fresh' },
  {
    name: 'mileage-rate-form',
    path: '/taxes/mileage-rates',
    dataSetName: 'fresh',
    taps: ['Add a rate', 'Save rate'],
  },
  { name: 'exports', path: '/taxes/exports?month=2027-05' },
  { name: 'exports-range', path: '/taxes/exports?year=2026', taps: ['Range'] },
  { name: 'exports-empty', path: '/taxes/exports?year=2020' },
  { name: 'exports-locked', path: '/taxes/exports', dataSetName: 'fresh' },
  { name: 'contractors', path: '/taxes/contractors' },
  { name: 'contractors-export', path: '/taxes/contractors?year=2026', taps: ['Export 2026'] },
  { name: 'contractors-empty', path: '/taxes/contractors?year=2020' },
  { name: 'contractors-locked', path: '/taxes/contractors', dataSetName: 'fresh' },
  { name: 'contractors-extreme', path: '/taxes/contractors', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'contractors-threshold-form', path: '/taxes/threshold-form' },
  { name: 'contractors-tax-id-form', path: '/people/person-0', taps: ['Tax ID'] },
  { name: 'invoices', path: '/invoices' },
  { name: 'invoices-all', path: '/invoices', taps: ['All ·'] },
  {
    name: 'invoices-empty',
    path: '/invoices',
    dataSetName: 'fresh',
    taps: ['Unlock with Business', 'Get Business'],
  },
  { name: 'invoices-locked', path: '/invoices', dataSetName: 'fresh' },
  { name: 'invoices-extreme', path: '/invoices', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'invoice-draft', path: '/invoices/invoice-draft', extraHeight: 300 },
  { name: 'invoice-confirm-sent', path: '/invoices/invoice-draft', taps: ['Send PDF'] },
  { name: 'invoice-overdue', path: '/invoices/invoice-overdue' },
  { name: 'invoice-menu', path: '/invoices/invoice-sent', taps: [/^More$/] },
  { name: 'invoice-paid', path: '/invoices/invoice-sent', taps: ['Mark paid', 'Check'] },
  { name: 'invoice-missing', path: '/invoices/none', dataSetName: 'fresh' },
  { name: 'invoice-extreme', path: '/invoices/invoice-draft', dataSetName: 'extreme', extraHeight: 900 },
  {
    name: 'invoice-form',
    path: '/invoices/form?bookingId=booking-tonight',
    extraHeight: 900,
    prepare: async (page) => {
      await tapControls(page, 'Add a line');
      await typeText(page, 'Extra line 1 amount', '75');
    },
  },
  { name: 'invoice-form-deposit', path: '/invoices', taps: ['New invoice', 'Jun 11', 'A deposit'] },
  { name: 'invoice-sender-form', path: '/invoices/sender-form' },
]);

const DOCUMENTS = [
  { name: 'invoice', path: '/invoices/invoice-draft', taps: ['Send PDF'] },
  { name: 'report', path: '/taxes/exports?year=2027', taps: ['PDF report'] },
  {
    name: '1099',
    path: '/taxes/contractors?year=2026',
    taps: ['Export 2026', 'Include tax IDs', 'Share PDF'],
  },
];

for (const { name, path, taps } of DOCUMENTS) {
  for (const dataSetName of ['sample', 'extreme'] as const) {
    test(`pdf-${name}-${dataSetName}`, async ({ page }) => {
      await openPreview(page, path, { dataSetName });
      await tapControls(page, ...taps);
      const documentPage = await openPrintedDocument(page);
      await documentPage.pdf({ path: `screenshots/${name}-${dataSetName}.pdf`, preferCSSPageSize: true });
    });
  }
}
