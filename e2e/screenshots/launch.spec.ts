import { test } from './support/fixtures';

test('the crash screen', async ({ app, screens, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unreadable');
    };
  });
  await app.launch();
  await screens.captureState('crash', app.texts.common.crashTitle);
});

test('the logo while the stored state loads', async ({
  app,
  screens,
  page,
}) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => new Promise(() => undefined);
  });
  await app.launch();
  await screens.captureState('launch', page.getByRole('progressbar'));
});

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';
const LINK_RESOURCES = {
  'detail': 'transactions',
  'link-result': 'account-links',
};

for (const [name, resource] of Object.entries(LINK_RESOURCES)) {
  test(`a launch from a link to ${resource}`, async ({
    app,
    screens,
    sandbox,
  }) => {
    const user = await sandbox.createUser();
    await screens.captureQueryStates(name, `**/api/${resource}/*`, () =>
      app.launchSignedIn(user, { link: `jikapay://${resource}/${UNKNOWN_ID}` })
    );
    await screens.captureState(`${name}-not-found`, app.texts.errors.NOT_FOUND);
  });
}
