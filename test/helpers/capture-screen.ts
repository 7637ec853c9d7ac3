import type { Page } from '@playwright/test'
import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

const PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 568 }
const RENDER_DELAY_MS = 350

async function saveScreenshot(page: Page, fileName: string, viewport: { width: number, height: number }) {
  await page.setViewportSize(viewport)
  await page.waitForTimeout(RENDER_DELAY_MS)
  await page.screenshot({ path: `screenshots/${fileName}.png`, style: '.__expo_fast_refresh { display: none !important }' })
}

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
}

/**
 * Saves the current state to screenshots/, light and dark, and fails the test on a serious axe finding.
 * `isMainScreen` adds a 320×568 picture; `fullHeight` adds one that tall, for content that scrolls.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false, fullHeight = 0 } = {}) {
  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot(page, `${name}-dark`, PHONE)
  if (isMainScreen)
    await saveScreenshot(page, `${name}-small`, SMALL_PHONE)
  await page.emulateMedia({ colorScheme: 'light' })
  if (fullHeight > 0)
    await saveScreenshot(page, `${name}-full`, { ...PHONE, height: fullHeight })
  await saveScreenshot(page, `${name}-light`, PHONE)
  expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([])
}
