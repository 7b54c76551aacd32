import { test } from './support/fixtures';
import { holdRequests } from './support/network';

const CODE_LIFETIME_MS = 5 * 60_000;

test('Show Code', async ({ app, screens, sandbox, page, context }) => {
  const { common, errors, home, showCode } = app.texts;
  const user = await sandbox.createUser();
  await page.clock.install();
  await app.launchSignedIn(user);
  await app.pressButton(home.showCode);
  await screens.captureState('code-pin', showCode.pinDescription);

  await app.enterPin(user.pin);
  await screens.captureState(
    'code',
    page.getByRole('img', { name: showCode.qrCode })
  );

  await context.setOffline(true);
  await screens.captureState('code-offline', showCode.validOffline);
  await page.clock.fastForward(CODE_LIFETIME_MS);
  await screens.captureState('code-expired-offline', showCode.offline);

  const failRequests = await holdRequests(
    page,
    '**/api/present-codes/*/replace'
  );
  await context.setOffline(false);
  await screens.captureState('code-replacing', showCode.replacing);

  await page.clock.fastForward(3000);
  await screens.captureState('code-replacing-slow', common.slowConnection);

  failRequests();
  await screens.captureState('code-error', errors.GATEWAY_UNAVAILABLE);

  await sandbox.post('/consent-revocations', { accountId: user.accountIds[0] });
  await screens.captureState('code-suspended', errors.ACCOUNT_NOT_ACTIVE);
});
