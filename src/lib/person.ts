import { z } from 'zod';

import { createNameField, emailField, phoneField } from './fields';

export const personFormSchema = z.object({
  name: createNameField('Enter a name.'),
  phone: phoneField,
  email: emailField,
});

export type PersonInput = z.output<typeof personFormSchema>;

export interface Person extends PersonInput {
  id: string;
  isArchived: boolean;
}
