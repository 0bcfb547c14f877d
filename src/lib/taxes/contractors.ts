import { z } from 'zod';

import { positiveAmountField } from '../fields';
import type { PaymentMethod } from '../payment';
import type { Person } from '../person';

/** Payments by these methods are reported by their processor, on Form 1099-K. */
export const PROCESSOR_METHODS: PaymentMethod[] = ['card', 'app'];

const EARLY_THRESHOLD_CENTS = 60_000;
const RAISED_THRESHOLD_CENTS = 200_000;
const RAISED_THRESHOLD_YEAR = 2026;

interface ContractorThreshold {
  amountCents: number;
  /** The threshold is indexed to inflation after 2026, so the default of a later year may be out of date. */
  needsConfirmation: boolean;
}

export function getContractorThreshold(
  year: number,
  customCentsByYear: Record<string, number>,
): ContractorThreshold {
  const customCents = customCentsByYear[year];
  return {
    amountCents:
      customCents ?? (year < RAISED_THRESHOLD_YEAR ? EARLY_THRESHOLD_CENTS : RAISED_THRESHOLD_CENTS),
    needsConfirmation: customCents === undefined && year > RAISED_THRESHOLD_YEAR,
  };
}

export const thresholdFormSchema = z.object({ amountCents: positiveAmountField });

/** A bandmate with what they were paid in one year. */
export interface ContractorTotals extends Person {
  paidCents: number;
  /** The part of `paidCents` that was paid by one of `PROCESSOR_METHODS`. */
  processorCents: number;
}

export interface Contractor extends ContractorTotals {
  meetsThreshold: boolean;
  maskedTaxId: string | null;
}

export interface ContractorSummary {
  year: number;
  threshold: ContractorThreshold;
  /** Highest total first. */
  contractors: Contractor[];
  /** Expenses in the category contract labor. They name no person, so no contractor's total has them. */
  expenseLaborCents: number;
}
