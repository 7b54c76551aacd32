import { describe, expect, it } from 'vitest';
import {
  followLink,
  getMainText,
  submitCredentials,
  submitForm,
} from './support/browser.js';
import { createTestOperator } from './support/clients.js';
import { page, useConsolePage } from './support/consolePage.js';
import { consoleServer } from './support/consoleServer.js';

useConsolePage();

/** Opens a second tab. A `data:` page has an origin of its own, so its requests are cross-site. */
async function openOtherSite(html: string) {
  const otherPage = await page.context().newPage();
  await otherPage.goto(`data:text/html,${encodeURIComponent(html)}`);
  return otherPage;
}

async function followExternalLink(path: string) {
  const otherPage = await openOtherSite(
    `<a href="${consoleServer.url}${path}">Console</a>`
  );
  await followLink(otherPage, 'Console');
  return otherPage;
}

describe('a link on another site', () => {
  it('opens its page for a signed-in operator', async () => {
    const linkedPage = await followExternalLink('/audit-log');

    expect(linkedPage.url()).toBe(`${consoleServer.url}/audit-log`);
  });

  it('opens its page after sign-in', async () => {
    await submitForm(page, 'ログアウト');
    const linkedPage = await followExternalLink('/merchants?query=cafe');

    await submitCredentials(linkedPage, await createTestOperator());

    expect(linkedPage.url()).toBe(`${consoleServer.url}/merchants?query=cafe`);
  });

  it('leaves the forms of an open tab valid', async () => {
    await followExternalLink('/audit-log');

    await submitForm(page, 'ログアウト');

    expect(await getMainText(page)).toContain('ログアウトしました');
  });
});

describe('a form on another site', () => {
  it('leaves the forms of an open tab valid', async () => {
    const otherPage = await openOtherSite(
      `<form method="post" action="${consoleServer.url}/sign-out"><button>Post</button></form>`
    );
    await submitForm(otherPage, 'Post');

    await submitForm(page, 'ログアウト');

    expect(await getMainText(page)).toContain('ログアウトしました');
  });
});
