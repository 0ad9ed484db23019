import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './tools/preview/chromium';

const PREVIEW_PORT = 4173;
/** Set to use a running `npm run dev` in place of a fresh export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const screenshots = { testDir: 'e2e/screenshots', testMatch: '*.screens.ts' };

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  outputDir: 'generated/playwright',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    hasTouch: true,
    // Playwright aims at a control of a screen that has yet to slide in, and releases beside it.
    contextOptions: { reducedMotion: 'reduce' }
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `tsx tools/preview/serve.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 900_000
      },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', use: phone },
    { name: 'light-en', ...screenshots, use: { ...phone, deviceScaleFactor: 2 } },
    {
      name: 'dark-fr',
      ...screenshots,
      use: { ...phone, deviceScaleFactor: 2, locale: 'fr-FR', colorScheme: 'dark' }
    },
    {
      name: 'small-fr-large-text',
      ...screenshots,
      metadata: { fontScale: 2 },
      use: { viewport: { width: 320, height: 640 }, deviceScaleFactor: 2, locale: 'fr-FR' }
    },
    {
      name: 'tablet-dark-en',
      ...screenshots,
      use: { viewport: { width: 820, height: 1180 }, locale: 'en-GB', colorScheme: 'dark' }
    }
  ]
});
