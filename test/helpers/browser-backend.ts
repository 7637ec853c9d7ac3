import type { Page } from '@playwright/test'
import type { TestBackend } from './test-backend'
import { expect } from '@playwright/test'
import { test as base, clickButton } from './browser'
import { startTestBackend } from './test-backend'

export const EMAIL = 'sauna@example.com'

/** Gives each test the real server on a database of its own. */
export const test = base.extend<{ backend: TestBackend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  backend: async ({}, runTest) => {
    const backend = await startTestBackend()
    await runTest(backend)
    await backend.stop()
  },
})

export const getCodeField = (page: Page) => page.getByLabel('6-digit code')

export async function requestCode(page: Page, email = EMAIL) {
  await page.getByLabel('Email address').fill(email)
  await clickButton(page, 'Send code')
  await expect(getCodeField(page)).toBeAttached()
}

/** Completes both steps of the sign-in screen, which must be open. */
export async function signIn(page: Page, backend: TestBackend, email = EMAIL) {
  await requestCode(page, email)
  await getCodeField(page).fill(backend.readLatestCode(email))
}
