import { openConsole } from '../support/console';
import { test } from './support/fixtures';

const DIRECTORY_URL = /\/api\/merchants\?/;

test('Store directory', async ({ app, screens, sandbox, page }) => {
  const { merchants, common } = app.texts;
  await app.launchSignedIn(await sandbox.createUser());
  await screens.captureQueryStates('merchants', DIRECTORY_URL, () =>
    app.pressButton(merchants.shortTitle)
  );
  await screens.captureState('merchants', merchants.new);

  await page.getByRole('radio', { name: merchants.categories.cafe }).click();
  await Promise.all([
    page.waitForResponse(new RegExp(encodeURIComponent('神田'))),
    app.fillField(merchants.searchLabel, '神田'),
  ]);
  await screens.captureState('merchants-search', '喫茶こもれび 神田店');
  await screens.captureKeyboardState('merchants', merchants.searchLabel);

  await app.fillField(merchants.searchLabel, '那覇');
  await screens.captureState('merchants-no-matches', common.noMatches);

  await page.route(DIRECTORY_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await app.pressButton(merchants.showAll);
  await screens.captureState('merchants-empty', merchants.emptyTitle);
});

test("A merchant's pages in the console", async ({ browser, stack }, {
  project,
}) => {
  test.skip(
    project.name !== 'ja-large',
    'The console has one language and size'
  );
  const consolePage = await openConsole(browser, stack);
  function capturePage(name: string) {
    const path = `build/screenshots/${project.name}/console-${name}.png`;
    return consolePage.screenshot({ path, fullPage: true });
  }

  await consolePage.goto('/merchants?query=あおば');
  await consolePage.getByRole('link', { name: 'あおば書店' }).click();
  await consolePage
    .getByLabel('オーナーのメールアドレス')
    .fill('owner@aoba.example');
  await consolePage.getByRole('button', { name: '招待メールを送る' }).click();
  await consolePage.getByText('招待メールを送りました').waitFor();
  await capturePage('merchant');

  await consolePage.getByRole('link', { name: '編集する' }).click();
  await consolePage.getByLabel('郵便番号').waitFor();
  await capturePage('merchant-edit');
  await consolePage.close();
});
