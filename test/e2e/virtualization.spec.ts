import { expect } from '@playwright/test'
import { openApp, test } from '../helpers/browser'

/** About seven screens of rows; ten years have 2,500 sessions and 520 reports. */
const MAX_MOUNTED_ROWS = 100

for (const path of ['/log', '/results']) {
  test(`${path} mounts a bounded number of rows with ten years of data`, async ({ page }) => {
    await openApp(page, { scenario: 'ten-years', path })
    const rows = page.getByRole('button')
    await expect(rows.nth(10)).toBeAttached()
    await page.clock.runFor(10_000)
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROWS)
  })
}
