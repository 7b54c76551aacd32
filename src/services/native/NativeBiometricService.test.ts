import { createNativeBiometricService } from './NativeBiometricService';

const mockNativeStore = {
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
};

jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockNativeStore),
}));

const PROMPT = { title: 'Confirm payment', cancelLabel: 'Cancel' };
const CANCELLATION = new Error(
  '[E_AUTH_CANCELED] Authentication prompt canceled by the user.'
);
const biometrics = createNativeBiometricService();

beforeEach(jest.clearAllMocks);

describe('readSecret', () => {
  it('returns the secret after a successful check', async () => {
    mockNativeStore.getItem.mockResolvedValue({ value: 'secret' });

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'verified',
      secret: 'secret',
    });
  });

  it('reports a cancelled prompt', async () => {
    mockNativeStore.getItem.mockRejectedValue(CANCELLATION);

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'cancelled',
    });
  });

  // iOS returns null, and Android an item without a value.
  it.each([null, { key: 'secret' }])(
    'reports the missing secret %j as unavailable',
    async (item) => {
      mockNativeStore.getItem.mockResolvedValue(item);

      expect(await biometrics.readSecret(PROMPT)).toEqual({
        status: 'unavailable',
      });
    }
  );

  it('reports a key that a new fingerprint invalidated as unavailable', async () => {
    mockNativeStore.getItem.mockRejectedValue(new Error('[E_KEY_INVALIDATED]'));

    expect(await biometrics.readSecret(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });
});

describe('saveSecret', () => {
  it('asks for a key that only the enrolled biometrics unlock', async () => {
    const accessControl = 'biometryCurrentSet';
    mockNativeStore.setItem.mockResolvedValue({ metadata: { accessControl } });

    expect(await biometrics.saveSecret('secret', PROMPT)).toBe(true);
    expect(mockNativeStore.setItem.mock.lastCall).toMatchObject([
      { value: 'secret', accessControl },
    ]);
  });

  it.each(['devicePasscode', 'none'])(
    'deletes a secret that the library stored under %s',
    async (accessControl) => {
      mockNativeStore.setItem.mockImplementation(async () => {
        mockNativeStore.deleteItem.mockClear();
        return { metadata: { accessControl } };
      });

      await expect(biometrics.saveSecret('secret', PROMPT)).rejects.toThrow(
        accessControl
      );
      expect(mockNativeStore.deleteItem).toHaveBeenCalled();
    }
  );

  it('resolves to false when the prompt is cancelled', async () => {
    mockNativeStore.setItem.mockRejectedValue(CANCELLATION);

    expect(await biometrics.saveSecret('secret', PROMPT)).toBe(false);
  });

  it('rejects on any other error', async () => {
    const error = new Error('Keystore operation failed');
    mockNativeStore.setItem.mockRejectedValue(error);

    await expect(biometrics.saveSecret('secret', PROMPT)).rejects.toBe(error);
  });
});
