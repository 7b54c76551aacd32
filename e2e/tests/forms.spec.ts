import { expect, test } from '../support/fixtures';
import { pickDirectoryItem } from '../support/flows';

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 400 } });

  test('each submit scrolls to the first error', async ({ app, sandbox }) => {
    const { accounts, bank } = app.texts;
    await app.launchSignedIn(await sandbox.createUser());
    await app.openTab('Accounts');
    await app.pressButton(accounts.add);
    await pickDirectoryItem(app, bank.bank, 'yucho', /^ゆうちょ銀行/);
    const firstError = app.page.getByRole('alert').first();

    await app.pressButton(accounts.continueToBank);
    await expect(firstError).toBeInViewport({ ratio: 1 });

    await app.getText('ゆうちょ銀行').scrollIntoViewIfNeeded();
    await app.pressButton(accounts.continueToBank);
    await expect(firstError).toBeInViewport({ ratio: 1 });
  });
});
