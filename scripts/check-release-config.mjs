// Reads the release settings in dotenv format from stdin. Gradle and Xcode run it for every release build.
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import { parseEnv } from 'node:util';

const URL_SETTING_NAMES = [
  'API_URL',
  'TERMS_URL',
  'PRIVACY_URL',
  'SUPPORT_URL',
];

const settings = parseEnv(await text(process.stdin));

for (const name of URL_SETTING_NAMES) {
  const value = settings[name] ?? '';
  if (!value.startsWith('https://') || !URL.canParse(value)) {
    console.error(
      `error: ${name} in .env.production must be an https:// URL, but is "${value}"`
    );
    process.exitCode = 1;
  }
}
