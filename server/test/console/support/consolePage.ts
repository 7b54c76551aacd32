import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { launchBrowser, signInToConsole } from './browser.js';
import { createTestOperator } from './clients.js';
import { consoleServer, useConsoleServer } from './consoleServer.js';

/** The current test's browser page. */
export let page: Page;

/** Gives the test file a console, and each test a page on which a new operator is signed in. */
export function useConsolePage() {
  let browser: Browser;

  useConsoleServer();

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  beforeEach(async () => {
    const context = await browser.newContext({ baseURL: consoleServer.url });
    page = await context.newPage();
    await signInToConsole(page, await createTestOperator());
  });

  afterEach(() => page.context().close());

  afterAll(() => browser?.close());
}
