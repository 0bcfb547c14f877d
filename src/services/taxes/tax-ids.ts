import { selectPerson } from '@/db/people';
import { requireRecord } from '@/lib/errors';
import { maskTaxId } from '@/lib/taxes/tax-id';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { readTaxId, writeTaxId } from '../tax-id-store';

/** Screens receive a tax ID in this form only. */
export async function getMaskedTaxId(context: ServiceContext, personId: string): Promise<string | null> {
  const taxId = await readTaxId(context, personId);
  return taxId && maskTaxId(taxId);
}

/**
 * A null `taxId` removes it, which every tier may do. The transaction writes no row: its commit is
 * what reloads the screens and schedules a backup.
 */
export async function saveTaxId(context: ServiceContext, personId: string, taxId: string | null) {
  if (taxId !== null) assertFeature(context, 'contractorSummaries');
  await context.database.runTransaction(async (db) => {
    requireRecord(await selectPerson(db, personId), 'person');
    await writeTaxId(context, personId, taxId);
  });
}
