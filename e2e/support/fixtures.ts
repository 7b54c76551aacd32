import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { SandboxClient } from './SandboxClient';
import { startStack } from './stack';

export { expect };

/** Each worker has its own server, database and clock. An uncaught error in the page fails the test. */
export const test = baseTest.extend<
  { app: AppPage; sandbox: SandboxClient },
  { stack: Awaited<ReturnType<typeof startStack>> }
>({
  stack: [
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  sandbox: ({ stack }, provide) => provide(new SandboxClient(stack)),
  app: async ({ page, locale }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppPage(page, locale));
    expect(pageErrors).toEqual([]);
  },
});
