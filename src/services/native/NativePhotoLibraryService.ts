import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibraryService } from '../PhotoLibraryService';
import { decodeQrCodes } from './decodeQrCodes';

/** Bounds the decoder's memory. In a photo of a whole A4 page, a module of an eL-QR code keeps about 4 pixels. */
const MAX_SIDE_PIXELS = 4096;

export function createNativePhotoLibraryService(): PhotoLibraryService {
  return {
    async pickQrCodes() {
      const { didCancel, errorCode, assets } = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_SIDE_PIXELS,
        maxHeight: MAX_SIDE_PIXELS,
      });
      if (didCancel) {
        return undefined;
      }
      const fileUri = assets?.[0]?.uri;
      if (!fileUri) {
        throw new Error(`The photo picker failed with errorCode ${errorCode}`);
      }
      return decodeQrCodes(fileUri);
    },
  };
}
