import type { View } from 'react-native';
import { releaseCapture } from 'react-native-view-shot';
import { createNativeShareService } from './NativeShareService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///cache/receipt.png',
  releaseCapture: jest.fn(),
}));
jest.useFakeTimers();

it('deletes the image only after the receiving app has had time to read it', async () => {
  await createNativeShareService().shareViewAsImage({} as View, 'receipt');
  expect(releaseCapture).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(releaseCapture).toHaveBeenCalledWith('file:///cache/receipt.png');
});
