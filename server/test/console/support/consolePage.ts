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
    page = await browser.newPage({ baseURL: consoleServer.url });
    await signInToConsole(page, await createTestOperator());
  });

  afterEach(() => page.close());

  afterAll(() => browser?.close());
}
