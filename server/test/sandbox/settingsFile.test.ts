import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { loadOrGenerateKeys, writeSettings } from '../../dev/settingsFile.js';

describe('the keys of npm run sandbox', () => {
  let directory;
  let settingsPath;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'jikapay-'));
    settingsPath = join(directory, '.env.sandbox');
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('are random', () => {
    expect(loadOrGenerateKeys(settingsPath)).not.toEqual(
      loadOrGenerateKeys(settingsPath)
    );
  });

  it('are generated once', () => {
    const keys = loadOrGenerateKeys(settingsPath);
    writeSettings(settingsPath, keys);

    expect(loadOrGenerateKeys(settingsPath)).toEqual(keys);
  });
});
