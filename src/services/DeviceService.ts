import type { Language, Schemas } from '../types/api';

export interface DeviceService {
  platform: Schemas['DeviceToken']['platform'];
  appVersion: string;
  modelName: string;
  getDeviceId(): Promise<string>;
  getPreferredLanguage(): Language;
  openSystemSettings(): Promise<void>;
}
