/** An error whose message is written for the user. Screens display no other error's message. */
export class UserError extends Error {}

/** Returns `record`, or throws when a query found none. `recordLabel` is the user's word for it. */
export function requireRecord<Value>(record: Value | null | undefined, recordLabel: string): Value {
  if (record === null || record === undefined) throw new UserError(`This ${recordLabel} no longer exists.`);
  return record;
}
