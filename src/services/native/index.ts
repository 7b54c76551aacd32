import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import type { Services } from '..';
import { LongPollPushService } from '../LongPollPushService';
import { createNativeBarcodeService } from './NativeBarcodeService';
import { createNativeBiometricService } from './NativeBiometricService';
import { createNativeBrightnessService } from './NativeBrightnessService';
import { createNativeBrowserService } from './NativeBrowserService';
import { createNativeCameraService } from './NativeCameraService';
import { createNativeClipboardService } from './NativeClipboardService';
import { createNativeContactService } from './NativeContactService';
import { createNativeCrashReportService } from './NativeCrashReportService';
import { createNativeDeviceService } from './NativeDeviceService';
import { createNativeHapticService } from './NativeHapticService';
import { createNativeKeychainStore } from './NativeKeychainStore';
import { createNativeMapService } from './NativeMapService';
import { createNativeNetworkService } from './NativeNetworkService';
import { createNativeNfcService } from './NativeNfcService';
import { createNativeNotificationService } from './NativeNotificationService';
import { createNativePhotoLibraryService } from './NativePhotoLibraryService';
import { createNativeShareService } from './NativeShareService';
import { createNativeSoundService } from './NativeSoundService';
import { readAppConfig } from './config';

/** Call it once, at launch: it starts Bugsnag and registers the notification handlers. */
export function createNativeServices(): Services {
  const crashReports = createNativeCrashReportService(Config.BUGSNAG_API_KEY);
  const config = readAppConfig();
  const device = createNativeDeviceService();

  return {
    config,
    transport: fetch,
    barcode: createNativeBarcodeService(),
    biometrics: createNativeBiometricService(),
    brightness: createNativeBrightnessService(),
    browser: createNativeBrowserService(),
    camera: createNativeCameraService(),
    clipboard: createNativeClipboardService(),
    contacts: createNativeContactService(),
    crashReports,
    device,
    haptics: createNativeHapticService(),
    keychain: createNativeKeychainStore(),
    maps: createNativeMapService(),
    network: createNativeNetworkService(),
    nfc: createNativeNfcService(),
    notifications: createNativeNotificationService(),
    photoLibrary: createNativePhotoLibraryService(),
    push: new LongPollPushService(config.apiUrl, fetch, device),
    share: createNativeShareService(),
    sound: createNativeSoundService(),
    storage: createAsyncStorage('jikapay'),
  };
}
