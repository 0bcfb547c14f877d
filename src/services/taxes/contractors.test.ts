import { describe, expect, test, vi } from 'vitest';

import { getContractorThreshold } from '@/lib/taxes/contractors';
import { taxIdFormSchema } from '@/lib/taxes/tax-id';
import { TierError } from '@/lib/tiers';
import { addBandBooking, addEntry, addPerson } from '@test/factories';
import { payFirstCut, readSharedCsv, readSharedPdf } from '@test/tax-factories';
import { createTestContext } from '@test/test-context';

import { shareContractorExport } from '../exports/contractor-export';
import { removePerson } from '../people';
import { getContractorSummary, saveContractorThreshold } from './contractors';
import { saveTaxId } from './tax-ids';

const TAX_ID = '000-12-4821';

/** Dana Reyes was paid `amountCents` in cash in 2027. */
async function createPaidBandmate(amountCents = 200_000) {
  const context = await createTestContext();
  const booking = await addBandBooking(context);
  await payFirstCut(context, booking, { amountCents });
  return { context, booking, personId: booking.cuts[0]!.personId };
}

describe('threshold', () => {
  test.each([
    [2025, 60_000, false],
    [2026, 200_000, false],
    [2027, 200_000, true],
  ])('the default of %i is %i cents (needs confirmation: %s)', (year, amountCents, needsConfirmation) => {
    expect(getContractorThreshold(year, {})).toEqual({ amountCents, needsConfirmation });
  });

  test('a saved threshold confirms its own year only', async () => {
    const context = await createTestContext();

    await saveContractorThreshold(context, 2027, 210_000);

    expect((await getContractorSummary(context, 2027)).threshold).toEqual({
      amountCents: 210_000,
      needsConfirmation: false,
    });
    expect((await getContractorSummary(context, 2028)).threshold.needsConfirmation).toBe(true);
  });

  test.each([
    [199_999, false],
    [200_000, true],
  ])('a total of %i cents is flagged: %s', async (amountCents, meetsThreshold) => {
    const { context } = await createPaidBandmate(amountCents);

    expect((await getContractorSummary(context, 2027)).contractors).toMatchObject([{ meetsThreshold }]);
  });
});

describe('totals', () => {
  test('card and app payments count in the total and as the processor’s part', async () => {
    const { context, booking } = await createPaidBandmate(10_000);
    await payFirstCut(context, booking, { amountCents: 2_000, method: 'card' });
    await payFirstCut(context, booking, { amountCents: 300, method: 'app' });
    await payFirstCut(context, booking, { amountCents: 40, method: 'transfer' });

    expect((await getContractorSummary(context, 2027)).contractors).toMatchObject([
      { paidCents: 12_340, processorCents: 2_300 },
    ]);
  });

  test('a payment counts in the year in which it was made', async () => {
    const { context, booking } = await createPaidBandmate();
    await payFirstCut(context, booking, { date: '2028-01-01', amountCents: 500 });

    expect((await getContractorSummary(context, 2028)).contractors).toMatchObject([{ paidCents: 500 }]);
  });

  test('contract labor that was entered as an expense is reported apart', async () => {
    const { context } = await createPaidBandmate(10_000);
    await addEntry(context, { category: 'contractLabor', amountCents: 7_000 });

    expect(await getContractorSummary(context, 2027)).toMatchObject({
      contractors: [{ paidCents: 10_000 }],
      expenseLaborCents: 7_000,
    });
  });

  test('an archived person is still listed', async () => {
    const { context, personId } = await createPaidBandmate();
    await removePerson(context, personId);

    expect((await getContractorSummary(context, 2027)).contractors).toHaveLength(1);
  });

  test('the summary needs Business', async () => {
    const context = await createTestContext({ tier: 'premium' });

    await expect(getContractorSummary(context, 2027)).rejects.toThrow(TierError);
  });
});

describe('tax IDs', () => {
  test.each([
    ['ssn', '000 12 4821', '000-12-4821'],
    ['ein', '00-0124821', '00-0124821'],
    ['ssn', '00012482', undefined],
    ['ssn', '00012482x', undefined],
  ])('the %s "%s" is read as %s', (kind, digits, expected) => {
    expect(taxIdFormSchema.safeParse({ kind, digits }).data).toBe(expected);
  });

  test('the summary holds the masked tax ID', async () => {
    const { context, personId } = await createPaidBandmate();
    await saveTaxId(context, personId, TAX_ID);

    expect((await getContractorSummary(context, 2027)).contractors).toMatchObject([
      { maskedTaxId: '•••-••-4821' },
    ]);
  });

  test('the database does not hold the tax ID', async () => {
    const { context, personId } = await createPaidBandmate();
    await saveTaxId(context, personId, TAX_ID);

    const bytes = await context.database.runExclusive((connection) => connection.serializeDatabase());

    expect(Buffer.from(bytes).includes(TAX_ID)).toBe(false);
  });

  test('saving a tax ID commits, so that it is backed up', async () => {
    const { context, personId } = await createPaidBandmate();
    const listener = vi.fn();
    context.database.addCommitListener(listener);

    await saveTaxId(context, personId, TAX_ID);

    expect(listener).toHaveBeenCalledWith('records');
  });

  test('saving a tax ID needs Business', async () => {
    const context = await createTestContext({ tier: 'premium' });
    const person = await addPerson(context);

    await expect(saveTaxId(context, person.id, TAX_ID)).rejects.toThrow(TierError);
  });
});

describe.each([
  ['csv', readSharedCsv],
  ['pdf', readSharedPdf],
] as const)('the %s export', (format, readExport) => {
  async function exportText(includesTaxIds: boolean, taxId: string | null = TAX_ID) {
    const { context, personId } = await createPaidBandmate();
    await saveTaxId(context, personId, taxId);
    await shareContractorExport(context, { year: 2027, format, includesTaxIds });
    return JSON.stringify(readExport(context));
  }

  test('holds no digit of a tax ID unless ticked', async () => {
    expect(await exportText(false)).not.toContain('4821');
  });

  test('holds the tax ID when ticked', async () => {
    expect(await exportText(true)).toContain(TAX_ID);
  });

  test('says when a tax ID is missing', async () => {
    expect(await exportText(true, null)).toContain('Missing');
  });
});
