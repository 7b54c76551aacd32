import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  pressButton,
  queryAlert,
  queryHeading,
  scanCode,
  scanMerchantCode,
  services,
  suspendApp,
} from '../support';

beforeEach(() => launchSignedIn());

test('makes one lookup for thirty scanner callbacks', async () => {
  await scanMerchantCode();

  expect(api.listRequests('GET /merchants/resolve')).toHaveLength(1);
});

test('reads the same code again after going back', async () => {
  await scanMerchantCode();
  await pressButton('Back');

  await scanCode(MERCHANT_QR_PAYLOAD);

  expect(queryHeading('Enter Amount')).toBeOnTheScreen();
});

test('rejects an unsupported code without sending it', async () => {
  await pressButton('Scan');

  await scanCode('https://example.com');

  expect(queryAlert('Not a supported code')).toBeOnTheScreen();
  expect(api.listRequests('GET /merchants/resolve')).toHaveLength(0);
});

test('reads a merchant code after an unsupported one', async () => {
  await pressButton('Scan');
  await scanCode('https://example.com');

  await scanCode(MERCHANT_QR_PAYLOAD);

  expect(queryHeading('Enter Amount')).toBeOnTheScreen();
});

test.each(['MERCHANT_CLOSED', 'MERCHANT_NOT_FOUND'] as const)(
  'shows %s before amount entry',
  async (code) => {
    api.setFault('GET /merchants/resolve', createRefusal(code));

    await scanMerchantCode();

    expect(queryAlert(en.errors[code])).toBeOnTheScreen();
  }
);

test('does not look a rejected code up again while it stays in view', async () => {
  api.setFault('GET /merchants/resolve', createRefusal('MERCHANT_CLOSED'));
  await scanMerchantCode();

  await scanCode(MERCHANT_QR_PAYLOAD);

  expect(api.listRequests('GET /merchants/resolve')).toHaveLength(1);
});

test('links to the system settings if the camera is denied', async () => {
  const openSystemSettings = jest.spyOn(services.device, 'openSystemSettings');
  services.camera.permission.status = 'denied';
  await pressButton('Scan');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('starts the camera on returning with the permission', async () => {
  services.camera.permission.status = 'denied';
  await pressButton('Scan');
  services.camera.permission.status = 'granted';

  await suspendApp(5000);
  await scanCode(MERCHANT_QR_PAYLOAD);

  expect(queryHeading('Enter Amount')).toBeOnTheScreen();
});
