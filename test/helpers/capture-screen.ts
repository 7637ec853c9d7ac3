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

/** A browser has no text size setting. This sets `fontScale` to 2, then scales each text as AppText would. */
async function saveLargeTextScreenshot(page: Page, fileName: string) {
  const viewport = { ...PHONE, height: 2 * PHONE.height }
  const rootStyle = await page.addStyleTag({ content: 'html { font-size: 32px }' })
  await page.setViewportSize(viewport)
  await page.waitForTimeout(RENDER_DELAY_MS)
  const css = await page.evaluate(() => [...document.querySelectorAll('[dir="auto"]:not([role="tab"] *)')].flatMap((text, textIndex) => {
    const outerSize = Number.parseFloat(getComputedStyle(text).fontSize)
    const scale = { 20: 1.6, 24: 1.5, 32: 1.4 }[outerSize] ?? (outerSize > 32 ? 1 : 2)
    return [text, ...text.querySelectorAll('span')].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.setAttribute('data-text-id', `${textIndex}-${index}`)
      return `[data-text-id="${textIndex}-${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`
    })
  }).join('\n'))
  const textStyle = await page.addStyleTag({ content: css })
  await saveScreenshot(page, fileName, viewport)
  for (const style of [rootStyle, textStyle])
    await style.evaluate(element => element.remove())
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
