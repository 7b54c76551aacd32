import type { HttpTransport } from '../../src/api/client';
import type { Services } from '../../src/services';
import type { DeviceService } from '../../src/services/DeviceService';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { LongPollPushService } from '../../src/services/LongPollPushService';
import type { NetworkService } from '../../src/services/NetworkService';
import type { NfcStatus } from '../../src/services/NfcService';
import { version } from '../../package.json';
import {
  FakeBiometricService,
  type FakeSensorState,
} from '../fakes/FakeBiometricService';
import { createFakeCameraService } from '../fakes/FakeCameraService';
import { FakeContactService } from '../fakes/FakeContactService';
import { FakePermission } from '../fakes/FakePermission';
import { drawSamplePhoto } from './drawSamplePhoto';
import { pickQrCodes } from './pickQrCodes';
import { PreviewBarcodeView } from './PreviewBarcodeView';
import { PreviewBrowserService } from './PreviewBrowserService';
import { PreviewNfcService } from './PreviewNfcService';
import { PreviewNotificationService } from './PreviewNotificationService';
import { previewShareService } from './PreviewShareService';

const CHIME_URL = new URL('../../assets/sounds/chime.wav', import.meta.url)
  .href;

/** The query string sets the device's state: `?camera=denied&biometrics=cancelled`. */
const deviceSettings = new URLSearchParams(location.search);

const device: DeviceService = {
  platform: 'ios',
  appVersion: version,
  modelName: 'Preview',
  getDeviceId: async () => deviceSettings.get('deviceId') ?? 'sandbox-device',
  getPreferredLanguage: () =>
    navigator.language.startsWith('ja') ? 'ja' : 'en',
  // Plays a user who grants every permission there.
  openSystemSettings: async () => location.assign(location.pathname),
};

const network: NetworkService = {
  onConnectionChange(handler) {
    const controller = new AbortController();
    for (const eventType of ['online', 'offline']) {
      window.addEventListener(eventType, () => handler(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

function getPermissionSetting(name: string): 'granted' | 'denied' {
  return deviceSettings.get(name) === 'denied' ? 'denied' : 'granted';
}

function createLocalStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

export function createPreviewServices(): Services {
  const apiUrl = `${location.origin}/api`;
  const transport: HttpTransport = (request, options) =>
    fetch(request, options);
  const keychain = createLocalStore('keychain:');
  const { documentElement } = document;

  return {
    config: {
      apiUrl,
      termsUrl: 'https://jikapay.example/terms',
      privacyUrl: 'https://jikapay.example/privacy',
      supportUrl: 'https://jikapay.example/support',
    },
    transport,
    barcode: { BarcodeView: PreviewBarcodeView },
    biometrics: new FakeBiometricService(
      keychain,
      (deviceSettings.get('biometrics') ?? 'verified') as FakeSensorState
    ),
    brightness: {
      maximizeBrightness: () =>
        documentElement.setAttribute('data-brightness', 'maximum'),
      restoreBrightness: () =>
        documentElement.removeAttribute('data-brightness'),
    },
    browser: new PreviewBrowserService(deviceSettings.get('link')),
    camera: createFakeCameraService({
      sandboxUrl: location.origin,
      permission: new FakePermission(getPermissionSetting('camera')),
      createPhoto:
        deviceSettings.get('camera') === 'failing'
          ? () => Promise.reject(new Error('The camera setting is failing'))
          : drawSamplePhoto,
    }),
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    contacts: new FakeContactService(getPermissionSetting('contacts')),
    crashReports: { reportError: console.error },
    device,
    haptics: {
      playFeedback: (feedback) => console.debug(`Haptic feedback: ${feedback}`),
    },
    keychain,
    maps: {
      openAddress: async (address) => {
        window.open(`https://maps.apple.com/?q=${encodeURIComponent(address)}`);
      },
    },
    network,
    nfc: new PreviewNfcService(
      (deviceSettings.get('nfc') ?? 'enabled') as NfcStatus
    ),
    notifications: new PreviewNotificationService(
      getPermissionSetting('notifications')
    ),
    photoLibrary: { pickQrCodes },
    push: new LongPollPushService(apiUrl, transport, device),
    share: previewShareService,
    // A browser refuses to play sound before the first tap.
    sound: {
      playChime: () => new Audio(CHIME_URL).play().catch(console.debug),
    },
    storage: createLocalStore('storage:'),
  };
}
