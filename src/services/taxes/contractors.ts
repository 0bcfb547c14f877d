import { selectContractorTotals, sumExpenseLaborCents } from '@/db/contractors';
import { getYearRange } from '@/lib/calendar-date';
import { type ContractorSummary, getContractorThreshold } from '@/lib/taxes/contractors';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { getMaskedTaxId } from './tax-ids';

export async function getContractorSummary(
  context: ServiceContext,
  year: number,
): Promise<ContractorSummary> {
  assertFeature(context, 'contractorSummaries');
  const threshold = getContractorThreshold(
    year,
    context.settingsStore.getState().contractorThresholdCentsByYear,
  );
  const range = getYearRange(year);
  const { rows, expenseLaborCents } = await context.database.runQuery(async (db) => ({
    rows: await selectContractorTotals(db, range),
    expenseLaborCents: await sumExpenseLaborCents(db, range),
  }));
  const contractors = await Promise.all(
    rows.map(async (totals) => ({
      ...totals,
      meetsThreshold: totals.paidCents >= threshold.amountCents,
      maskedTaxId: await getMaskedTaxId(context, totals.id),
    })),
  );
  return { year, threshold, contractors, expenseLaborCents };
}

export async function saveContractorThreshold(context: ServiceContext, year: number, amountCents: number) {
  assertFeature(context, 'contractorSummaries');
  const { contractorThresholdCentsByYear } = context.settingsStore.getState();
  await updateSettings(context, {
    contractorThresholdCentsByYear: { ...contractorThresholdCentsByYear, [year]: amountCents },
  });
}
