import type { Page } from '@playwright/test';

/** Leaves the requests to `url` unanswered. After the returned function is called, they fail with a 503. */
export async function holdRequests(
  page: Page,
  url: string | RegExp
): Promise<() => void> {
  let failRequests: () => void;
  const failureSignal = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, async (route) => {
    await failureSignal;
    await route.fulfill({ status: 503 });
  });
  return failRequests;
}
