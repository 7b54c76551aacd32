import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SETTING_NAMES, type Environment } from '../src/config.js';

const KEY_NAMES = ['ENCRYPTION_KEY', 'HMAC_KEY', 'PIN_HASH_SECRET'];

/** Stored data depends on the keys, so those that the file already has are kept. */
export function loadOrGenerateKeys(settingsPath: string): Environment {
  const settings: Environment = existsSync(settingsPath)
    ? { ...parseEnv(readFileSync(settingsPath, 'utf8')) }
    : {};
  return Object.fromEntries(
    KEY_NAMES.map((name) => [
      name,
      settings[name] || randomBytes(32).toString('hex'),
    ])
  );
}

export function writeSettings(
  settingsPath: string,
  settings: Environment
): void {
  const lines = SETTING_NAMES.map(
    (name) => `${name}="${settings[name] ?? ''}"\n`
  );
  writeFileSync(settingsPath, lines.join(''), { mode: 0o600 });
}
