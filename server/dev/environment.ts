import type { Environment } from '../src/config.js';

/** Development settings. The secrets are public and protect nothing. */
const DEFAULTS = {
  HOST: '127.0.0.1',
  PORT: '3000',
  SANDBOX_PORT: '3100',
  SANDBOX_SMTP_PORT: '0',
  CONSOLE_PORT: '3200',
  TRUSTED_PROXY_COUNT: '0',
  CONSOLE_TRUSTED_PROXY_COUNT: '0',
  LOG_LEVEL: 'warn',
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/jikapay',
  ENCRYPTION_KEY: '0'.repeat(64),
  HMAC_KEY: 'development-only-hmac-key-000000',
  PIN_HASH_SECRET: 'development-only-pin-hash-secret',
  BANK_GATEWAY_API_KEY: 'sandbox',
  BANK_WEBHOOK_SECRET: 'development-only-bank-webhook-secret',
  TRANSFER_GATEWAY_API_KEY: 'sandbox',
  TRANSFER_WEBHOOK_SECRET: 'development-only-transfer-webhook-secret',
  TAX_GATEWAY_API_KEY: 'sandbox',
  TAX_WEBHOOK_SECRET: 'development-only-tax-webhook-secret',
  SMS_GATEWAY_API_KEY: 'sandbox',
  CARD_GATEWAY_API_KEY: 'sandbox',
  MAIL_FROM: 'Jikapay <no-reply@jikapay.example>',
  PRESENT_CODE_PROVIDER_CODE: '12345678',
};

export type DevEnvironment = Environment & typeof DEFAULTS;

export function createDevEnvironment(
  overrides: Environment = {}
): DevEnvironment {
  const environment = { ...DEFAULTS, ...process.env, ...overrides };
  return {
    CONSOLE_HOST: environment.HOST,
    PUBLIC_URL: `http://${environment.HOST}:${environment.PORT}`,
    ...environment,
  };
}
