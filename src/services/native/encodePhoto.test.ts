import type { Image } from 'react-native-nitro-image';
import { encodePhoto } from './encodePhoto';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

function createImage(width: number, height: number): Image {
  const resizeAsync = jest.fn().mockResolvedValue({
    toEncodedImageDataAsync: async () => ({ buffer: JPEG_BYTES.buffer }),
  });
  return { width, height, resizeAsync } as unknown as Image;
}

it('scales the longer side down to 2000 pixels', async () => {
  const image = createImage(3024, 4032);

  await encodePhoto(image);

  expect(image.resizeAsync).toHaveBeenCalledWith(1500, 2000);
});

it('does not enlarge a small image', async () => {
  const image = createImage(640, 480);

  await encodePhoto(image);

  expect(image.resizeAsync).toHaveBeenCalledWith(640, 480);
});

it('returns the JPEG as a data URI', async () => {
  const photo = await encodePhoto(createImage(640, 480));

  expect(photo.uri).toBe('data:image/jpeg;base64,/9j/');
});
