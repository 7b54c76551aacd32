import { Images } from 'react-native-nitro-image';
import type { Photo, PhotoViewProps } from '../../src/services/CameraService';
import { encodePhoto } from '../../src/services/native/encodePhoto';

const WIDTH_PIXELS = 900;
const HEIGHT_PIXELS = 1200;
const HAS_ALPHA = false;
const FILL_COLORS = {
  back: { r: 0.5, g: 0.7, b: 1 },
  front: { r: 1, g: 0.8, b: 0.6 },
};

/** Returns a single-colour JPEG, encoded like a real capture. */
export async function createSamplePhoto(
  position: PhotoViewProps['position']
): Promise<Photo> {
  const image = await Images.createBlankImageAsync(
    WIDTH_PIXELS,
    HEIGHT_PIXELS,
    HAS_ALPHA,
    FILL_COLORS[position]
  );
  return encodePhoto(image);
}
