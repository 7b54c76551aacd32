import path from 'node:path';
import { test as baseTest } from '../../support/fixtures';
import { ScreenRecorder } from './ScreenRecorder';

export { expect } from '../../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../build/screenshots');

export const test = baseTest.extend<{
  safeAreaInsets: { top: number; bottom: number };
  screens: ScreenRecorder;
}>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  page: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await provide(page);
  },
  screens: ({ app }, provide, { project }) =>
    provide(new ScreenRecorder(app, path.join(OUTPUT_DIRECTORY, project.name))),
});
