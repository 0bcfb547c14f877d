import { z } from 'zod';

import { createNameField, createTextField, emailField, phoneField } from '../fields';

const MAX_INVOICE_TEXT_LENGTH = 1_000;

/** An address or a paragraph that is printed on an invoice. */
export const invoiceTextField = createTextField(MAX_INVOICE_TEXT_LENGTH);

export const invoiceSenderFormSchema = z.object({
  name: createNameField('Enter your name or your act’s.'),
  address: invoiceTextField,
  email: emailField,
  phone: phoneField,
  paymentInstructions: invoiceTextField,
});

/** The performer, as invoices name them. */
export type InvoiceSender = z.output<typeof invoiceSenderFormSchema>;
