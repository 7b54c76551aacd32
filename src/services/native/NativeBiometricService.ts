import { getSupportedBiometryType } from 'react-native-keychain';
import {
  deleteItem,
  getItem,
  isAuthenticationCanceledError,
  setItem,
  type AccessControl,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import type { BiometricPrompt, BiometricService } from '../BiometricService';

const SERVICE = 'jp.jikapay.app.biometricSecret';
const SECRET_KEY = 'secret';

/** Under these, each read takes a biometric check, and a new face or fingerprint invalidates the secret. */
const BIOMETRIC_ONLY_CONTROLS: AccessControl[] = [
  'biometryCurrentSet',
  'secureEnclaveBiometry',
];

function createOptions(prompt: BiometricPrompt): SensitiveInfoOptions {
  return {
    service: SERVICE,
    accessControl: 'biometryCurrentSet',
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

async function deleteSecret(): Promise<void> {
  await deleteItem(SECRET_KEY, { service: SERVICE });
}

async function writeSecret(
  secret: string,
  prompt: BiometricPrompt
): Promise<void> {
  const { metadata } = await setItem(SECRET_KEY, secret, createOptions(prompt));
  // While the sensor is unavailable, the library selects the screen lock or no check at all.
  if (!BIOMETRIC_ONLY_CONTROLS.includes(metadata.accessControl)) {
    await deleteSecret();
    throw new Error(
      `accessControl is ${metadata.accessControl}, which takes no biometric check`
    );
  }
}

export function createNativeBiometricService(): BiometricService {
  return {
    // react-native-sensitive-info also counts Android's weak sensors, which cannot unlock a key.
    async isSupported() {
      return Boolean(await getSupportedBiometryType());
    },

    async saveSecret(secret, prompt) {
      // Android reuses an existing Keystore key, which may have been invalidated.
      await deleteSecret();
      try {
        await writeSecret(secret, prompt);
        return true;
      } catch (error) {
        if (isAuthenticationCanceledError(error)) {
          return false;
        }
        throw error;
      }
    },

    async readSecret(prompt) {
      try {
        const item = await getItem(SECRET_KEY, createOptions(prompt));
        return item?.value
          ? { status: 'verified', secret: item.value }
          : { status: 'unavailable' };
      } catch (error) {
        const isCancelled = isAuthenticationCanceledError(error);
        return { status: isCancelled ? 'cancelled' : 'unavailable' };
      }
    },

    deleteSecret,
  };
}
