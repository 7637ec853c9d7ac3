import type { Page } from '@playwright/test'
import type { DevOptions } from '../../dev/dev-options'
import { test as base, expect } from '@playwright/test'

/** A Thursday morning in the time zone of playwright.config.ts. */
const BROWSER_NOW = '2027-01-14T09:00:00+02:00'

/** Fails a test whose page logs a console error or throws. Failed requests are left to the test. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = []
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text())
    })
    page.on('pageerror', error => errors.push(error.message))
    await runTest(page)
    expect(errors).toEqual([])
  },
})

/** Opens the dev entry with a running clock that starts at `now`; `page.clock.fastForward` moves it. */
export async function openApp(page: Page, { path = '/', now = BROWSER_NOW, ...options }: Partial<DevOptions> & { path?: string, now?: string } = {}) {
  await page.clock.install({ time: now })
  await page.goto(`${path}?${new URLSearchParams(options)}`)
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click()
}

export async function clickTab(page: Page, name: 'Today' | 'Log' | 'Results' | 'Settings') {
  await page.getByRole('tab', { name }).click()
}

/** Screens below the top one stay in the DOM, so a plain `getByText` can match hidden text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first()
}
