import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { Photo } from '../CameraService';

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY_PERCENT = 80;

/** Returns a resized JPEG as a data URI, so that an identity document is never written to disk. */
export async function encodePhoto(image: Image): Promise<Photo> {
  const scale = Math.min(
    1,
    MAX_SIDE_PIXELS / Math.max(image.width, image.height)
  );
  // On iOS this also applies the orientation flag to the pixels, so it runs at scale 1 too.
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale)
  );
  const { buffer } = await resizedImage.toEncodedImageDataAsync(
    'jpg',
    JPEG_QUALITY_PERCENT
  );
  const uri = `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}`;
  return { uri, uploadPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}
