import { defineConfig } from '@playwright/test'
import { findOrInstallBrowser } from '../../scripts/browser'

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findOrInstallBrowser() },
  },
})
