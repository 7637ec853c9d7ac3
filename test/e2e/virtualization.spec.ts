import { expect } from '@playwright/test'
import { clickTab, getVisibleText, openApp, test } from '../helpers/browser'

/** About seven screens of rows; ten years have 2,500 sessions and 520 reports. */
const MAX_MOUNTED_ROWS = 100

for (const [tab, path] of [['Log', '/log'], ['Results', '/results']]) {
  test(`${path} mounts a bounded number of rows with ten years of data`, async ({ page }) => {
    // Unlike a phone, a browser reports no layout for a cell that only moves, so the list opens after the health read.
    await openApp(page, { scenario: 'ten-years', path: '/settings' })
    await expect(page.getByRole('button', { name: /Health access Connected/ })).toBeVisible({ timeout: 90_000 })
    await clickTab(page, tab)
    const rows = page.getByRole('button')
    await expect(rows.nth(10)).toBeAttached()
    await page.clock.runFor(10_000)
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROWS)
  })

  test(`${path} has no space between its cells, which would disable virtualization`, async ({ page }) => {
    await openApp(page, { scenario: 'effect', path })
    await expect(getVisibleText(page, 'Dec 28 – Jan 3')).toBeVisible()
    const spaces = await page.getByRole('heading').first().evaluate((title) => {
      const cells = [...title.closest('[tabindex="0"]').firstElementChild.children].map(cell => cell.getBoundingClientRect())
      return cells.slice(1).map((cell, index) => Math.abs(Math.round(cell.top - cells[index].bottom)))
    })
    expect(new Set(spaces)).toEqual(new Set([0]))
  })
}
