import Config from 'react-native-config';
import type { AppConfig } from '..';

/** Returns a value of the `.env` file that the native build compiled in. */
export function readRequiredSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is missing from this build's .env file`);
  }
  return value;
}

export function readAppConfig(): AppConfig {
  return {
    apiUrl: readRequiredSetting('API_URL'),
    termsUrl: readRequiredSetting('TERMS_URL'),
    privacyUrl: readRequiredSetting('PRIVACY_URL'),
    supportUrl: readRequiredSetting('SUPPORT_URL'),
  };
}
