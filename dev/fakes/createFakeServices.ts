import type { Services } from '../../src/services';
import { FAKE_API_URL, FakeApi } from '../api/FakeApi';
import { FakeBiometricService } from './FakeBiometricService';
import { FakeBrightnessService } from './FakeBrightnessService';
import { FakeBrowserService } from './FakeBrowserService';
import { FakeContactService } from './FakeContactService';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMapService } from './FakeMapService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeNfcService } from './FakeNfcService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePhotoLibraryService } from './FakePhotoLibraryService';
import { FakePushService } from './FakePushService';
import {
  createHeadlessCameraService,
  type HeadlessCameraService,
} from './HeadlessCameraService';

export interface FakeServices extends Services {
  biometrics: FakeBiometricService;
  brightness: FakeBrightnessService;
  browser: FakeBrowserService;
  camera: HeadlessCameraService;
  contacts: FakeContactService;
  keychain: FakeKeyValueStore;
  maps: FakeMapService;
  network: FakeNetworkService;
  nfc: FakeNfcService;
  notifications: FakeNotificationService;
  photoLibrary: FakePhotoLibraryService;
  push: FakePushService;
  storage: FakeKeyValueStore;
}

/** Returns an in-memory device with a fresh install, whose requests go to `api`. */
export function createFakeServices(api = new FakeApi()): FakeServices {
  const keychain = new FakeKeyValueStore();
  return {
    config: {
      apiUrl: FAKE_API_URL,
      termsUrl: 'https://jikapay.example/terms',
      privacyUrl: 'https://jikapay.example/privacy',
      supportUrl: 'https://jikapay.example/support',
    },
    transport: api.transport,
    barcode: { BarcodeView: () => null },
    biometrics: new FakeBiometricService(keychain),
    brightness: new FakeBrightnessService(),
    browser: new FakeBrowserService(),
    camera: createHeadlessCameraService(),
    clipboard: { copyText: () => undefined },
    contacts: new FakeContactService(),
    crashReports: { reportError: (error) => console.error(error) },
    device: {
      platform: 'ios',
      appVersion: '1.0.0',
      modelName: 'Fake phone',
      getDeviceId: async () => 'fake-device',
      getPreferredLanguage: () => 'en',
      openSystemSettings: async () => undefined,
    },
    haptics: { playFeedback: () => undefined },
    keychain,
    maps: new FakeMapService(),
    network: new FakeNetworkService(),
    nfc: new FakeNfcService(),
    notifications: new FakeNotificationService(),
    photoLibrary: new FakePhotoLibraryService(),
    push: new FakePushService(),
    share: {
      shareViewAsImage: async () => undefined,
      shareCsv: async () => undefined,
      shareText: async () => undefined,
    },
    sound: { playChime: () => undefined },
    storage: new FakeKeyValueStore(),
  };
}
