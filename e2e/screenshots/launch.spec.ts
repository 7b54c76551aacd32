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
