import type { z } from 'zod';

import type { ServiceContext } from './context';

/** Resolves with null when nothing is stored under `key`, or when the value does not match `schema`. */
export async function readJsonPreference<Value>(
  { ports }: ServiceContext,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await ports.preferences.getItem(key);
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeJsonPreference({ ports }: ServiceContext, key: string, value: unknown): Promise<void> {
  return ports.preferences.setItem(key, JSON.stringify(value));
}
