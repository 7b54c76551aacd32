import { Linking, Platform } from 'react-native';
import { createNativeMapService } from './NativeMapService';

it.each([
  ['ios', 'https://maps.apple.com/?q=%E7%A5%9E%E7%94%B0%20A%26B'],
  ['android', 'geo:0,0?q=%E7%A5%9E%E7%94%B0%20A%26B'],
] as const)(
  'opens the encoded address in the map app on %s',
  async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNativeMapService().openAddress('神田 A&B');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  }
);
