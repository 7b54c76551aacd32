import type { HttpTransport } from '../api/client';
import type { BarcodeService } from './BarcodeService';
import type { BiometricService } from './BiometricService';
import type { BrightnessService } from './BrightnessService';
import type { BrowserService } from './BrowserService';
import type { CameraService } from './CameraService';
import type { ClipboardService } from './ClipboardService';
import type { ContactService } from './ContactService';
import type { CrashReportService } from './CrashReportService';
import type { DeviceService } from './DeviceService';
import type { HapticService } from './HapticService';
import type { KeyValueStore } from './KeyValueStore';
import type { MapService } from './MapService';
import type { NetworkService } from './NetworkService';
import type { NfcService } from './NfcService';
import type { NotificationService } from './NotificationService';
import type { PhotoLibraryService } from './PhotoLibraryService';
import type { PushService } from './PushService';
import type { ShareService } from './ShareService';
import type { SoundService } from './SoundService';

export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
}

/** Everything that the app needs from its device. An entry point passes it to `<App>`. */
export interface Services {
  config: AppConfig;
  transport: HttpTransport;
  barcode: BarcodeService;
  biometrics: BiometricService;
  brightness: BrightnessService;
  browser: BrowserService;
  camera: CameraService;
  clipboard: ClipboardService;
  contacts: ContactService;
  crashReports: CrashReportService;
  device: DeviceService;
  haptics: HapticService;
  /** Encrypted. On iOS it survives a reinstall. */
  keychain: KeyValueStore;
  maps: MapService;
  network: NetworkService;
  nfc: NfcService;
  notifications: NotificationService;
  photoLibrary: PhotoLibraryService;
  push: PushService;
  share: ShareService;
  sound: SoundService;
  /** Not encrypted, so it never holds a PIN, token or biometric secret. A reinstall erases it. */
  storage: KeyValueStore;
}
