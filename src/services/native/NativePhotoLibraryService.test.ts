import { launchImageLibrary } from 'react-native-image-picker';
import { createNativePhotoLibraryService } from './NativePhotoLibraryService';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('rn-qr-generator', () => ({
  detect: async ({ uri }: { uri: string }) => ({ values: [`code of ${uri}`] }),
}));

const { pickQrCodes } = createNativePhotoLibraryService();

it('decodes the file that the picker returns', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///slip.jpg' }] });

  await expect(pickQrCodes()).resolves.toEqual(['code of file:///slip.jpg']);
});

it('resolves to undefined if the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await expect(pickQrCodes()).resolves.toBeUndefined();
});

it('rejects if the picker reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(pickQrCodes()).rejects.toThrow('errorCode others');
});
