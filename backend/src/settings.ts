import {homedir} from 'node:os';
import {join} from 'node:path';
import {z} from 'zod';

const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const requiredSchema = z.string('is required');
const portSchema = z.coerce.number().int().min(0).max(65_535);
const limitSchema = z.coerce.number().int().min(1);

const secretSchema = requiredSchema.refine(
  secret =>
    secret.length >= 32 &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
  'must be at least 32 random characters, such as the output of `openssl rand -base64 48`',
);

const originSchema = z
  .string()
  .refine(
    origin => URL.parse(origin)?.origin === origin,
    'must be origins, such as https://example.org',
  );

function createListSchema(itemSchema: z.ZodString): z.ZodType<string[]> {
  return z
    .string()
    .transform(text =>
      text
        .split(',')
        .map(item => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema));
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
});

// All are required, so that the AWS client never searches for credentials or an endpoint.
const s3EnvironmentSchema = z.object({
  S3_BUCKET: requiredSchema,
  S3_ENDPOINT: requiredSchema.regex(/^https?:\/\//, 'must be an HTTP(S) URL'),
  S3_REGION: requiredSchema,
  S3_ACCESS_KEY_ID: requiredSchema,
  S3_SECRET_ACCESS_KEY: requiredSchema,
});

const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
    TOKEN_SECRET: secretSchema,
    OPERATOR_NAME: requiredSchema,
    OPERATOR_EMAIL: requiredSchema.pipe(z.email('must be an email address')),
    OPERATOR_PHONE: z.string().optional(),
    // Outside the release's directory, which an upgrade replaces.
    FILES_DIRECTORY: z
      .string()
      .default(() => join(homedir(), 'kushalam-files')),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    MONITORING_HOST: z.string().default('127.0.0.1'),
    MONITORING_PORT: portSchema.optional(),
    ALLOWED_ORIGINS: createListSchema(originSchema).default([]),
    ALLOWED_PHONE_COUNTRIES: createListSchema(
      z.string().regex(/^[A-Z]{2}$/, 'must be ISO codes, such as IN,US'),
    ).default(['IN']),
    STUN_URLS: createListSchema(
      z.string().regex(/^stuns?:/, 'must be stun: or stuns: URLs'),
    ).default([]),
    TURN_URLS: createListSchema(
      z.string().regex(/^turns?:/, 'must be turn: or turns: URLs'),
    ).default([]),
    TURN_SECRET: secretSchema.optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    OTP_HOURLY_LIMIT_PER_IP: limitSchema.default(100),
    REQUEST_LIMIT_PER_MINUTE: limitSchema.default(1200),
    UPLOAD_DAILY_LIMIT: limitSchema.default(200),
    SHUTDOWN_TIMEOUT_SECONDS: limitSchema.default(25),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(({TURN_URLS, TURN_SECRET}) => TURN_URLS.length === 0 || TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'is required with TURN_URLS',
  });

const productionEnvironmentSchema = serverEnvironmentSchema.safeExtend({
  ADAPTERS_MODULE: z.string(
    'is required (the path of the module that docs/adapters.md describes)',
  ),
});

export type S3Settings = z.output<typeof s3EnvironmentSchema>;

export interface Settings extends Omit<
  z.output<typeof serverEnvironmentSchema>,
  'ALLOWED_ORIGINS'
> {
  ALLOWED_ORIGINS: (string | RegExp)[];
  /** If present, files go here and not to FILES_DIRECTORY. */
  s3?: S3Settings;
}

export type Environment = Record<string, string | undefined>;

/** A fault in the operator's configuration. Entry points print its message without a stack. */
export class ConfigurationError extends Error {}

/** An empty variable counts as unset; `PORT=` would otherwise be port 0. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new ConfigurationError(`Invalid settings. ${issues.join('; ')}`);
  }
  return result.data;
}

export function readSettings(environment: Environment): Settings {
  const usesS3 = Object.keys(s3EnvironmentSchema.shape).some(
    name => environment[name],
  );
  return {
    ...parseEnvironment(serverEnvironmentSchema, environment),
    s3: usesS3 ? parseEnvironment(s3EnvironmentSchema, environment) : undefined,
  };
}

export function readProductionSettings(
  environment: Environment,
): Settings & {ADAPTERS_MODULE: string} {
  return {
    ...parseEnvironment(productionEnvironmentSchema, environment),
    ...readSettings(environment),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
