import { pickQrPhoto } from '../support/qrPhotos';
import { createHouseholdSlips } from '../support/taxSlips';
import { test } from './support/fixtures';
import { holdRequests } from './support/network';

test('Scan and the codes that it rejects', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { errors, home, scan } = app.texts;
  const merchant = await sandbox.createMerchant();
  const closedMerchant = await sandbox.createMerchant({ isClosed: true });
  await app.launchSignedIn(await sandbox.createUser());
  await app.pressButton(home.scan);
  await screens.captureState('scan', scan.instructions.anyCode);
  await screens.captureOfflineState('scan');

  await app.presentToCamera('not a payment code');
  await screens.captureState('scan-unsupported', errors.UNSUPPORTED_CODE);

  await app.presentToCamera(closedMerchant.qrPayload);
  await screens.captureState('scan-closed-store', errors.MERCHANT_CLOSED);

  await holdRequests(page, /\/api\/merchants\/resolve/);
  await app.presentToCamera(merchant.qrPayload);
  await screens.captureState('scan-resolving', scan.resolving);
});

test('photos with no code and with several', async ({
  app,
  screens,
  sandbox,
}) => {
  const { home, scan } = app.texts;
  const merchant = await sandbox.createMerchant({ storeName: '見本商店' });
  const slipPayloads = await createHouseholdSlips(sandbox);
  await app.launchSignedIn(await sandbox.createUser());
  await app.pressButton(home.scan);

  await pickQrPhoto(app, scan.photo.pick, []);
  await screens.captureState('scan-photo-no-code', scan.photo.noCodeTitle);

  await pickQrPhoto(app, scan.photo.pickAnother, [
    ...slipPayloads.slice(0, 2),
    merchant.qrPayload,
  ]);
  await app.getText('見本商店').waitFor();
  await screens.captureState('scan-photo-several', /^¥32,000/);
});

test('Scan without the camera permission', async ({
  app,
  screens,
  sandbox,
}) => {
  await app.launchSignedIn(await sandbox.createUser(), { camera: 'denied' });
  await app.pressButton(app.texts.home.scan);
  await screens.captureState('scan-denied', app.texts.common.cameraDenied);
});
