import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/support/chromium.mjs';

const port = process.env.PORT || '8421';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Generous, because a busy two-core machine is slow. Speed is the benchmarks' business.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Keeping the app for use offline takes a second of each test. Those that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'node scripts/serve.mjs', url: baseURL, env: { PORT: port }, timeout: 600_000 },
});
