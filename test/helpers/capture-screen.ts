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

/** A browser has no text size setting. This scales each text as AppText does at 200%, by its font size. */
async function saveLargeTextScreenshot(page: Page, fileName: string) {
  const css = await page.evaluate(() => [...document.querySelectorAll('[dir="auto"]')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    const scale = { '20px': 1.6, '24px': 1.5, '32px': 1.4 }[fontSize] ?? (Number.parseFloat(fontSize) > 32 ? 1 : 2)
    element.setAttribute('data-text-index', String(index))
    return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`
  }).join('\n'))
  const styleTag = await page.addStyleTag({ content: `${css}\n[role="tab"] [data-text-index] { font-size: 11px !important; line-height: 16px !important }` })
  await saveScreenshot(page, fileName, { ...PHONE, height: 2 * PHONE.height })
  await styleTag.evaluate(element => element.remove())
}

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
}

/**
 * Saves the current state to screenshots/, light and dark, and fails the test on a serious axe finding.
 * `isMainScreen` adds a 320×568 picture and one with large text; `fullHeight` adds one that tall, for content that scrolls.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false, fullHeight = 0 } = {}) {
  await page.emulateMedia({ colorScheme: 'dark' })
  await saveScreenshot(page, `${name}-dark`, PHONE)
  if (isMainScreen) {
    await saveLargeTextScreenshot(page, `${name}-large-text`)
    await saveScreenshot(page, `${name}-small`, SMALL_PHONE)
  }
  await page.emulateMedia({ colorScheme: 'light' })
  if (fullHeight > 0)
    await saveScreenshot(page, `${name}-full`, { ...PHONE, height: fullHeight })
  await saveScreenshot(page, `${name}-light`, PHONE)
  expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([])
}
