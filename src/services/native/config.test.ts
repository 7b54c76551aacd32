import { execFileSync } from 'node:child_process';
import { readAppConfig } from './config';

jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.com',
}));

const RELEASE_SETTINGS = {
  API_URL: 'https://api.example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_URL: 'https://example.com/support',
};

function checkReleaseConfig(settings: Record<string, string>): void {
  const lines = Object.entries(settings).map(
    ([name, value]) => `${name}=${value}`
  );
  execFileSync(process.execPath, ['scripts/check-release-config.mjs'], {
    input: lines.join('\n'),
    stdio: 'pipe',
  });
}

describe('readAppConfig', () => {
  it('names a missing setting', () => {
    expect(readAppConfig).toThrow('TERMS_URL is missing');
  });
});

describe('the release build check', () => {
  it('accepts HTTPS addresses without a Bugsnag key', () => {
    expect(() => checkReleaseConfig(RELEASE_SETTINGS)).not.toThrow();
  });

  it('rejects an HTTP API address', () => {
    const settings = { ...RELEASE_SETTINGS, API_URL: 'http://api.example.com' };

    expect(() => checkReleaseConfig(settings)).toThrow('API_URL');
  });

  it.each(Object.keys(RELEASE_SETTINGS))('rejects an empty %s', (name) => {
    expect(() =>
      checkReleaseConfig({ ...RELEASE_SETTINGS, [name]: '' })
    ).toThrow(name);
  });
});
