import type { z } from 'zod';

/** An error whose message is written for the user. Screens display no other error's message. */
export class UserError extends Error {}

/** Returns `record`, or throws when a query found none. `recordLabel` is the user's word for it. */
export function requireRecord<Value>(record: Value | null | undefined, recordLabel: string): Value {
  if (record === null || record === undefined) throw new UserError(`This ${recordLabel} no longer exists.`);
  return record;
}

/** Validates text that was typed outside a form, and throws the first message of `schema`. */
export function parseUserInput<Output, Input>(
  schema: z.ZodType<Output, Input>,
  input: NoInfer<Input>,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
}
