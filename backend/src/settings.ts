import {z} from 'zod';

const listSchema = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean),
);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  TOKEN_SECRET: z
    .string('is required')
    .min(32, 'must have at least 32 characters'),
  FILES_DIRECTORY: z.string('is required').min(1, 'is required'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  ALLOWED_ORIGINS: listSchema.default([]),
  ALLOWED_PHONE_COUNTRIES: listSchema
    .pipe(
      z.array(
        z.string().regex(/^[A-Z]{2}$/, 'must be ISO codes, such as IN,US'),
      ),
    )
    .default(['IN']),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  OTP_HOURLY_LIMIT_PER_IP: z.coerce.number().int().min(1).default(100),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export interface Settings extends Omit<
  z.output<typeof serverEnvironmentSchema>,
  'ALLOWED_ORIGINS'
> {
  ALLOWED_ORIGINS: (string | RegExp)[];
}

export type Environment = Record<string, string | undefined>;

/** A fault in the operator's configuration. Entry points print its message without a stack. */
export class ConfigurationError extends Error {}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new ConfigurationError(`Invalid settings. ${issues.join('; ')}`);
  }
  return result.data;
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
