import {z} from 'zod';

const originSchema = z.url({protocol: /^https?$/}).transform(url => new URL(url).origin);

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

/** A comma-separated list. */
function createListSchema<Entry>(
  entrySchema: z.ZodType<Entry, string>,
): z.ZodType<Entry[], string> {
  return z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(z.array(entrySchema));
}

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: originSchema,
  SECRET_KEY: z.string().min(32),
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema).default(['loopback', 'uniquelocal']),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),

  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(3),

  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),

  APP_STORE_ROOT_CERTIFICATES: createListSchema(z.string().min(1)).default([]),
  APP_STORE_ENVIRONMENTS: createListSchema(z.enum(['Production', 'Sandbox'])).default([
    'Production',
    'Sandbox',
  ]),
  APP_STORE_URL: z.url({protocol: /^https$/}).optional(),
  PLAY_STORE_URL: z.url({protocol: /^https$/}).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
  ).default([]),

  MEDIA_DIRECTORY: z.string().default('data/media'),
  S3_ENDPOINT: z.url({protocol: /^https?$/}).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  UPLOAD_IDLE_TIMEOUT_SEC: z.coerce.number().positive().max(3600).default(60),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A start-up failure whose message tells the operator which setting to change. */
export class ConfigurationError extends Error {}

/** Drops empty variables, so that `NAME=` in an environment file means "not set". */
export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(omitEmptyVariables(environment));
  if (!result.success) {
    throw new ConfigurationError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
