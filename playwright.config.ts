import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/chromium';

// E2E_URL runs the tests against an app that is already served, such as by `npm run dev`.
const port = process.env.E2E_PORT ?? '8181';
const baseURL = process.env.E2E_URL ?? `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: `npx tsx e2e/support/serve.ts ${port}`,
        cwd: __dirname,
        url: baseURL,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
