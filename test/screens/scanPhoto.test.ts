import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  services,
  TAX_SLIP_QR_PAYLOAD,
} from '../support';

const UNSUPPORTED_QR_PAYLOAD = 'https://example.com';

function pickPhoto(qrPayloads: string[] | undefined): Promise<void> {
  services.photoLibrary.qrPayloads = qrPayloads;
  return pressButton('Photo');
}

describe('with the camera permission', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('Scan');
  });

  test.each([
    [MERCHANT_QR_PAYLOAD, 'Enter Amount'],
    [TAX_SLIP_QR_PAYLOAD, 'Confirm Tax Payment'],
  ])('routes a photo of %s to %s', async (qrPayload, expectedTitle) => {
    await pickPhoto([qrPayload]);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('skips unsupported and repeated codes in a photo', async () => {
    await pickPhoto([
      UNSUPPORTED_QR_PAYLOAD,
      TAX_SLIP_QR_PAYLOAD,
      TAX_SLIP_QR_PAYLOAD,
    ]);

    expect(queryHeading('Confirm Tax Payment')).toBeOnTheScreen();
  });

  test('says that a photo has no code', async () => {
    await pickPhoto([]);

    expect(queryHeading('No QR code found')).toBeOnTheScreen();
  });

  test('says that a photo has only unsupported codes', async () => {
    await pickPhoto([UNSUPPORTED_QR_PAYLOAD]);

    expect(queryHeading('Not a supported code')).toBeOnTheScreen();
  });

  test('takes another photo after one without a code', async () => {
    await pickPhoto([]);
    services.photoLibrary.qrPayloads = [MERCHANT_QR_PAYLOAD];

    await pressButton('Choose another photo');

    expect(queryHeading('Enter Amount')).toBeOnTheScreen();
  });

  test('opens the code that the user chooses among several', async () => {
    await pickPhoto([TAX_SLIP_QR_PAYLOAD, MERCHANT_QR_PAYLOAD]);

    await pressButton('Komugi Bakery');

    expect(queryHeading('Enter Amount')).toBeOnTheScreen();
  });

  test('marks a paid slip among several codes', async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_SLIP_ALREADY_PAID')
    );

    await pickPhoto([TAX_SLIP_QR_PAYLOAD, MERCHANT_QR_PAYLOAD]);

    expect(queryButton(/Already paid/)).toBeOnTheScreen();
  });

  test('stays on Scan if the picker is cancelled', async () => {
    await pickPhoto(undefined);

    expect(queryHeading('Scan')).toBeOnTheScreen();
  });

  test('says that a photo could not be opened', async () => {
    jest
      .spyOn(services.photoLibrary, 'pickQrCodes')
      .mockRejectedValue(new Error('Unsupported file type'));

    await pressButton('Photo');

    expect(queryAlert(en.scan.photo.failed)).toBeOnTheScreen();
  });
});

test('reads a photo without the camera permission', async () => {
  services.camera.permission.status = 'denied';
  await launchSignedIn();
  await pressButton('Scan');

  await pickPhoto([MERCHANT_QR_PAYLOAD]);

  expect(queryHeading('Enter Amount')).toBeOnTheScreen();
});
