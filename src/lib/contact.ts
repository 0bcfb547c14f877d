import { z } from 'zod';

import { createNameField, emailField, optionalNameField, phoneField } from './fields';

export const contactFormSchema = z.object({
  name: createNameField('Enter a name.'),
  role: optionalNameField,
  phone: phoneField,
  email: emailField,
});

export type ContactInput = z.output<typeof contactFormSchema>;

export interface Contact extends ContactInput {
  id: string;
  venueId: string;
}
