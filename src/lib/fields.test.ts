import { expect, test } from 'vitest';

import { notesField, optionalNameField } from './fields';

test('accepts a name of 200 emoji', () => {
  expect(optionalNameField.safeParse('🎸'.repeat(200)).success).toBe(true);
});

test.each([
  ['name', 201, optionalNameField, 'Keep this to 200 characters or fewer.'],
  ['note', 10_001, notesField, 'Keep this to 10,000 characters or fewer.'],
])('refuses a %s of %i characters and names the limit', (_, length, field, expected) => {
  expect(field.safeParse('a'.repeat(length)).error?.issues).toMatchObject([{ message: expected }]);
});
