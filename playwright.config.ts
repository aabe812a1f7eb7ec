import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/findChromium';
import type { PreviewOptions } from './test/browser/fixtures';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
// One retry: a tour drives live timers, and a stalled machine can miss a short-lived state.
const tourOptions = { testDir: 'test/screens', testMatch: '*.tour.ts', retries: 1 };

export default defineConfig<PreviewOptions>({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  webServer: { command: `tsx test/browser/servePreview.ts ${port}`, port },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.e2e.ts' },
    { name: 'screens-regular', ...tourOptions, use: { screenshotVariants: { light: 'light', dark: 'dark' } } },
    {
      name: 'screens-small',
      ...tourOptions,
      use: {
        viewport: { width: 360, height: 640 },
        screenshotVariants: { 'small-large-text': 'light' },
        scenarioDefaults: { textSize: 'large', name: 'Wilhelmina Featherstonehaugh-O' },
      },
    },
    { name: 'benchmark', testDir: 'test/benchmarks', testMatch: '*.benchmark.ts', timeout: 1_200_000 },
  ],
});
