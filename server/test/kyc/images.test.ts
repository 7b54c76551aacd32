import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { decryptData } from '../../src/crypto.js';
import { createUser } from '../support/clients.js';
import { createImage, postKycForm, SAMPLE_JPEG } from '../support/kyc.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

let user;

beforeEach(async () => {
  user = await createUser({ kycStatus: 'none' });
});

function postCase(overrides = {}) {
  return postKycForm(user.api, '/kyc', overrides);
}

describe('the images of POST /kyc', () => {
  it('accepts a My Number card without its back', async () => {
    const response = await postCase({
      documentType: 'myNumberCard',
      idBackImage: undefined,
    });

    expect(response.status).toBe(201);
  });

  it.each(['drivingHistoryCertificate', 'specialPermanentResidentCertificate'])(
    'stores the four photos of a %s',
    async (documentType) => {
      const { body } = await postCase({
        documentType,
        idAngledImage: SAMPLE_JPEG,
      });

      expect(
        await selectStoredRows(
          'SELECT kind FROM kyc_images WHERE case_id = ?',
          body.id
        )
      ).toHaveLength(4);
    }
  );

  it('refuses the back of a My Number card', async () => {
    const response = await postCase({ documentType: 'myNumberCard' });

    expect(response.body).toMatchObject({
      code: 'INVALID_IMAGE',
      field: 'idBackImage',
    });
  });

  it("requires the back of a driver's license", async () => {
    const response = await postCase({ idBackImage: undefined });

    expect(response.body).toMatchObject({
      code: 'INVALID_IMAGE',
      field: 'idBackImage',
    });
  });

  it.each([
    [
      'an SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
      ),
    ],
    ['a truncated JPEG', SAMPLE_JPEG.subarray(0, 100)],
    ['an empty file', Buffer.alloc(0)],
    ['a text field', 'selfie.jpg'],
  ])('refuses %s', async (_description, selfieImage) => {
    const response = await postCase({ selfieImage });

    expect(response.body).toMatchObject({
      code: 'INVALID_IMAGE',
      field: 'selfieImage',
    });
  });

  it('refuses a small file of more than 50 megapixels', async () => {
    const selfieImage = await createImage(8000, 6300).jpeg().toBuffer();

    const response = await postCase({ selfieImage });

    expect(response.body.code).toBe('INVALID_IMAGE');
  });

  it('refuses a progressive JPEG of more than 16 megapixels', async () => {
    const selfieImage = await createImage(4100, 4000)
      .jpeg({ progressive: true })
      .toBuffer();

    const response = await postCase({ selfieImage });

    expect(response.body.code).toBe('INVALID_IMAGE');
  });

  it('accepts a file of 5 MB', async () => {
    const response = await postCase({
      selfieImage: Buffer.concat([SAMPLE_JPEG], MAX_IMAGE_BYTES),
    });

    expect(response.status).toBe(201);
  });

  it('refuses a file above 5 MB', async () => {
    const response = await postCase({
      selfieImage: Buffer.concat([SAMPLE_JPEG], MAX_IMAGE_BYTES + 1),
    });

    expect(response.body.code).toBe('PAYLOAD_TOO_LARGE');
  });

  it('refuses a fifth file', async () => {
    const response = await postCase({
      idAngledImage: SAMPLE_JPEG,
      extraImage: SAMPLE_JPEG,
    });

    expect(response.body.code).toBe('PAYLOAD_TOO_LARGE');
  });
});

describe('a stored image', () => {
  /** Returns the column value that an uploaded selfie produces. */
  async function storeSelfie(selfieImage: Buffer) {
    const { body: kycCase } = await postCase({ selfieImage }).expect(201);
    const [row] = await selectStoredRows(
      "SELECT encrypted_jpeg FROM kyc_images WHERE case_id = ? AND kind = 'selfieImage'",
      kycCase.id
    );
    return row.encrypted_jpeg;
  }

  function readMetadata(storedImage: Buffer) {
    const { config } = server.dependencies;
    return sharp(decryptData(config, storedImage)).metadata();
  }

  it('is unreadable without the encryption key', async () => {
    const storedImage = await storeSelfie(SAMPLE_JPEG);

    await expect(sharp(storedImage).metadata()).rejects.toThrow(
      'unsupported image format'
    );
  });

  it('is a JPEG even if a PNG was uploaded', async () => {
    const storedImage = await storeSelfie(await createImage().png().toBuffer());

    expect(await readMetadata(storedImage)).toMatchObject({ format: 'jpeg' });
  });

  it('has no EXIF data', async () => {
    const photo = createImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 26/1 0/1' },
    });

    const storedImage = await storeSelfie(await photo.jpeg().toBuffer());

    expect(await readMetadata(storedImage)).not.toHaveProperty('exif');
  });

  it('is rotated by its EXIF orientation', async () => {
    const photo = createImage(320, 200).withMetadata({ orientation: 6 });

    const storedImage = await storeSelfie(await photo.jpeg().toBuffer());

    expect(await readMetadata(storedImage)).toMatchObject({
      width: 200,
      height: 320,
    });
  });

  it('is at most 2,000 pixels on a side', async () => {
    const storedImage = await storeSelfie(
      await createImage(4000, 3000).jpeg().toBuffer()
    );

    expect(await readMetadata(storedImage)).toMatchObject({
      width: 2000,
      height: 1500,
    });
  });
});
