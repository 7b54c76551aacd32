import { X509Certificate } from 'node:crypto';
import { z } from 'zod';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const httpUrl = z.url({ protocol: /^https?$/ });
const secret = z.string().min(32);
const encryptionKey = z
  .hex()
  .length(64)
  .transform((key) => Buffer.from(key, 'hex'));
const port = z.coerce.number().int().min(0).max(65_535);
const positiveInteger = z.coerce.number().int().positive();
const proxyCount = z.coerce.number().int().nonnegative();
const certificateList = z.string().transform((text, context) => {
  try {
    return text
      .split(',')
      .map((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
  } catch {
    context.addIssue('Expected base64 DER certificates, separated by commas');
    return z.NEVER;
  }
});
const fingerprintList = z
  .string()
  .transform((text) => text.toUpperCase().split(/\s*,\s*/))
  .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)));

const configSchema = z.object({
  HOST: z.string().min(1),
  PORT: port,
  CONSOLE_HOST: z.string().min(1),
  CONSOLE_PORT: port,
  TRUSTED_PROXY_COUNT: proxyCount,
  CONSOLE_TRUSTED_PROXY_COUNT: proxyCount,
  PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/$/, '')).optional(),
  SUPPORT_URL: httpUrl.optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .optional(),
  APP_STORE_URL: httpUrl.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/)
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[\w.]+$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintList.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),

  DATABASE_URL: z.url({ protocol: /^mysql$/ }),
  DATABASE_CA_FILE: z.string().optional(),
  DATABASE_POOL_SIZE: positiveInteger.default(32),
  DATABASE_TIMEOUT_MS: positiveInteger.default(5000),

  ENCRYPTION_KEY: encryptionKey,
  ENCRYPTION_KEY_SECONDARY: encryptionKey.optional(),
  HMAC_KEY: secret,
  HMAC_KEY_SECONDARY: secret.optional(),
  PIN_HASH_SECRET: secret,
  PIN_HASH_SECRET_SECONDARY: secret.optional(),

  BANK_GATEWAY_URL: httpUrl,
  BANK_GATEWAY_API_KEY: z.string().min(1),
  BANK_WEBHOOK_SECRET: secret,
  TRANSFER_GATEWAY_URL: httpUrl,
  TRANSFER_GATEWAY_API_KEY: z.string().min(1),
  TRANSFER_WEBHOOK_SECRET: secret,
  TAX_GATEWAY_URL: httpUrl,
  TAX_GATEWAY_API_KEY: z.string().min(1),
  TAX_WEBHOOK_SECRET: secret,
  SMS_GATEWAY_URL: httpUrl,
  SMS_GATEWAY_API_KEY: z.string().min(1),
  GATEWAY_TIMEOUT_MS: positiveInteger.default(20_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),

  CARD_GATEWAY_URL: httpUrl.optional(),
  CARD_GATEWAY_API_KEY: z.string().optional(),
  CARD_ROOT_CERTIFICATES: certificateList.default([]),
  PHOTO_KYC_END_DATE: z.iso.date().optional(),
  TERMS_VERSION: z.string().max(32).default('1'),

  PRESENT_CODE_PROVIDER_CODE: z.string().regex(/^\d{8}$/),
  SMS_DAILY_LIMIT_PER_ADDRESS: positiveInteger.default(100),
});

export type Config = z.infer<typeof configSchema>;

export type DatabaseSettings = Pick<
  Config,
  'DATABASE_URL' | 'DATABASE_CA_FILE'
>;

export type Environment = Record<string, string | undefined>;

export const SETTING_NAMES = Object.keys(configSchema.shape);

/** The message names the variables and never quotes a value. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** An empty variable counts as not set. */
function parseEnvironment<Parsed>(
  schema: z.ZodType<Parsed>,
  environment: Environment
): Parsed {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== '')
  );
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name}: ${variables[name] ? message : 'Not set'}`;
    });
    throw new ConfigError(
      ['Invalid configuration (see .env.example):', ...lines].join('\n')
    );
  }
  return result.data;
}

/** Throws a `ConfigError` that names every missing or invalid variable. */
export function parseConfig(environment: Environment): Config {
  const schema = configSchema.refine(
    (config) => !config.MIN_APP_VERSION || config.APP_STORE_URL,
    { path: ['APP_STORE_URL'] }
  );
  return parseEnvironment(schema, environment);
}

export function parseDatabaseSettings(
  environment: Environment
): DatabaseSettings {
  const schema = configSchema.pick({
    DATABASE_URL: true,
    DATABASE_CA_FILE: true,
  });
  return parseEnvironment(schema, environment);
}

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}

/** Gateway calls and links carry tokens and sign-in codes, so they leave the host only over TLS. */
export function assertUrlsUseHttps(config: Config): void {
  const insecureNames = Object.entries(config)
    .filter(([name]) => name.endsWith('_GATEWAY_URL') || name === 'PUBLIC_URL')
    .filter(
      ([, url]) =>
        new URL(String(url)).protocol !== 'https:' &&
        !isLoopbackUrl(String(url))
    )
    .map(([name]) => name);
  if (insecureNames.length > 0) {
    throw new ConfigError(
      `${insecureNames.join(', ')} must use https, unless the host is a loopback address`
    );
  }
}
