import path from 'node:path';
import { expect, type Locator } from '@playwright/test';
import type { AppPage } from '../../support/AppPage';
import {
  findAxeViolations,
  findHorizontalOverflows,
  findSmallTouchTargets,
  NOTIFICATION_SELECTOR,
} from './audits';
import { holdRequests } from './network';

const KEYBOARD_HEIGHT = 260;

/** Runs in the page. Lists and animations apply their layout one frame after they mount. */
async function waitForLayout() {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

export class ScreenRecorder {
  constructor(
    private readonly app: AppPage,
    private readonly outputDirectory: string
  ) {}

  /** Waits for `expectedContent`, saves `name`.png and audits the screen. A finding fails the test at its end. */
  async captureState(name: string, expectedContent: Locator | string | RegExp) {
    const { page } = this.app;
    const locator =
      typeof expectedContent === 'string' || expectedContent instanceof RegExp
        ? this.app.getText(expectedContent)
        : expectedContent;
    await locator.last().waitFor();
    await page.evaluate(waitForLayout);

    await page.screenshot({
      path: path.join(this.outputDirectory, `${name}.png`),
      style: `${NOTIFICATION_SELECTOR} { display: none } * { outline: none }`,
    });

    const findings = [
      ...(await findAxeViolations(page)),
      ...(await findHorizontalOverflows(page)),
      ...(await findSmallTouchTargets(page)),
    ];
    expect.soft(findings, name).toEqual([]);
  }

  /** The browser has no on-screen keyboard, so the viewport shrinks by the height of one. */
  async captureKeyboardState(name: string, fieldLabel: string) {
    const { page } = this.app;
    const field = page.getByRole('textbox', { name: fieldLabel, exact: true });
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await field.click();
    await this.captureState(`${name}-keyboard`, field);
    await page.setViewportSize({ width, height });
  }

  async captureOfflineState(name: string) {
    const context = this.app.page.context();
    const banner = this.app.getText(this.app.texts.common.offlineBanner);
    await context.setOffline(true);
    await this.captureState(`${name}-offline`, banner);
    await context.setOffline(false);
    await banner.waitFor({ state: 'hidden' });
  }

  /** Captures the loading, error and offline states of the requests to `url`, then lets them succeed. */
  async captureQueryStates(
    name: string,
    url: string | RegExp,
    openScreen: () => Promise<void>
  ) {
    const { page, texts } = this.app;
    const failRequests = await holdRequests(page, url);
    await openScreen();
    await this.captureState(
      `${name}-loading`,
      page.getByRole('progressbar', { name: texts.common.loading })
    );
    failRequests();
    await this.captureState(`${name}-error`, texts.common.loadFailed);
    await page.unroute(url);
    await this.captureOfflineState(`${name}-uncached`);
  }
}
