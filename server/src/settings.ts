import { z } from 'zod';

import { OperatorError, resolveUserPath } from './command';

const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;
/** Allowance for the nonce, tag and header that encryption adds to a file of the maximum size. */
const ENCRYPTION_OVERHEAD_BYTES = 1024;

function createLimitSchema(defaultValue: number) {
  return z.coerce.number('must be a positive integer').int().positive().default(defaultValue);
}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is missing; set it to postgres://USER:PASSWORD@HOST:5432/DATABASE')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  ROUTING_DATA_DIRECTORY: z.string().transform(resolveUserPath).optional(),
  FORECAST_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
  MAX_REQUESTS_PER_MINUTE: createLimitSchema(1200),
  MAX_SNAPSHOT_BYTES: createLimitSchema(64 * MEBIBYTE + ENCRYPTION_OVERHEAD_BYTES),
  MAX_PHOTO_BYTES: createLimitSchema(25 * MEBIBYTE + ENCRYPTION_OVERHEAD_BYTES),
  // Holds every retained snapshot, and one more upload, at the maximum size.
  SNAPSHOT_QUOTA_BYTES: createLimitSchema(2.5 * GIBIBYTE),
  PHOTO_QUOTA_BYTES: createLimitSchema(2 * GIBIBYTE),
  MAX_STORAGE_BYTES: createLimitSchema(100 * GIBIBYTE),
  MAX_NEW_TOKENS_PER_DAY: createLimitSchema(20),
  MAX_CONCURRENT_UPLOADS: createLimitSchema(128),
  MAX_CONCURRENT_UPLOADS_PER_TOKEN: createLimitSchema(4),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'),
  );
}
