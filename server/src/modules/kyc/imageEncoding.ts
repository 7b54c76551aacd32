import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../errors.js';
import type { ImageKind } from '../../types/kycImage.js';

const MAX_PIXEL_COUNT = 50_000_000;
/** A progressive JPEG or an interlaced PNG cannot be streamed, and takes up to 8 bytes of memory a pixel. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 16_000_000;
const MAX_STORED_SIDE_PIXELS = 2000;

// sharp would otherwise also decode SVG, TIFF and other formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'],
});
sharp.cache(false);

// One image at a time leaves the other threads of libuv's pool to the PIN hashes.
const runExclusively = pLimit(1);

async function convertImage(file: Buffer): Promise<Buffer> {
  const { isProgressive } = await sharp(file).metadata();
  const limitInputPixels = isProgressive
    ? MAX_PROGRESSIVE_PIXEL_COUNT
    : MAX_PIXEL_COUNT;
  return sharp(file, { limitInputPixels })
    .autoOrient()
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Re-encoding applies the EXIF orientation and drops all metadata, including the location. */
export async function encodeJpeg(
  kind: ImageKind,
  file: Buffer | undefined
): Promise<Buffer> {
  if (!file) {
    throw new ApiError('INVALID_IMAGE', `${kind} is missing`, { field: kind });
  }
  try {
    return await runExclusively(() => convertImage(file));
  } catch {
    throw new ApiError(
      'INVALID_IMAGE',
      `${kind} must be a JPEG or PNG of at most ${MAX_PIXEL_COUNT} pixels, or ${MAX_PROGRESSIVE_PIXEL_COUNT} if it is progressive`,
      { field: kind }
    );
  }
}
