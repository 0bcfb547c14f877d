import { z } from 'zod';

import { describeAmountError, parseAmountCents, parsePercentBasisPoints } from './money';

// Rules for form fields. Each schema takes the text as typed and outputs the value to store.

export const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 10_000;

/** Trims the text and limits it to `maxLength` code points, so that an emoji counts once. */
export function createTextField(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength || Array.from(text).length <= maxLength,
      `Keep this to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

export const optionalNameField = createTextField(MAX_NAME_LENGTH);
export const notesField = createTextField(MAX_NOTES_LENGTH);

export function createNameField(missingMessage: string) {
  return optionalNameField.min(1, missingMessage);
}

/** Outputs null for empty text, and the message of `describeError` for text that `parseText` rejects. */
export function createParsedField<Value>(
  parseText: (text: string) => Value | null,
  describeError: (text: string) => string,
) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseText(text);
    if (value === null) context.addIssue({ code: 'custom', message: describeError(text) });
    return value;
  });
}

export const optionalAmountField = createParsedField(parseAmountCents, describeAmountError);
export const amountOrZeroField = optionalAmountField.transform((amountCents) => amountCents ?? 0);
export const positiveAmountField = amountOrZeroField.pipe(z.number().positive('Enter an amount.'));

export const optionalPercentField = createParsedField(
  parsePercentBasisPoints,
  () => 'Enter a percent from 0 to 100.',
);
export const percentOrZeroField = optionalPercentField.transform((basisPoints) => basisPoints ?? 0);

export const dateField = z.iso.date('Choose a date.');
export const optionalTimeField = z.iso.time({ precision: -1 }).nullable();

export const phoneField = optionalNameField.refine(
  (text) => text === '' || text.replace(/\D/g, '').length >= 3,
  'Enter a phone number, like (503) 555-0142.',
);

export const emailField = optionalNameField.refine(
  (text) => text === '' || z.regexes.unicodeEmail.test(text),
  'Enter an e-mail address, like jo@example.com.',
);
