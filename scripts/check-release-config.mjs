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

// Only Xcode sets this build setting. Gradle reads the host from API_URL.
const linkHost = process.env.LINK_HOST;
if (linkHost && linkHost !== URL.parse(settings.API_URL)?.hostname) {
  console.error(
    `error: The build setting LINK_HOST must be the host of API_URL, but is "${linkHost}"`
  );
  process.exitCode = 1;
}
