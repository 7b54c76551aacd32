import path from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const LOCALES = { ja: 'ja-JP', en: 'en-US' };

/** A phone with a notch and a home indicator, and the smallest supported phone. */
const DEVICES = {
  large: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
};

// On Linux, Chromium then finds `assets/fonts/`. The websites rely on a phone's own Japanese font.
process.env.XDG_DATA_HOME = path.join(__dirname, '../assets');

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  outputDir: '../build/screenshot-results',
  timeout: 180_000,
  // Reduce Motion ends each animation at once, so that no capture shows one midway.
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(DEVICES).map(([size, device]) => ({
      name: `${language}-${size}`,
      use: { locale, ...device },
    }))
  ),
});
