import { defineConfig } from '@playwright/test'
import { findChromium } from './scripts/find-chromium'

const port = Number(process.env.E2E_PORT ?? 8181)

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } } },
  ],
  webServer: {
    command: `npx expo start dev --localhost --port ${port}`,
    // The first bundle is slow. Waiting for it here keeps that time out of the tests' timeouts.
    url: `http://localhost:${port}/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&transform.reactCompiler=true&unstable_transformProfile=hermes-stable`,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
})
