import { z } from 'zod';

import { createParsedField, dateField } from '../fields';
import { parseHundredths } from '../money';

const MIN_TENTH_CENTS = 10;
const MAX_TENTH_CENTS = 5_000;
const RATE_MESSAGE = 'Enter cents from 1 to 500, like 76 or 72.5.';

/** The minimum rejects a rate that was typed in dollars, such as "0.70". */
function parseTenthCents(text: string): number | null {
  const tenthCents = (parseHundredths(text) ?? 0) / 10;
  const isValid =
    Number.isInteger(tenthCents) && tenthCents >= MIN_TENTH_CENTS && tenthCents <= MAX_TENTH_CENTS;
  return isValid ? tenthCents : null;
}

export const mileageRateFormSchema = z.object({
  startDate: dateField,
  tenthCentsPerMile: createParsedField(parseTenthCents, () => RATE_MESSAGE).pipe(z.number(RATE_MESSAGE)),
});

/** "72.5". */
export function formatCentsPerMile({ tenthCentsPerMile }: { tenthCentsPerMile: number }): string {
  return String(tenthCentsPerMile / 10);
}
