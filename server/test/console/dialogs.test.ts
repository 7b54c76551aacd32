import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { createHeldTransfer } from '../support/transactions.js';
import { clickButton } from './support/browser.js';
import { page, useConsolePage } from './support/consolePage.js';

useConsolePage();

beforeEach(async () => {
  const transfer = await createHeldTransfer(await createUser());
  await page.goto(`/transactions/${transfer.id}`);
});

function isDialogOpen() {
  return page.getByRole('dialog').isVisible();
}

describe('a dialog in a browser without invoker commands', () => {
  beforeEach(() =>
    page.evaluate(() =>
      document.addEventListener('command', (event) => event.preventDefault(), {
        capture: true,
      })
    )
  );

  it('opens', async () => {
    await clickButton(page, '承認する');

    expect(await isDialogOpen()).toBe(true);
  });

  it('closes with Cancel', async () => {
    await clickButton(page, '承認する');

    await clickButton(page, 'キャンセル');

    expect(await isDialogOpen()).toBe(false);
  });
});

describe('a dialog whose form awaits its next page', () => {
  let postCount: number;

  function clickDialogButton(name: string) {
    return page
      .getByRole('dialog')
      .getByRole('button', { name })
      .click({ force: true, noWaitAfter: true });
  }

  beforeEach(async () => {
    postCount = 0;
    // A 204 leaves the page as it is during a slow response, which Playwright cannot inspect.
    await page.route('**/approve', (route) => {
      postCount++;
      return route.fulfill({ status: 204 });
    });
    await clickButton(page, '承認する');
    await Promise.all([
      page.waitForResponse('**/approve'),
      clickDialogButton('承認する'),
    ]);
  });

  it('stays open after Cancel', async () => {
    await clickDialogButton('キャンセル');

    expect(await isDialogOpen()).toBe(true);
  });

  it('stays open after Escape is pressed twice', async () => {
    await page.keyboard.press('Escape');
    await page.keyboard.press('Escape');

    expect(await isDialogOpen()).toBe(true);
  });

  it('says that the action cannot be cancelled', async () => {
    expect(await page.getByRole('dialog').innerText()).toContain(
      '処理しています'
    );
  });

  it('does not post again on a second click', async () => {
    await clickDialogButton('承認する');
    await page.reload();

    expect(postCount).toBe(1);
  });
});
