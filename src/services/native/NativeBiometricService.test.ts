import * as Keychain from 'react-native-keychain';
import { createNativeBiometricService } from './NativeBiometricService';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
  };
});

const PROMPT = { title: 'Confirm payment', cancelLabel: 'Cancel' };
const { AUTH_CANCELED, BIOMETRIC_LOCKOUT, INTERNAL_ERROR } =
  Keychain.ERROR_CODE;
const keychain = jest.mocked(Keychain);
const biometrics = createNativeBiometricService();

describe('readSecret', () => {
  it('returns the secret after a successful check', async () => {
    keychain.getGenericPassword.mockResolvedValue({
      password: 'secret',
    } as Keychain.UserCredentials);

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'verified',
      secret: 'secret',
    });
  });

  it('reports a cancelled prompt', async () => {
    keychain.getGenericPassword.mockRejectedValue({ code: AUTH_CANCELED });

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'cancelled',
    });
  });

  it('reports a missing secret as unavailable', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });

  it('reports a locked-out sensor as unavailable', async () => {
    keychain.getGenericPassword.mockRejectedValue({ code: BIOMETRIC_LOCKOUT });

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });
});

describe('saveSecret', () => {
  it('resolves to false when the prompt is cancelled', async () => {
    keychain.setGenericPassword.mockRejectedValue({ code: AUTH_CANCELED });

    expect(await biometrics.saveSecret('secret', PROMPT)).toBe(false);
  });

  it('rejects on any other error', async () => {
    const error = { code: INTERNAL_ERROR };
    keychain.setGenericPassword.mockRejectedValue(error);

    await expect(biometrics.saveSecret('secret', PROMPT)).rejects.toBe(error);
  });
});
