import * as Keychain from 'react-native-keychain';
import type { BiometricPrompt, BiometricService } from '../BiometricService';

const SERVICE = 'jp.jikapay.app.biometrics';

function createOptions(prompt: BiometricPrompt): Keychain.GetOptions {
  return {
    service: SERVICE,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Object &&
    'code' in error &&
    error.code === Keychain.ERROR_CODE.AUTH_CANCELED
  );
}

async function deleteSecret(): Promise<void> {
  await Keychain.resetGenericPassword({ service: SERVICE });
}

export function createNativeBiometricService(): BiometricService {
  return {
    async isSupported() {
      return Boolean(await Keychain.getSupportedBiometryType());
    },

    async saveSecret(secret, prompt) {
      // Android reuses an existing Keystore key, which may have been invalidated.
      await deleteSecret();
      try {
        await Keychain.setGenericPassword(SERVICE, secret, {
          ...createOptions(prompt),
          accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
          // Without `storage`, Android selects an unauthenticated cipher while the sensor is unavailable.
          storage: Keychain.STORAGE_TYPE.AES_GCM,
        });
        return true;
      } catch (error) {
        if (isCancellation(error)) {
          return false;
        }
        throw error;
      }
    },

    async readSecret(prompt) {
      try {
        const item = await Keychain.getGenericPassword(createOptions(prompt));
        return item
          ? { status: 'verified', secret: item.password }
          : { status: 'unavailable' };
      } catch (error) {
        return { status: isCancellation(error) ? 'cancelled' : 'unavailable' };
      }
    },

    deleteSecret,
  };
}
