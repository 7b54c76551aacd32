import type { View } from 'react-native';
import Share from 'react-native-share';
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

it('shares a CSV file with its byte order mark', async () => {
  const content = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61).buffer;

  await createNativeShareService().shareCsv(content, 'history');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,77u/YQ=='],
      filenames: ['history.csv'],
    })
  );
});
