import { defineConfig } from '@playwright/test'
import { findOrInstallBrowser } from '../../scripts/browser'

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findOrInstallBrowser() },
  },
})
