import { Linking, Platform } from 'react-native';
import { getModel, getUniqueId, getVersion } from 'react-native-device-info';
import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '../../types/api';
import type { DeviceService } from '../DeviceService';

export function createNativeDeviceService(): DeviceService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    modelName: getModel(),
    getDeviceId: getUniqueId,
    getPreferredLanguage: () =>
      findBestLanguageTag<Language>(['ja', 'en'])?.languageTag ?? 'en',
    openSystemSettings: () => Linking.openSettings(),
  };
}
