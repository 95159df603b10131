import { defineConfig } from '@playwright/test'
import { launchOptions } from './e2e/browser/support/chromium'

export default defineConfig({
  testDir: 'e2e/browser',
  globalSetup: './e2e/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  // Generous, so that a busy computer fails nothing. Speed is the benchmarks' business.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // A test that reloads offline allows them; elsewhere they would hide requests from `route`.
    serviceWorkers: 'block',
  },
})
