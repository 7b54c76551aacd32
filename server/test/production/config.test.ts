import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import {
  parseConfig,
  parseDatabaseUrl,
  SETTING_NAMES,
} from '../../src/config.js';

const exampleSettings = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
);

describe('.env.example', () => {
  it('lists exactly the settings of the schema', () => {
    expect(Object.keys(exampleSettings).sort()).toEqual(
      SETTING_NAMES.toSorted()
    );
  });

  it.each(SETTING_NAMES.filter((name) => /_(URL|KEY|SECRET)$/.test(name)))(
    'leaves %s without a default',
    (name) => {
      expect(() => parseConfig(exampleSettings)).toThrow(` ${name}: Not set`);
    }
  );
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

describe('parseDatabaseUrl', () => {
  it('needs no other setting', () => {
    const databaseUrl = 'mysql://root@127.0.0.1/jikapay';

    expect(parseDatabaseUrl({ DATABASE_URL: databaseUrl })).toBe(databaseUrl);
  });
});
