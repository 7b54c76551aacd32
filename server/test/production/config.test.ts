import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import {
  assertUrlsUseHttps,
  parseConfig,
  parseDatabaseSettings,
  SETTING_NAMES,
} from '../../src/config.js';
import { getConnectionOptions } from '../../src/db/connectionOptions.js';

const exampleSettings = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
);

const OPTIONAL_SETTING_PATTERN = /^(APP_STORE|PUBLIC|SUPPORT)_URL$|^CARD_/;
const REQUIRED_SETTING_NAMES = SETTING_NAMES.filter(
  (name) => !OPTIONAL_SETTING_PATTERN.test(name)
);

describe('.env.example', () => {
  it('lists exactly the settings of the schema', () => {
    expect(Object.keys(exampleSettings).sort()).toEqual(
      SETTING_NAMES.toSorted()
    );
  });

  it.each(
    REQUIRED_SETTING_NAMES.filter((name) => /_(URL|KEY|SECRET)$/.test(name))
  )('leaves %s without a default', (name) => {
    expect(() => parseConfig(exampleSettings)).toThrow(` ${name}: Not set`);
  });
});

describe('parseConfig', () => {
  it('treats an empty port as not set', () => {
    expect(() => parseConfig({ PORT: '' })).toThrow(' PORT: Not set');
  });

  it('says why a value is invalid', () => {
    expect(() => parseConfig({ HMAC_KEY: 'short-secret' })).toThrow(
      /HMAC_KEY: .*32 characters/
    );
  });

  it('does not quote an invalid value', () => {
    expect(() => parseConfig({ HMAC_KEY: 'short-secret' })).not.toThrow(
      'short-secret'
    );
  });
});

describe('parseDatabaseSettings', () => {
  it('needs no other setting', () => {
    const databaseUrl = 'mysql://root@127.0.0.1/jikapay';

    expect(parseDatabaseSettings({ DATABASE_URL: databaseUrl })).toEqual({
      DATABASE_URL: databaseUrl,
    });
  });
});

describe('assertUrlsUseHttps', () => {
  it('refuses HTTP to another host', () => {
    expect(() =>
      assertUrlsUseHttps({ BANK_GATEWAY_URL: 'http://bank.example' })
    ).toThrow('BANK_GATEWAY_URL must use https');
  });

  it.each([
    'https://bank.example',
    'http://127.0.0.1:3100',
    'http://localhost',
  ])('accepts %s', (url) => {
    expect(() => assertUrlsUseHttps({ BANK_GATEWAY_URL: url })).not.toThrow();
  });
});

describe('getConnectionOptions', () => {
  it('verifies MySQL against the configured CA file', () => {
    const { ssl } = getConnectionOptions({
      DATABASE_URL: 'mysql://jikapay@db.example/jikapay',
      DATABASE_CA_FILE: import.meta.filename,
    });

    expect(ssl).toEqual({
      ca: readFileSync(import.meta.filename),
      rejectUnauthorized: true,
      verifyIdentity: true,
    });
  });
});
