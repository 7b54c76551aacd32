import { test } from './support/fixtures';

// The accessibility audit is an inline script, which the pages' policy forbids.
test.use({ bypassCSP: true });

test('the public pages', async ({ app, screens, sandbox, stack, page }) => {
  const { auth, freeze } = app.texts;
  const user = await sandbox.createUser();
  await page.goto(`${stack.apiUrl}/delete-account`);
  await screens.captureState('web-delete-account', page.getByRole('list'));

  await page.goto(`${stack.apiUrl}/freeze`);
  await screens.captureState('web-freeze', freeze.action);

  await app.fillField(auth.phone, user.phone);
  await app.fillField(freeze.birthDate, '19900405');
  await app.fillField(freeze.pin, '902817');
  await app.pressButton(freeze.action);
  await screens.captureState('web-freeze-mismatch', page.getByRole('alert'));

  await app.fillField(freeze.pin, user.pin);
  await app.pressButton(freeze.action);
  await screens.captureState('web-freeze-done', freeze.frozenTitle);
});

test('links that are opened without the app', async ({
  screens,
  stack,
  page,
}) => {
  await page.goto(`${stack.apiUrl}/r/${'0'.repeat(32)}`);
  await screens.captureState('web-request', page.getByRole('list'));

  await page.goto(`${stack.apiUrl}/invitation`);
  await screens.captureState('web-invitation', page.getByRole('list'));
});
