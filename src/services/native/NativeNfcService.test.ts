import type { NfcService } from '../NfcService';

type NativeResults = Record<string, unknown[]>;

const NATIVE_RESULTS: NativeResults = {
  start: [],
  isSupported: [null, true],
  isEnabled: [null, true],
  hasTagEventRegistration: [null, false],
  registerTagEvent: [],
  requestTechnology: [null, 'IsoDep'],
  setTimeout: [],
  transceive: [null, [0x30, 0x90, 0x00]],
  sendCommandAPDUBytes: [null, [0x30], 0x90, 0x00],
};

/** Loads the library's JavaScript over a native module whose callbacks receive `results`. */
function loadService(platform: string, results: NativeResults = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const nativeModule = Object.fromEntries(
    Object.entries({ ...NATIVE_RESULTS, ...results }).map(([name, result]) => [
      name,
      jest.fn((...parameters) => parameters.at(-1)(...result)),
    ])
  );
  Platform.OS = platform;
  NativeModules.NfcManager = {
    ...nativeModule,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const nfc: NfcService =
    require('./NativeNfcService').createNativeNfcService();
  return { nfc, nativeModule };
}

it('reports a phone without NFC', async () => {
  const { nfc } = loadService('android', { isSupported: [null, false] });

  expect(await nfc.getStatus()).toBe('unsupported');
});

it('reports that NFC is turned off', async () => {
  const { nfc } = loadService('android', { isEnabled: [null, false] });

  expect(await nfc.getStatus()).toBe('disabled');
});

it.each(['ios', 'android'])(
  'returns the data and the status bytes on %s',
  async (platform) => {
    const { nfc } = loadService(platform);

    const response = await nfc.sendCommand([0x00, 0xb0, 0x00, 0x00, 0x01]);

    expect(response).toEqual([0x30, 0x90, 0x00]);
  }
);

it.each([
  ['ios', 'NFCError:200'],
  ['android', 'cancelled'],
])('resolves to false when %s cancels the wait', async (platform, error) => {
  const { nfc } = loadService(platform, { requestTechnology: [error] });

  expect(await nfc.openSession('Hold the card')).toBe(false);
});

it('rejects when the wait times out', async () => {
  const { nfc } = loadService('ios', { requestTechnology: ['NFCError:201'] });

  await expect(nfc.openSession('Hold the card')).rejects.toThrow();
});

it('extends the command timeout on Android', async () => {
  const { nfc, nativeModule } = loadService('android');

  await nfc.openSession('Hold the card');

  expect(nativeModule.setTimeout).toHaveBeenCalledWith(
    5000,
    expect.any(Function)
  );
});
