import { z } from 'zod';

export const TAX_ID_KIND_LABELS = { ssn: 'SSN or ITIN', ein: 'EIN' };

const TAX_ID_GROUPS = { ssn: /^(\d{3})(\d{2})(\d{4})$/, ein: /^(\d{2})(\d{7})$/ };

/** Outputs "123-45-6789" or "12-3456789", so that the stored text also tells its kind. */
export const taxIdFormSchema = z
  .object({
    kind: z.enum(['ssn', 'ein']),
    digits: z
      .string()
      .transform((text) => text.replace(/[\s-]/g, ''))
      .pipe(z.string().regex(/^\d{9}$/, 'Enter all 9 digits.')),
  })
  .transform(({ kind, digits }) => digits.split(TAX_ID_GROUPS[kind]).filter(Boolean).join('-'));

/** "•••-••-6789". */
export function maskTaxId(taxId: string): string {
  return taxId.slice(0, -4).replace(/\d/g, '•') + taxId.slice(-4);
}
