import { Linking, Platform } from 'react-native';
import type { MapService } from '../MapService';

export function createNativeMapService(): MapService {
  const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  return {
    openAddress: (address) =>
      Linking.openURL(`${baseUrl}?q=${encodeURIComponent(address)}`),
  };
}
