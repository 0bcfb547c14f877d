import { z } from 'zod';

import { type CalendarDate, getEarlierDate, shiftDate } from '../calendar-date';
import { createNameField, createTextField, dateField, positiveAmountField } from '../fields';
import { formatAmountInput, parseAmountCents } from '../money';
import type { Invoice } from './invoice';
import { invoiceTextField } from './invoice-sender';

const MAX_NUMBER_LENGTH = 30;
const PAYMENT_TERM_DAYS = 14;

export type InvoiceInput = Pick<
  Invoice,
  | 'number'
  | 'issueDate'
  | 'dueDate'
  | 'reminderDate'
  | 'billToName'
  | 'billToAddress'
  | 'description'
  | 'depositCents'
  | 'extraLines'
  | 'note'
>;

export const INVOICE_SCOPE_LABELS = { pay: 'The whole pay', deposit: 'A deposit' };

export type InvoiceScope = keyof typeof INVOICE_SCOPE_LABELS;

/** The pay is invoiced on the day of the gig. A deposit is invoiced at once, and is due before the gig. */
export function getDefaultInvoiceDates(scope: InvoiceScope, bookingDate: CalendarDate, today: CalendarDate) {
  const reminderDate = scope === 'pay' && bookingDate > today ? bookingDate : today;
  const termEndDate = shiftDate(reminderDate, PAYMENT_TERM_DAYS);
  const isDueByGig = scope === 'deposit' && bookingDate >= today;
  return { reminderDate, dueDate: isDueByGig ? getEarlierDate(termEndDate, bookingDate) : termEndDate };
}

const fieldsSchema = z.object({
  // Upper case, so that "inv-7" cannot reuse "INV-7".
  number: createTextField(MAX_NUMBER_LENGTH).min(1, 'Enter a number.').toUpperCase(),
  issueDate: dateField,
  dueDate: dateField,
  hasReminder: z.boolean(),
  reminderDate: dateField,
  billToName: createNameField('Enter who pays.'),
  billToAddress: invoiceTextField,
  description: createNameField('Say what the invoice is for.'),
  scope: z.enum(['pay', 'deposit']),
  // Parsed only for a deposit, because the field is hidden otherwise.
  depositCents: z.string(),
  extraLines: z.array(
    z.object({ description: createNameField('Say what this is for.'), amountCents: positiveAmountField }),
  ),
  note: invoiceTextField,
});

export type InvoiceFormValues = z.input<typeof fieldsSchema>;

function isValidDeposit(text: string, payCents: number): boolean {
  const depositCents = parseAmountCents(text) ?? 0;
  return depositCents > 0 && depositCents <= payCents;
}

/** `payCents` is the booking's pay, which a deposit cannot exceed. */
export function createInvoiceFormSchema(payCents: number) {
  return fieldsSchema
    .refine((fields) => fields.dueDate >= fields.issueDate, {
      path: ['dueDate'],
      message: 'Choose a day on or after the invoice date.',
    })
    .refine(({ scope, depositCents }) => scope === 'pay' || isValidDeposit(depositCents, payCents), {
      path: ['depositCents'],
      message: 'Enter an amount up to the gig’s pay.',
    })
    .refine(({ scope, extraLines }) => scope === 'pay' || extraLines.length === 0, {
      path: ['scope'],
      message: 'Extra lines go with the whole pay. Remove them to bill a deposit.',
    })
    .transform(({ scope, hasReminder, ...fields }): InvoiceInput => ({
      ...fields,
      reminderDate: hasReminder ? fields.reminderDate : null,
      depositCents: scope === 'deposit' ? parseAmountCents(fields.depositCents) : null,
    }));
}

export function getInvoiceFormValues(input: InvoiceInput): InvoiceFormValues {
  return {
    number: input.number,
    issueDate: input.issueDate,
    dueDate: input.dueDate,
    hasReminder: input.reminderDate !== null,
    reminderDate: input.reminderDate ?? input.issueDate,
    billToName: input.billToName,
    billToAddress: input.billToAddress,
    description: input.description,
    scope: input.depositCents === null ? 'pay' : 'deposit',
    depositCents: formatAmountInput(input.depositCents),
    extraLines: input.extraLines.map((line) => ({
      ...line,
      amountCents: formatAmountInput(line.amountCents),
    })),
    note: input.note,
  };
}
